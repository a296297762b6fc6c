import { randomUUID } from 'node:crypto';
import type { photoRoutes } from '@smart-home/domain/api/photos';
import { addPhoto } from '../../client/actions';
import { testJpeg } from '../crew';
import { type Samples, taskOf } from './scene';

export const photoSamples: Samples<typeof photoRoutes> = async ({ installer, job }) => {
  const task = taskOf(job, 'photo');
  const jpeg = await testJpeg();
  const id = await addPhoto(installer, task, jpeg);
  return {
    'POST /photos': { body: { id: randomUUID(), taskId: task.id, takenAt: job.updatedAt, reviewRound: 0 } },
    'PUT /photos/:id/file': { id, body: jpeg },
    'DELETE /photos/:id': { id },
    'GET /photos/:id/file': { id },
    'GET /photos/:id/thumbnail': { id },
  };
};
