import type { Selectable } from 'kysely';
import type { Db, Tables } from '../../db/schema';

export type PhotoRecord = Selectable<Tables['photos']> & Pick<Tables['jobs'], 'orgId' | 'assigneeId'>;

/** Also finds a removed photo. Checks no access. */
export function findPhoto(db: Db, id: string): Promise<PhotoRecord | undefined> {
  return db
    .selectFrom('photos')
    .innerJoin('jobs', 'jobs.id', 'photos.jobId')
    .selectAll('photos')
    .select(['orgId', 'assigneeId'])
    .where('photos.id', '=', id)
    .executeTakeFirst();
}
