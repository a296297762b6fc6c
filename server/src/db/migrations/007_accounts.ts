import type { Step } from './step';

export const accounts: Step = async () => undefined;
