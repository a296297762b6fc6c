import { deletionOutcome } from '@smart-home/domain/rules/leaving';
import { paged } from '../../db/rows';
import { write } from '../../db/write';
import type { Handlers } from '../../http/handler';
import { transact, transaction } from '../../http/transaction';
import { tidyOutbox } from '../../mail/outbox';
import { readTeam } from '../organizations/queries';
import { requestDeletion } from './deletion';
import { removeMember } from './leaving';
import { changeRole } from './roles';

export const memberHandlers = {
  'GET /members': async ({ db, caller, query }) => {
    const members = db
      .selectFrom('members')
      .selectAll()
      .where('orgId', '=', caller.orgId)
      .where('active', '=', 1)
      .orderBy((eb) => eb.fn('lower', ['displayName']))
      .orderBy('id');
    const { items, total } = await paged(members, query);
    return { items: items.map((member) => ({ ...member, active: true })), total };
  },

  'PATCH /members/:id': transaction({
    act: ({ tx, caller, id, body }) => changeRole(tx, caller, id, body.role),
    async reply({ db, id }) {
      const member = await db
        .selectFrom('members')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { ...member, active: member.active === 1 };
    },
  }),

  'DELETE /members/:id': async (request) => {
    await transact(request, {
      act: ({ tx, caller, id, today }) => removeMember(tx, caller, id, today),
      reply: () => null,
    });
    await tidyOutbox(request.context);
    return {};
  },

  'GET /me/deletion-outcome': async ({ db, caller }) => ({
    outcome: deletionOutcome(caller, await readTeam(db, caller.orgId)),
  }),

  // It ends the caller's sessions, so no repeat can arrive and no key is kept.
  'POST /me/deletion-requests': ({ context, caller, body, today }) =>
    write(context, (tx) => requestDeletion(tx, caller, body?.outcome, today)),
} satisfies Handlers;
