import type { Context } from '../../context';
import type { UnitColumns } from '../../db/tables/platform';
import { type Tx, write } from '../../db/write';
import type { Platform, PlatformUnit } from '../../platform/platform';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';

export function unitIn({ platformPropertyId, platformUnitId }: UnitColumns): PlatformUnit {
  return { propertyId: platformPropertyId ?? '', unitId: platformUnitId ?? '' };
}

export function isSameUnit(a: UnitColumns, b: UnitColumns): boolean {
  return a.platformPropertyId === b.platformPropertyId && a.platformUnitId === b.platformUnitId;
}

/**
 * Finds a job's unit on the platform, for a pairing or move-in that is about to be sent. `bind` stores it on that
 * record with the job locked, or gives undefined if the record has ended and the job may have a new label.
 */
export async function bindToUnit<Bound>(
  context: Context,
  platform: Platform,
  jobId: string,
  bind: (tx: Tx, unit: UnitColumns, unitLabel: string) => Promise<Bound | undefined>,
): Promise<Bound | undefined> {
  const { unitLabel, unitId, ...property } = await context.db
    .selectFrom('jobs')
    .innerJoin('properties', 'properties.id', 'jobs.propertyId')
    .select(['unitLabel', 'platformUnitId as unitId'])
    .select(['properties.id', 'platformPropertyId as platformId', 'name', 'addressLine', 'city'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow();
  // 0.1.0 kept a job's unit through a relabel, so the stored one counts only once a later pairing has used it.
  const used = await context.db
    .selectFrom('pairings')
    .select('id')
    .where((eb) => eb.and({ jobId, platformUnitId: unitId }))
    .where('unitLabel', 'is not', null)
    .executeTakeFirst();
  const unit =
    used && unitId && property.platformId
      ? { propertyId: property.platformId, unitId }
      : await platform.resolveUnit({ property, unitLabel });

  return write(context, async (tx) => {
    const job = await lockJob(tx, jobId);
    const { propertyId: platformPropertyId, unitId: platformUnitId } = unit;
    const bound = await bind(tx, { platformPropertyId, platformUnitId }, unitLabel);
    if (bound && job.platformUnitId !== platformUnitId) await saveJob(tx, job, { ...job, platformUnitId });
    if (property.platformId !== platformPropertyId) {
      await tx.db
        .updateTable('properties')
        .set({ platformPropertyId })
        .where('id', '=', property.id)
        .execute();
    }
    return bound;
  });
}
