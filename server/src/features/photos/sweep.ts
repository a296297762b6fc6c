import type { Context } from '../../context';
import { write } from '../../db/write';
import { discardFiles, photoFolder } from './files';

const HOUR_MS = 3_600_000;

/** Deletes the files of removed photos that no review judged. The delay lets a running backup copy them. */
export function sweepRemovedPhotos(context: Context): void {
  context.background.every('Sweeping removed photos', HOUR_MS, async () => {
    const removedBefore = new Date(context.now() - 24 * HOUR_MS).toISOString();
    const photos = await context.db
      .selectFrom('photos')
      .innerJoin('jobs', 'jobs.id', 'photos.jobId')
      .select(['photos.id', 'orgId', 'file'])
      .where('removedAt', '<', removedBefore)
      .where('judged', '=', 0)
      .where('file', 'is not', null)
      .$narrowType<{ file: string }>()
      .execute();
    for (const { id, orgId, file } of photos) {
      await discardFiles(photoFolder(context.settings.dataDir, orgId), file);
      await write(context, ({ db }) =>
        db
          .updateTable('photos')
          .set({ file: null })
          .where((eb) => eb.and({ id, file }))
          .execute(),
      );
    }
  });
}
