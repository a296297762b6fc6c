import type { Context } from '../../context';
import { write } from '../../db/write';
import { cleanStoredFile, photoFolder } from './files';

const BATCH = 200;
const PAUSE_MS = 2_000;

/** 0.1.0 stored small photos as they came, location included, and took no digest. Batches keep shutdown quick. */
export function cleanOlderPhotos(context: Context): void {
  let after: string | null = '';
  context.background.every('Cleaning older photos', PAUSE_MS, async () => {
    if (after === null) return;
    const photos = await context.db
      .selectFrom('photos')
      .innerJoin('jobs', 'jobs.id', 'photos.jobId')
      .select(['photos.id', 'orgId', 'file'])
      .where('digest', 'is', null)
      .where('photos.id', '>', after)
      .where('file', 'is not', null)
      .$narrowType<{ file: string }>()
      .orderBy('photos.id')
      .limit(BATCH)
      .execute();
    for (const { id, orgId, file } of photos) {
      // One that fails holds up no other, and is tried again at the next start.
      after = id;
      const digest = await cleanStoredFile(photoFolder(context.settings.dataDir, orgId), file).catch((err) =>
        context.log.error({ err, photoId: id }, 'Cleaning a photo failed'),
      );
      if (!digest) continue;
      await write(context, ({ db }) =>
        db
          .updateTable('photos')
          .set({ digest })
          .where((eb) => eb.and({ id, file }))
          .execute(),
      );
    }
    if (photos.length < BATCH) after = null;
  });
}
