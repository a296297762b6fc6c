import { type Changes, mergeOrRefuse } from '@smart-home/domain/rules/merging';
import type { Property, PropertyInput } from '@smart-home/domain/schemas/project';
import { batches } from '../../db/rows';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { lockSelection } from '../jobs/access';
import { recordChanges } from '../jobs/changes';
import { organizationChanged } from '../organizations/changed';

/** Holds the property until the write ends. */
export function lockProperty(tx: Tx, orgId: string, id: string): Promise<Property> {
  return tx.db
    .updateTable('properties')
    .set((eb) => ({ unitCount: eb.ref('unitCount') }))
    .where((eb) => eb.and({ id, orgId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => errors.notFound('property'));
}

export async function editProperty(
  tx: Tx,
  property: Property,
  changes: Changes<PropertyInput>,
  today: string,
): Promise<void> {
  const { name, addressLine, city, unitCount } = mergeOrRefuse(property, changes);
  await tx.db
    .updateTable('properties')
    .set({ name, addressLine, city, unitCount })
    .where('id', '=', property.id)
    .execute();
  if (name !== property.name || addressLine !== property.addressLine || city !== property.city) {
    await touchJobsAt(tx, property, today);
  }
  organizationChanged(tx, property.orgId);
}

/** A job shows its property's name and address, so those that a phone may hold are marked as changed. */
async function touchJobsAt(tx: Tx, { id, orgId }: Property, today: string): Promise<void> {
  const rows = await tx.db
    .selectFrom('jobs')
    .select('id')
    .where('propertyId', '=', id)
    .where((eb) => eb('status', '!=', 'completed').or('day', '>=', today))
    .execute();
  for (const ids of batches(rows.map((job) => job.id))) {
    const jobs = await lockSelection(tx, orgId, ids);
    await recordChanges(
      tx,
      orgId,
      jobs.map((job) => ({ before: job, after: job })),
    );
  }
}
