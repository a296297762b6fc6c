import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { decide } from './decide';
import { readEvidenceLog } from './evidence';
import { listBlocked, listQueue } from './lists';

export const qaHandlers = {
  'GET /qa/queue': ({ db, caller, query, today }) => listQueue(db, caller.orgId, query, today),

  'GET /qa/blocked': ({ db, caller, query }) => listBlocked(db, caller.orgId, query),

  'POST /jobs/:id/review': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: (request, job) => decide(request, job, request.body),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  'GET /jobs/:id/reviews': async ({ db, caller, id }) => {
    await assertJobVisible(db, caller, id);
    return readEvidenceLog(db, id);
  },
} satisfies Handlers;
