import { paged } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { addGuide, deleteGuide, guidesOf, readGuide, replaceGuide, toGuide } from './queries';

export const guideHandlers = {
  'GET /guides': async ({ db, caller, query }) => {
    const { items, total } = await paged(guidesOf(db, caller.orgId), query);
    return { items: items.map(toGuide), total };
  },

  'POST /guides': transaction({
    act: ({ tx, caller, body }) => addGuide(tx, caller.orgId, body),
    reply: ({ db, caller }, id) => readGuide(db, caller.orgId, id),
  }),

  'PUT /guides/:id': transaction({
    act: ({ tx, caller, id, body }) => replaceGuide(tx, caller.orgId, id, body),
    reply: ({ db, caller, id }) => readGuide(db, caller.orgId, id),
  }),

  'DELETE /guides/:id': transaction({
    act: ({ tx, caller, id }) => deleteGuide(tx, caller.orgId, id),
    reply: () => ({}),
  }),
} satisfies Handlers;
