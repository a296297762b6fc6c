import * as code from './code';

// A phone has the whole app in its bundle, and runs each module when it is first used.

export const loadLaterCode = async (): Promise<typeof code> => code;

/** On the web it is undefined for a moment after start-up. */
export const useLaterCode = (): typeof code | undefined => code;
