/** A phone app has no tab to close, and its Back goes through the navigator. */
export const useBrowserExits: (guarded: boolean, holdBack: () => boolean) => void = () => {};
