import { isDeepStrictEqual } from 'node:util';
import { revisionOf } from '@smart-home/domain/rules/digest';
import { findTask } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { transact, transaction } from '../../http/transaction';
import { lockJobFor, lockJobOfTask } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { acceptEdit } from './accept';

export const taskHandlers = {
  'POST /jobs/:id/start': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: (request, job) => acceptEdit(request, job, { kind: 'start', ...request.body }),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  'POST /jobs/:id/submit': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: (request, job) => acceptEdit(request, job, { kind: 'submit', ...request.body }),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  'PATCH /tasks/:id': (request) =>
    transact(request, {
      load: ({ tx, caller, id }) => lockJobOfTask(tx, caller, id),
      act: (inside, job) => acceptEdit(inside, job, { kind: 'task', taskId: inside.id, ...inside.body }),
      async reply({ db, id }, _, before) {
        const job = await loadJob(db, before.id);
        const others = ({ tasks }: JobDetail): Task[] => tasks.filter((task) => task.id !== id);
        // Most of a day's replies are this one, and most of a job is its other tasks.
        const holdsOthers =
          request.http.request.headers['x-held-revision'] === revisionOf(before) &&
          isDeepStrictEqual(others(before), others(job));
        return { ...findTask(job, id), job: holdsOthers ? { ...job, tasks: [] } : job };
      },
    }),

  'POST /troubleshoot-logs': transaction({
    load: ({ tx, caller, body }) => lockJobOfTask(tx, caller, body.taskId),
    act: (request, job) => acceptEdit(request, job, { kind: 'troubleshoot', ...request.body }),
    async reply({ db, body }, _, before) {
      const job = await loadJob(db, before.id);
      const log = findTask(job, body.taskId).troubleshootLogs.find(({ id }) => id === body.id);
      if (!log) throw errors.notFound('log');
      return { ...log, job };
    },
  }),
} satisfies Handlers;
