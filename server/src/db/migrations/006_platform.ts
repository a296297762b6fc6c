import type { Step } from './step';

export const platform: Step = async () => undefined;
