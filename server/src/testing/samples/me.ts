import type { meRoutes } from '@smart-home/domain/api/me';
import { PASSWORD } from '../crew';
import type { Samples } from './scene';

export const meSamples: Samples<typeof meRoutes> = () => ({
  'GET /me/password': {},
  'PUT /me/password': { body: { currentPassword: PASSWORD, password: PASSWORD } },
  'GET /me/deletion-outcome': {},
  'POST /me/deletion-requests': { body: { outcome: 'account' } },
});
