import { findTask } from '@smart-home/domain/rules/jobs';
import { type Edit, roundInput, taskEditInput } from '@smart-home/domain/schemas/edit';
import { type JobDetail, jobDetailSchema } from '@smart-home/domain/schemas/job';
import { taskSchema } from '@smart-home/domain/schemas/task';
import { troubleshootLogInput, troubleshootLogSchema } from '@smart-home/domain/schemas/troubleshoot';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { errors } from '../../http/errors';
import { jobIdOfTask, lockJobFor } from '../jobs/access';
import { acceptEdit } from './edits';

const access = 'installer';
const params = idParams;
const JOB_STEPS = { start: 'Start a job', submit: 'Submit a job for QA' } as const;

export function taskRoutes(api: Api, context: Context): void {
  const editTask = (request: FastifyRequest, edit: Edit & { taskId: string }): Promise<JobDetail> =>
    write(context, async (tx) => {
      const job = await lockJobFor(tx, request.caller, await jobIdOfTask(tx.db, request.caller, edit.taskId));
      return acceptEdit(context, tx, request, job, edit);
    });

  for (const kind of ['start', 'submit'] as const) {
    api.post(
      `/jobs/:id/${kind}`,
      {
        schema: {
          summary: JOB_STEPS[kind],
          access,
          params,
          body: roundInput,
          response: { 200: jobDetailSchema },
        },
      },
      (request) =>
        write(context, async (tx) => {
          const job = await lockJobFor(tx, request.caller, request.params.id);
          return acceptEdit(context, tx, request, job, { kind, ...request.body });
        }),
    );
  }

  api.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Change a task’s result or status',
        access,
        params,
        body: taskEditInput,
        response: { 200: taskSchema.extend({ job: jobDetailSchema }) },
      },
    },
    async (request) => {
      const taskId = request.params.id;
      const job = await editTask(request, { kind: 'task', taskId, ...request.body });
      return { ...findTask(job, taskId), job };
    },
  );

  api.post(
    '/troubleshoot-logs',
    {
      schema: {
        summary: 'Record the troubleshooting steps tried',
        access,
        body: troubleshootLogInput,
        response: { 200: troubleshootLogSchema.extend({ job: jobDetailSchema }) },
      },
    },
    async (request) => {
      const { body } = request;
      const job = await editTask(request, { kind: 'troubleshoot', ...body });
      const log = findTask(job, body.taskId).troubleshootLogs.find(({ id }) => id === body.id);
      if (!log) throw errors.notFound('log');
      return { ...log, job };
    },
  );
}
