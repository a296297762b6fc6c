import type { jobRoutes } from '@smart-home/domain/api/jobs';
import { TASKS } from '../crew';
import type { Samples } from './scene';

export const jobSamples: Samples<typeof jobRoutes> = ({ job, fresh, project, installer, date }) => {
  const assignment = { assigneeId: installer.id, scheduledDate: date(1) };
  return {
    'GET /jobs': {},
    'GET /jobs/:id': { id: job.id },
    'POST /projects/:id/jobs': { id: project.id, body: { unitLabels: ['900'] } },
    'POST /jobs/assign': { body: { jobIds: [fresh.id], ...assignment } },
    'PATCH /jobs/:id': {
      id: fresh.id,
      body: { unitLabel: '901', ...assignment, notes: '', tasks: [TASKS.photo], confirmed: true },
    },
    'DELETE /jobs/:id': { id: fresh.id },
  };
};
