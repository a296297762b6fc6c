import { randomUUID } from 'node:crypto';
import type { wayForwardRoutes } from '@smart-home/domain/api/waysForward';
import { LATEST } from '../../client/actions';
import { approvedJob, type Samples, taskOf } from './scene';

export const wayForwardSamples: Samples<typeof wayForwardRoutes> = async (scene) => {
  const { job, recordIds } = scene;
  const done = await scene.finishTasks(await scene.addJob());
  const vacant = await approvedJob(scene);
  recordIds.push(done.id, vacant.id);
  const { id } = taskOf(done, 'note');
  const reviewRound = 0;
  const notice = { updatedAt: LATEST, reason: 'Why' };
  return {
    'GET /qa/blocked-units': {},
    'POST /jobs/:id/hold': {
      id: job.id,
      body: { id: randomUUID(), ...notice, scheduledDate: job.scheduledDate },
    },
    'POST /tasks/:id/ask-redo': { id, body: { id: randomUUID(), ...notice, reviewRound } },
    'POST /tasks/:id/decline-redo': { id, body: { comment: 'It is right', reviewRound } },
    'POST /tasks/:id/send-back': { id, body: { comment: 'Again', reviewRound } },
    'POST /tasks/:id/waive': { id: taskOf(job, 'pairing', 1).id, body: { reason: 'None here', reviewRound } },
    'POST /jobs/waive-move-ins': { body: { jobIds: [vacant.id], reason: 'Vacant' } },
  };
};
