import type { Context } from '../../context';
import { write } from '../../db/write';
import { discardFiles, photoFolder } from './files';

const HOUR_MS = 3_600_000;

/** Deletes the photo files of deleted jobs. The delay lets a running backup copy them. */
export function sweepDeletedPhotos(context: Context): void {
  context.background.every('Sweeping the photos of deleted jobs', HOUR_MS, async () => {
    const photos = await context.db
      .selectFrom('deletedPhotos')
      .selectAll()
      .where('deletedAt', '<', new Date(context.now() - 24 * HOUR_MS).toISOString())
      .execute();
    for (const { orgId, file } of photos) {
      await discardFiles(photoFolder(context.settings.dataDir, orgId), file);
      await write(context, ({ db }) => db.deleteFrom('deletedPhotos').where('file', '=', file).execute());
    }
  });
}
