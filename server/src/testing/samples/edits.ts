import { randomUUID } from 'node:crypto';
import type { editRoutes } from '@smart-home/domain/api/edits';
import { LATEST } from '../../client/actions';
import { type Samples, taskOf } from './scene';

export const editSamples: Samples<typeof editRoutes> = ({ job }) => {
  const taskId = taskOf(job, 'note').id;
  return {
    'POST /jobs/:id/start': { id: job.id, body: { reviewRound: 0 } },
    'POST /jobs/:id/submit': { id: job.id, body: { reviewRound: 0 } },
    'PATCH /tasks/:id': {
      id: taskId,
      body: {
        updatedAt: LATEST,
        reviewRound: 0,
        status: 'blocked',
        result: { text: 'Hi' },
        blockReason: 'Why',
      },
    },
    'POST /troubleshoot-logs': {
      body: {
        id: randomUUID(),
        taskId,
        guideId: 'general',
        stepsTried: ['Reset'],
        outcome: 'resolved',
        note: '',
      },
    },
  };
};
