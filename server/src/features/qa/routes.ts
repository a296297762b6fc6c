import { listOf } from '@smart-home/domain/schemas/fields';
import { jobDetailSchema, jobSchema } from '@smart-home/domain/schemas/job';
import { blockedTaskSchema, judgedReviewSchema } from '@smart-home/domain/schemas/qa';
import { reviewInput } from '@smart-home/domain/schemas/review';
import { actorOf, todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { once } from '../../http/idempotency';
import { assertJobVisible, lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { listBlocked, listQueue, qaQuery } from './lists';
import { decide, readReviews } from './reviews';

export function qaRoutes(api: Api, context: Context): void {
  api.get(
    '/qa/queue',
    {
      schema: {
        summary: 'List submitted jobs, longest waiting first',
        access: 'manager',
        querystring: qaQuery,
        response: { 200: listOf(jobSchema) },
      },
    },
    ({ caller, query }) => listQueue(context.db, caller.orgId, query, todayFor(context, caller)),
  );

  api.get(
    '/qa/blocked',
    {
      schema: {
        summary: 'List blocked tasks, longest waiting first',
        access: 'manager',
        querystring: qaQuery,
        response: { 200: listOf(blockedTaskSchema) },
      },
    },
    ({ caller, query }) => listBlocked(context.db, caller.orgId, query),
  );

  api.post(
    '/jobs/:id/review',
    {
      schema: {
        summary: 'Approve or reject each task of a submitted job',
        access: 'manager',
        params: idParams,
        body: reviewInput,
        response: { 200: jobDetailSchema },
      },
    },
    (request) =>
      write(context, async (tx) => {
        const { caller, params, body } = request;
        const job = await lockJobFor(tx, caller, params.id);
        await once(context, tx, request, () => decide(tx, job, body, actorOf(caller, tx)));
        return loadJob(tx.db, job.id);
      }),
  );

  api.get(
    '/jobs/:id/reviews',
    {
      schema: {
        summary: 'List a job’s decisions, each with the tasks as they were judged',
        access: 'installer',
        params: idParams,
        response: { 200: listOf(judgedReviewSchema) },
      },
    },
    async ({ caller, params }) => {
      await assertJobVisible(context.db, caller, params.id);
      const items = await readReviews(context.db, params.id);
      return { items, total: items.length };
    },
  );
}
