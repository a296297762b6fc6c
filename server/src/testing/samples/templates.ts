import type { templateRoutes } from '@smart-home/domain/api/templates';
import { TASKS } from '../crew';
import type { Samples } from './scene';

export const templateSamples: Samples<typeof templateRoutes> = async ({ manager, fresh, recordIds }) => {
  const body = { name: 'Standard', tasks: Object.values(TASKS) };
  const { id } = await manager.call('POST /templates', { body });
  recordIds.push(id);
  return {
    'GET /templates': {},
    'GET /templates/:id': { id },
    'POST /templates': { body },
    'PUT /templates/:id': { id, body },
    'PATCH /templates/:id': { id, body: { ...body, base: body } },
    'DELETE /templates/:id': { id },
    'POST /templates/:id/apply': { id, body: { jobIds: [fresh.id] } },
  };
};
