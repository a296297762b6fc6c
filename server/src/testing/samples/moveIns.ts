import type { moveInRoutes } from '@smart-home/domain/api/moveIns';
import { approvedJob, type Samples } from './scene';

export const moveInSamples: Samples<typeof moveInRoutes> = async (scene) => {
  const { installer, approved, date } = scene;
  const resident = {
    firstName: 'Ana',
    lastName: 'Lee',
    email: 'ana@example.com',
    phone: '',
    moveInDate: date(1),
  };
  const movedInto = await approvedJob(scene);
  const { id } = await installer.call('POST /move-ins', { body: { jobId: movedInto.id, ...resident } });
  return {
    'POST /move-ins': { body: { jobId: approved.id, ...resident } },
    'GET /move-ins/:id': { id },
    'PUT /move-ins/:id': { id, body: { ...resident, lastName: 'Li', confirmed: true } },
    'DELETE /move-ins/:id': { id },
    'POST /move-ins/:id/checked': { id, body: { change: 'withdrawal', made: true } },
    'DELETE /move-ins/:id/resident': { id },
  };
};
