import type { Step } from './step';

export const sync: Step = async () => undefined;
