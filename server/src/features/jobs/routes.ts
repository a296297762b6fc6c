import { listOf } from '@smart-home/domain/schemas/fields';
import {
  addJobsInput,
  assignInput,
  jobDetailSchema,
  jobInput,
  jobSchema,
  jobsQuery,
} from '@smart-home/domain/schemas/job';
import { todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, emptyResponse, idParams } from '../../http/api';
import { once } from '../../http/idempotency';
import { lockProject } from '../projects/queries';
import { lockJobFor, lockSelection, readJob, readSelection } from './access';
import { assertOnTeam, assignJobs } from './assign';
import { deleteJob, editJob } from './edit';
import { listJobs } from './lists';
import { loadJob } from './load';
import { addUnits } from './units';

const params = idParams;
const oneJob = { 200: jobDetailSchema };
const jobList = { 200: listOf(jobSchema) };

export function jobRoutes(api: Api, context: Context): void {
  api.get(
    '/jobs',
    {
      schema: { summary: 'List jobs', access: 'installer', querystring: jobsQuery, response: jobList },
      // The busiest route. `toJob` gives exactly the schema's fields, so they are not checked again.
      serializerCompiler: () => (list) => JSON.stringify(list),
    },
    ({ caller, query }) => listJobs(context.db, caller, query, todayFor(context, caller)),
  );

  api.get(
    '/jobs/:id',
    { schema: { summary: 'Read a job with its tasks', access: 'installer', params, response: oneJob } },
    (request) => readJob(context.db, request.caller, request.params.id),
  );

  api.post(
    '/projects/:id/jobs',
    { schema: { summary: 'Add units', access: 'manager', params, body: addJobsInput, response: jobList } },
    (request) =>
      write(context, async (tx) => {
        const project = await lockProject(tx, request.caller.orgId, request.params.id);
        const jobIds = await once(context, tx, request, () => addUnits(tx, project, request.body.unitLabels));
        const items = await readSelection(tx.db, jobIds);
        return { items, total: items.length };
      }),
  );

  api.post(
    '/jobs/assign',
    {
      schema: {
        summary: 'Assign and schedule jobs',
        access: 'manager',
        body: assignInput,
        response: jobList,
      },
    },
    (request) =>
      write(context, async (tx) => {
        const { orgId } = request.caller;
        const { jobIds, ...assignment } = request.body;
        await once(context, tx, request, async () => {
          const jobs = await lockSelection(tx, orgId, jobIds);
          await assertOnTeam(tx, orgId, assignment.assigneeId);
          await assignJobs(tx, orgId, jobs, assignment);
        });
        const items = await readSelection(tx.db, jobIds);
        return { items, total: items.length };
      }),
  );

  api.patch(
    '/jobs/:id',
    { schema: { summary: 'Edit a job', access: 'manager', params, body: jobInput, response: oneJob } },
    (request) =>
      write(context, async (tx) => {
        const job = await lockJobFor(tx, request.caller, request.params.id);
        await once(context, tx, request, () => editJob(tx, request.caller.orgId, job, request.body));
        return loadJob(tx.db, job.id);
      }),
  );

  api.delete(
    '/jobs/:id',
    {
      schema: {
        summary: 'Delete a job that has not started',
        access: 'manager',
        params,
        response: emptyResponse,
      },
    },
    (request) =>
      write(context, async (tx) => {
        const { caller } = request;
        await once(context, tx, request, async () =>
          deleteJob(tx, caller.orgId, await lockJobFor(tx, caller, request.params.id)),
        );
        return {};
      }),
  );
}
