import { randomUUID } from 'node:crypto';
import type { Guide, GuideInput } from '@smart-home/domain/schemas/troubleshoot';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { organizationChanged } from '../organizations/changed';

type Row = Tables['guides'];

export function guidesOf(db: Db, orgId: string): SelectQueryBuilder<Tables, 'guides', Row> {
  return db.selectFrom('guides').selectAll().where('orgId', '=', orgId).orderBy('title').orderBy('id');
}

export function toGuide({ id, deviceCategory, title, steps }: Row): Guide {
  return { id, deviceCategory, title, steps: JSON.parse(steps) };
}

export async function readGuides(db: Db, orgId: string): Promise<Guide[]> {
  return (await guidesOf(db, orgId).execute()).map(toGuide);
}

export async function readGuide(db: Db, orgId: string, id: string): Promise<Guide> {
  const row = await guidesOf(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!row) throw errors.notFound('guide');
  return toGuide(row);
}

export async function addGuide(tx: Tx, orgId: string, guide: GuideInput): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('guides')
    .values({ ...guide, id, orgId, steps: JSON.stringify(guide.steps) })
    .execute();
  organizationChanged(tx, orgId);
  return id;
}

export async function replaceGuide(tx: Tx, orgId: string, id: string, guide: GuideInput): Promise<void> {
  await tx.db
    .updateTable('guides')
    .set({ ...guide, steps: JSON.stringify(guide.steps) })
    .where((eb) => eb.and({ id, orgId }))
    .execute();
  organizationChanged(tx, orgId);
}

export async function deleteGuide(tx: Tx, orgId: string, id: string): Promise<void> {
  await readGuide(tx.db, orgId, id);
  await tx.db.deleteFrom('guides').where('id', '=', id).execute();
  organizationChanged(tx, orgId);
}
