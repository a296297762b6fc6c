import { wholeList } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { lockProject } from '../projects/queries';
import { assertJobVisible, lockJobFor, lockSelection, readSelection } from './access';
import { deleteJob } from './deleting';
import { editJob } from './edit';
import { listJobs } from './lists';
import { loadJob } from './load';
import { assignJobs, clearTasks, deleteJobs, rescheduleJobs, unassignJobs } from './selection';
import { addUnits } from './units';

export const jobHandlers = {
  'GET /jobs': ({ db, caller, query, today }) => listJobs(db, caller, query, today),

  'GET /jobs/:id': async ({ db, caller, id }) => {
    await assertJobVisible(db, caller, id);
    return loadJob(db, id);
  },

  'POST /projects/:id/jobs': transaction({
    load: ({ tx, caller, id }) => lockProject(tx, caller.orgId, id),
    act: ({ tx, body }, project) => addUnits(tx, project, body.unitLabels),
    reply: async ({ db }, jobIds) => wholeList(await readSelection(db, jobIds)),
  }),

  'POST /jobs/assign': transaction({
    act: async ({ tx, caller: { orgId }, body: { jobIds, ...to } }) =>
      assignJobs(tx, orgId, await lockSelection(tx, orgId, jobIds), to),
    reply: async ({ db, body }) => wholeList(await readSelection(db, body.jobIds)),
  }),

  'POST /jobs/reschedule': transaction({
    act: ({ tx, caller, body }) => rescheduleJobs(tx, caller.orgId, body.jobIds, body.scheduledDate),
    reply: (_, counts) => counts,
  }),

  'POST /jobs/unassign': transaction({
    act: ({ tx, caller, body }) => unassignJobs(tx, caller.orgId, body.jobIds),
    reply: (_, counts) => counts,
  }),

  'POST /jobs/clear-tasks': transaction({
    act: ({ tx, caller, body }) => clearTasks(tx, caller.orgId, body.jobIds),
    reply: (_, counts) => counts,
  }),

  'POST /jobs/delete': transaction({
    act: ({ tx, caller, body }) => deleteJobs(tx, caller.orgId, body.jobIds),
    reply: (_, counts) => counts,
  }),

  'PATCH /jobs/:id': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: ({ tx, caller, body, actor }, job) => editJob(tx, caller.orgId, job, body, actor),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  // It has no `load`, because a repeat finds no job and must still succeed.
  'DELETE /jobs/:id': transaction({
    act: async ({ tx, caller, id, query }) =>
      deleteJob(tx, caller.orgId, await lockJobFor(tx, caller, id), query.confirmed),
    reply: () => ({}),
  }),
} satisfies Handlers;
