import { declineRedo, sendBack } from '@smart-home/domain/rules/sendBack';
import type { Actor } from '@smart-home/domain/rules/tasks';
import { waive } from '@smart-home/domain/rules/waive';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { wholeList } from '../../db/rows';
import type { Handlers, MemberRequest } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { lockJobFor, lockJobOfTask, readSelection } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { saveJob } from '../jobs/save';
import { assertOnTeam } from '../organizations/queries';
import { keepSentBack } from '../qa/evidence';
import { acceptEdit } from '../tasks/accept';
import { listBlockedUnits } from './blockedUnits';
import { waiveMoveIns } from './waiveMoveIns';

/** The handler of a manager's ruling on one task. */
function ruling<Body>(
  rule: (job: JobDetail, taskId: string, body: Body, actor: Actor) => JobDetail,
): (request: MemberRequest & { id: string; body: Body }) => Promise<JobDetail> {
  return transaction({
    load: ({ tx, caller, id }) => lockJobOfTask(tx, caller, id),
    async act({ tx, caller, id, body, actor }, job) {
      const ruled = rule(job, id, body, actor);
      if (ruled.assigneeId && ruled.assigneeId !== job.assigneeId) {
        await assertOnTeam(tx.db, caller.orgId, ruled.assigneeId);
      }
      await keepSentBack(tx, job, ruled);
      await saveJob(tx, job, ruled);
    },
    reply: ({ db }, _, job) => loadJob(db, job.id),
  });
}

export const wayForwardHandlers = {
  'GET /qa/blocked-units': ({ db, caller, query }) => listBlockedUnits(db, caller.orgId, query),

  'POST /jobs/:id/hold': transaction({
    load: ({ tx, caller, id }) => lockJobFor(tx, caller, id),
    act: (request, job) => acceptEdit(request, job, { kind: 'hold', ...request.body }),
    reply: ({ db, id }) => loadJob(db, id),
  }),

  'POST /tasks/:id/ask-redo': transaction({
    load: ({ tx, caller, id }) => lockJobOfTask(tx, caller, id),
    act: (request, job) => acceptEdit(request, job, { kind: 'askRedo', taskId: request.id, ...request.body }),
    reply: ({ db }, _, job) => loadJob(db, job.id),
  }),

  'POST /tasks/:id/decline-redo': ruling(declineRedo),
  'POST /tasks/:id/send-back': ruling(sendBack),
  'POST /tasks/:id/waive': ruling(waive),

  'POST /jobs/waive-move-ins': transaction({
    act: (request) => waiveMoveIns(request, request.body.jobIds, request.body.reason),
    reply: async ({ db }, jobIds) => wholeList(jobIds.length > 0 ? await readSelection(db, jobIds) : []),
  }),
} satisfies Handlers;
