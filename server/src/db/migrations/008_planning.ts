import type { Step } from './step';

export const planning: Step = async () => undefined;
