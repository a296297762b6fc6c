import { wholeList } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { lockProject } from '../projects/queries';
import { assertJobVisible, lockJobFor, lockSelection, readSelection } from './access';
import { assignJobs, deleteJob, editJob } from './edit';
import { listJobs } from './lists';
import { loadJob } from './load';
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

  'PATCH /jobs/:id': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: ({ tx, caller, body, actor }, job) => editJob(tx, caller.orgId, job, body, actor),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  // It has no `load`, because a repeat finds no job and must still succeed.
  'DELETE /jobs/:id': transaction({
    act: async ({ tx, caller, id }) => deleteJob(tx, caller.orgId, await lockJobFor(tx, caller, id)),
    reply: () => ({}),
  }),
} satisfies Handlers;
