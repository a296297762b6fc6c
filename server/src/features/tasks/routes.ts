import { findTask } from '@smart-home/domain/rules/jobs';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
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

  'PATCH /tasks/:id': transaction({
    load: ({ tx, caller, id }) => lockJobOfTask(tx, caller, id),
    act: (request, job) => acceptEdit(request, job, { kind: 'task', taskId: request.id, ...request.body }),
    async reply({ db, id }, _, before) {
      const job = await loadJob(db, before.id);
      return { ...findTask(job, id), job };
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
