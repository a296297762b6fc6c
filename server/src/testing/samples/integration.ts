import type { integrationRoutes } from '@smart-home/domain/api/integration';
import { STAND_IN_KEY } from '../../platform/standIn';
import type { Samples } from './scene';

export const integrationSamples: Samples<typeof integrationRoutes> = () => ({
  'PUT /integration': { body: { apiKey: STAND_IN_KEY } },
  'POST /integration/test': { body: { apiKey: STAND_IN_KEY } },
});
