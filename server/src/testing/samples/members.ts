import type { memberRoutes } from '@smart-home/domain/api/members';
import type { Samples } from './scene';

export const memberSamples: Samples<typeof memberRoutes> = async ({ addMember }) => ({
  'GET /members': {},
  'DELETE /members/:id': { id: (await addMember('installer')).id },
  'POST /invites': { body: { email: 'invited@example.com', role: 'installer' } },
});
