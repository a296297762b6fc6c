import type { pairingRoutes } from '@smart-home/domain/api/pairings';
import { pairDevice } from '../../client/actions';
import { STAND_IN_JOIN_MS } from '../../platform/standIn';
import { type Samples, taskOf } from './scene';

export const pairingSamples: Samples<typeof pairingRoutes> = async ({ server, installer, job }) => {
  const wait = (): void => server.clock.advance(STAND_IN_JOIN_MS);
  const { id } = await pairDevice(installer, taskOf(job, 'pairing'), `SN-${job.id}`, wait);
  const failed = await pairDevice(installer, taskOf(job, 'pairing', 1), 'FAIL-1', wait);
  const taskId = taskOf(job, 'pairing', 1).id;
  return {
    'POST /pairings': {
      body: {
        taskId,
        serial: 'SILENT-1',
        deviceCategory: 'lock',
        confirmed: true,
        isSerial: true,
        moved: true,
      },
    },
    'GET /pairings/:id': { id },
    'DELETE /pairings/:id': { id: failed.id },
    'POST /pairings/:id/removal': { id: failed.id, body: { byHand: false } },
  };
};
