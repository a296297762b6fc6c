import type { Context } from '../../context';
import { write } from '../../db/write';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';
import type { Platform, PlatformUnit } from '../../platform/platform';

/** The platform's ids for a job's unit: asked for on first use, and stored. */
export async function platformUnit(
  context: Context,
  platform: Platform,
  jobId: string,
): Promise<PlatformUnit> {
  const { unitLabel, unitId, ...property } = await context.db
    .selectFrom('jobs')
    .innerJoin('properties', 'properties.id', 'jobs.propertyId')
    .select(['unitLabel', 'platformUnitId as unitId'])
    .select(['properties.id', 'platformPropertyId as platformId', 'name', 'addressLine', 'city'])
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow();
  if (unitId && property.platformId) return { propertyId: property.platformId, unitId };

  const unit = await platform.resolveUnit({ property, unitLabel });
  await write(context, async (tx) => {
    const job = await lockJob(tx, jobId);
    await saveJob(tx, job, { ...job, platformUnitId: unit.unitId });
    await tx.db
      .updateTable('properties')
      .set({ platformPropertyId: unit.propertyId })
      .where('id', '=', property.id)
      .execute();
  });
  return unit;
}
