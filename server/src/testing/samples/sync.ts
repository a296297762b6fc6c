import { randomUUID } from 'node:crypto';
import type { syncRoutes } from '@smart-home/domain/api/sync';
import { groupDigests } from '@smart-home/domain/rules/digest';
import type { Samples } from './scene';

export const syncSamples: Samples<typeof syncRoutes> = ({ project }) => ({
  'POST /sync': { body: { known: { [randomUUID()]: 1 }, acknowledged: [randomUUID()] } },
  'POST /sync/jobs': { body: { jobIds: [randomUUID()] } },
  'POST /projects/:id/jobs/changes': { id: project.id, body: { digests: groupDigests([]) } },
});
