import type { guideRoutes } from '@smart-home/domain/api/guides';
import type { Samples } from './scene';

export const guideSamples: Samples<typeof guideRoutes> = async ({ manager }) => {
  const id = (await manager.call('GET /guides')).items[0]?.id ?? '';
  const body = { deviceCategory: 'lock', title: 'Stuck', steps: ['Oil it'] };
  return {
    'GET /guides': {},
    'POST /guides': { body },
    'PUT /guides/:id': { id, body },
    'DELETE /guides/:id': { id },
  };
};
