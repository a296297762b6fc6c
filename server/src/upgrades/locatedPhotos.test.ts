import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { photoFolder, photoPath } from '../features/photos/files';
import { locatedJpeg, pixelsOf, PLACE } from '../features/photos/testPhotos';
import { startTestServer } from '../testing/server';
import { SOURCES, upgrade } from './upgrade';

test.each(SOURCES)('photos that 0.1.0 stored lose their location and no pixel (%s)', async (source) => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await upgrade(server, source);
  await server.context.background.runAll();
  const stored = () =>
    server.context.db
      .selectFrom('photos')
      .innerJoin('jobs', 'jobs.id', 'photos.jobId')
      .select(['orgId', 'file', 'digest'])
      .where('file', 'is not', null)
      .where('removedAt', 'is', null)
      .orderBy('photos.id')
      .execute();
  const [lost, located, ...others] = await stored();
  expect([lost, located, ...others].filter(({ digest }) => digest === null)).toEqual([]);

  // The recording has no photo with a location, so one takes the place of a file, after a file that is missing.
  const folder = photoFolder(server.settings.dataDir, located.orgId);
  const path = photoPath(folder, located.file, 'file');
  const sent = await locatedJpeg(320, 240);
  await writeFile(path, sent);
  await rm(photoPath(folder, lost.file, 'file'));
  const files = await readdir(folder);
  await server.context.db.updateTable('photos').set({ digest: null }).execute();
  await server.restart();
  await server.context.background.runAll();

  const clean = await readFile(path);
  expect(clean.includes(PLACE)).toBe(false);
  expect((await pixelsOf(clean)).equals(await pixelsOf(sent))).toBe(true);
  expect((await stored()).slice(2)).toEqual(others);
  expect(await readdir(folder)).toEqual(files);
});
