/** A phone has no page to reload or close, and its Back goes through the navigator. */
export const useBrowserExits: (dirty: boolean, onBack: () => void) => void = () => undefined;
