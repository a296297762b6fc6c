/** A phone has no page to reload or close. */
export const useUnloadWarning: (dirty: boolean) => void = () => undefined;
