import type { meRoutes } from '@smart-home/domain/api/me';
import { PASSWORD } from '../crew';
import type { Samples } from './scene';

export const meSamples: Samples<typeof meRoutes> = () => ({
  'PUT /me/password': { body: { password: PASSWORD } },
  'GET /me/deletion-outcome': {},
  'POST /me/deletion-requests': { body: { outcome: 'account' } },
});
