import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transaction';
import { organizationChanged } from './changed';
import { readOrganization } from './queries';

export const organizationHandlers = {
  'PATCH /organization': async (request) => {
    const { orgId } = request.caller;
    await transact(request, {
      async act({ tx, body: { timeZone } }) {
        await tx.db.updateTable('organizations').set({ timeZone }).where('id', '=', orgId).execute();
        organizationChanged(tx, orgId);
      },
      reply: () => null,
    });
    return readOrganization(request.context, orgId);
  },
} satisfies Handlers;
