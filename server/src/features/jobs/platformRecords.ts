import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import { groupBy } from '../../db/rows';
import type { Db } from '../../db/schema';

/** What jobs show of the platform. The pairing and move-in features write it. */
interface PlatformRecords {
  pairingsOf(taskId: string): Pairing[];
  unitOf(jobId: string): Pick<JobDetail, 'moveIn' | 'strayDevices'>;
}

export async function loadPlatformRecords(db: Db, jobIds: string[]): Promise<PlatformRecords> {
  const pairings = await db
    .selectFrom('pairings')
    .select(['id', 'taskId', 'serial', 'deviceCategory', 'state'])
    .select(['platformDeviceId', 'deviceName', 'message', 'requestedAt'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const moveIns = await db
    .selectFrom('moveIns')
    .select(['jobId', 'id', 'state', 'moveInDate', 'message'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const moveInOf = new Map(moveIns.map(({ jobId, ...moveIn }) => [jobId, moveIn]));
  return {
    pairingsOf: groupBy(pairings, ({ taskId }) => taskId),
    unitOf: (jobId) => ({ moveIn: moveInOf.get(jobId) ?? null, strayDevices: [] }),
  };
}
