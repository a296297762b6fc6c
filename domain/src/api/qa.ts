import { listOf } from '../schemas/fields';
import { jobDetailSchema, jobSchema } from '../schemas/job';
import { blockedTaskSchema, evidenceLogSchema, qaQuery } from '../schemas/qa';
import { reviewInput } from '../schemas/review';
import type { Routes } from './route';

const access = 'manager';

export const qaRoutes = {
  'GET /qa/queue': {
    summary: 'List submitted jobs, longest waiting first',
    access,
    query: qaQuery,
    reply: listOf(jobSchema),
  },
  'GET /qa/blocked': {
    summary: 'List blocked tasks, longest waiting first',
    access,
    query: qaQuery,
    reply: listOf(blockedTaskSchema),
  },
  'POST /jobs/:id/review': {
    summary:
      'Approve or reject each task of a submitted job. A task with no verdict is approved, unless it is flagged.',
    access,
    body: reviewInput,
    reply: jobDetailSchema,
  },
  'GET /jobs/:id/reviews': {
    summary: 'List a job’s decisions and send-backs, each with the tasks as they were judged',
    access: 'installer',
    reply: evidenceLogSchema,
  },
} satisfies Routes;
