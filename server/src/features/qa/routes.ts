import { wholeList } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { listBlocked, listQueue } from './lists';
import { decide, readReviews } from './reviews';

export const qaHandlers = {
  'GET /qa/queue': ({ db, caller, query, today }) => listQueue(db, caller.orgId, query, today),

  'GET /qa/blocked': ({ db, caller, query }) => listBlocked(db, caller.orgId, query),

  'POST /jobs/:id/review': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: ({ tx, actor, body }, job) => decide(tx, job, body, actor),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  'GET /jobs/:id/reviews': async ({ db, caller, id }) => {
    await assertJobVisible(db, caller, id);
    return wholeList(await readReviews(db, id));
  },
} satisfies Handlers;
