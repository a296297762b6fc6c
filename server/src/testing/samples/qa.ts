import type { qaRoutes } from '@smart-home/domain/api/qa';
import { editTask } from '../../client/actions';
import { type Samples, taskOf } from './scene';

export const qaSamples: Samples<typeof qaRoutes> = async (scene) => {
  const { installer, job, approved, recordIds } = scene;
  await editTask(installer, taskOf(job, 'checklist'), { status: 'blocked', blockReason: 'No key' });
  const submitted = await scene.submit(await scene.addJob());
  recordIds.push(submitted.id);
  const taskId = taskOf(submitted, 'note').id;
  return {
    'GET /qa/queue': {},
    'GET /qa/blocked': {},
    'POST /jobs/:id/review': {
      id: submitted.id,
      body: { reviewRound: 0, verdicts: [{ taskId, verdict: 'rejected', comment: 'Redo' }] },
    },
    'GET /jobs/:id/reviews': { id: approved.id },
  };
};
