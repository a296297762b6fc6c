import type { Step } from './step';

export const photos: Step = async () => undefined;
