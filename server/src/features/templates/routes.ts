import { paged } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { applyTemplate } from './apply';
import {
  createTemplate,
  deleteTemplate,
  editTemplate,
  readTemplate,
  templatesOf,
  withTemplateTasks,
} from './queries';

export const templateHandlers = {
  'GET /templates': async ({ db, caller, query }) => {
    const { items, total } = await paged(templatesOf(db, caller.orgId), query);
    return { items: await withTemplateTasks(db, items), total };
  },

  'GET /templates/:id': ({ db, caller, id }) => readTemplate(db, caller.orgId, id),

  'POST /templates': transaction({
    act: ({ tx, caller, body }) => createTemplate(tx, caller.orgId, caller.id, body),
    reply: ({ db, caller }, id) => readTemplate(db, caller.orgId, id),
  }),

  'PUT /templates/:id': transaction({
    act: ({ tx, caller, id, body }) => editTemplate(tx, caller.orgId, id, body),
    reply: ({ db, caller, id }) => readTemplate(db, caller.orgId, id),
  }),

  'PATCH /templates/:id': transaction({
    act: ({ tx, caller, id, body }) => editTemplate(tx, caller.orgId, id, body),
    reply: ({ db, caller, id }) => readTemplate(db, caller.orgId, id),
  }),

  'DELETE /templates/:id': transaction({
    act: ({ tx, caller, id }) => deleteTemplate(tx, caller.orgId, id),
    reply: () => ({}),
  }),

  'POST /templates/:id/apply': transaction({
    act: async ({ tx, caller, id, body }) =>
      applyTemplate(tx, await readTemplate(tx.db, caller.orgId, id), body.jobIds),
    reply: (_, counts) => counts,
  }),
} satisfies Handlers;
