import type { memberRoutes } from '@smart-home/domain/api/members';
import type { Samples } from './scene';

export const memberSamples: Samples<typeof memberRoutes> = async ({ admin, addMember, recordIds }) => {
  const { id } = await addMember('installer');
  const invite = await admin.call('POST /invites', {
    body: { email: 'pending@example.com', role: 'installer' },
  });
  recordIds.push(invite.id);
  return {
    'PATCH /organization': { body: { timeZone: admin.session.organization.timeZone } },
    'GET /members': {},
    'PATCH /members/:id': { id, body: { role: 'manager' } },
    'DELETE /members/:id': { id },
    'GET /invites': {},
    'POST /invites': { body: { email: 'invited@example.com', role: 'installer' } },
    'DELETE /invites/:id': { id: invite.id },
  };
};
