import { randomUUID } from 'node:crypto';
import type { syncRoutes } from '@smart-home/domain/api/sync';
import type { Samples } from './scene';

export const syncSamples: Samples<typeof syncRoutes> = () => ({
  'POST /sync': { body: { known: { [randomUUID()]: 1 } } },
});
