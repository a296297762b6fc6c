import type { JobDetail } from '@smart-home/domain/schemas/job';
import { type DeviceAlert, deviceAlertSchema, type Pairing } from '@smart-home/domain/schemas/pairing';
import { groupBy } from '../../db/rows';
import type { Db } from '../../db/schema';

export const ALERT_STATES = deviceAlertSchema.shape.state.options;

/** What jobs show of the platform. The pairing and move-in features write it. */
interface PlatformRecords {
  pairingsOf(taskId: string): Pairing[];
  unitOf(jobId: string): Pick<JobDetail, 'moveIn' | 'deviceAlerts'>;
}

export async function loadPlatformRecords(db: Db, jobIds: string[]): Promise<PlatformRecords> {
  const pairings = await db
    .selectFrom('pairings')
    .select(['id', 'taskId', 'serial', 'deviceCategory', 'state', 'cause'])
    .select(['platformDeviceId', 'deviceName', 'message', 'requestedAt'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const moveIns = await db
    .selectFrom('moveIns')
    .select(['jobId', 'id', 'state', 'moveInDate', 'message', 'change', 'withdrawn'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const moveInOf = new Map(
    moveIns.map(({ jobId, ...moveIn }) => [jobId, { ...moveIn, withdrawn: moveIn.withdrawn === 1 }]),
  );
  const alertsOf = groupBy(pairings.length > 0 ? await loadAlerts(db, jobIds) : [], ({ jobId }) => jobId);
  return {
    pairingsOf: groupBy(pairings, ({ taskId }) => taskId),
    unitOf: (jobId) => ({ moveIn: moveInOf.get(jobId) ?? null, deviceAlerts: alertsOf(jobId) }),
  };
}

function loadAlerts(db: Db, jobIds: string[]): Promise<(DeviceAlert & { jobId: string })[]> {
  return db
    .selectFrom('devices')
    .select(['id', 'jobId', 'taskId', 'platformDeviceId', 'deviceName', 'state', 'reason', 'message'])
    .where('jobId', 'in', jobIds)
    .where('state', 'not in', ['serving', 'removed'])
    .$narrowType<Pick<DeviceAlert, 'state'>>()
    .orderBy('pairedAt')
    .execute();
}
