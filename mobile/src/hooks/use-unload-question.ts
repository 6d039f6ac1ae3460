/** A phone app has no tab to close or reload. */
export const useUnloadQuestion: (ask: boolean) => void = () => {};
