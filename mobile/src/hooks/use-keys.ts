/** Phones have no keyboard to listen to. */
export function useKeys(_onKey: (key: string) => boolean): void {}
