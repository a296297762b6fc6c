import type { jobRoutes } from '@smart-home/domain/api/jobs';
import { definitionOf } from '@smart-home/domain/rules/mergingTasks';
import { TASKS } from '../crew';
import type { Samples } from './scene';

export const jobSamples: Samples<typeof jobRoutes> = async (scene) => {
  const { job, fresh, project, installer, date } = scene;
  const [spare, doomed] = [await scene.addJob(), await scene.addJob()];
  scene.recordIds.push(spare.id, doomed.id);
  const assignment = { assigneeId: installer.id, scheduledDate: date(1) };
  return {
    'GET /jobs': {},
    'GET /jobs/:id': { id: job.id },
    'POST /projects/:id/jobs': { id: project.id, body: { unitLabels: ['900'] } },
    'POST /jobs/assign': { body: { jobIds: [fresh.id], ...assignment } },
    'POST /jobs/reschedule': { body: { jobIds: [spare.id], scheduledDate: date(2) } },
    'POST /jobs/unassign': { body: { jobIds: [spare.id] } },
    'POST /jobs/clear-tasks': { body: { jobIds: [spare.id] } },
    'POST /jobs/delete': { body: { jobIds: [doomed.id] } },
    'PATCH /jobs/:id': {
      id: fresh.id,
      body: {
        unitLabel: '901',
        ...assignment,
        notes: '',
        tasks: [TASKS.photo],
        confirmed: true,
        base: { unitLabel: fresh.unitLabel, tasks: fresh.tasks.map(definitionOf) },
      },
    },
    'DELETE /jobs/:id': { id: fresh.id },
  };
};
