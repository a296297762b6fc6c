import type { projectRoutes } from '@smart-home/domain/api/projects';
import type { Samples } from './scene';

export const projectSamples: Samples<typeof projectRoutes> = ({ project: { id, propertyId }, date }) => ({
  'GET /properties': {},
  'POST /properties': { body: { name: 'Elm', addressLine: '1 Elm Street', city: 'Salem', unitCount: 3 } },
  'GET /properties/:id': { id: propertyId },
  'PATCH /properties/:id': { id: propertyId, body: { unitCount: 41, base: { unitCount: 40 } } },
  'GET /projects': {},
  'GET /projects/:id': { id },
  'POST /projects': { body: { name: 'Second', propertyId, deadline: date(9) } },
  'PATCH /projects/:id': { id, body: { name: 'Renamed', deadline: date(9), archived: false } },
  'DELETE /projects/:id': { id },
});
