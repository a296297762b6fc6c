import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPhoto, LATEST } from '../../client/actions';
import { createCrew, TASKS, testJpeg } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { withoutMetadata } from './metadata';
import { locatedJpeg, pixelsOf, PLACE } from './testPhotos';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const addJob = (tasks = [TASKS.photo]) => crew.addJob({ tasks });
const read = ({ id }) => crew.manager.call('GET /jobs/:id', { id });
const twinsIn = async (job) =>
  (await read(job)).tasks.map(({ photos }) => photos.map(({ alsoIn }) => alsoIn));

test.each([
  [640, 480],
  [3000, 100],
])('no location is stored from a %i×%i upload, and it stays upright', async (width, height) => {
  const sent = await locatedJpeg(width, height);
  expect(sent.includes(PLACE)).toBe(true);
  const id = await addPhoto(crew.installer, (await addJob()).tasks[0], sent);
  for (const rendition of ['file', 'thumbnail']) {
    const stored = await crew.manager.call(`GET /photos/:id/${rendition}`, { id });
    expect(stored.includes(PLACE)).toBe(false);
    const { autoOrient, exif = [], xmp } = await sharp(stored).metadata();
    expect(autoOrient.height).toBeGreaterThan(autoOrient.width);
    expect(xmp).toBeUndefined();
    // Room for an orientation alone.
    expect(exif.length).toBeLessThanOrEqual(32);
  }
});

test('taking metadata out changes no pixel, and a second time changes nothing', async () => {
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const sent = await locatedJpeg(96, 64, { orientation, progressive: orientation % 2 === 0 });
    const clean = withoutMetadata(sent, orientation);
    expect(clean.includes(PLACE)).toBe(false);
    expect((await pixelsOf(clean)).equals(await pixelsOf(sent))).toBe(true);
    expect(withoutMetadata(clean, orientation).equals(clean)).toBe(true);
  }
});

test('a library photo keeps its own date, and says where it came from and when', async () => {
  const job = await addJob();
  const photo = { taskId: job.tasks[0].id, reviewRound: 0, takenAt: '2026-06-12T15:30:00.000Z' };
  const addedAt = new Date(server.clock.now() - 60_000).toISOString();
  for (const facts of [
    { source: 'library', addedAt },
    { source: 'camera', addedAt: LATEST },
  ]) {
    await crew.installer.call('POST /photos', { body: { id: randomUUID(), ...photo, ...facts } });
  }
  const [picked, shot] = (await read(job)).tasks[0].photos;
  expect(picked).toMatchObject({ takenAt: photo.takenAt, source: 'library', addedAt });
  expect(Date.parse(shot.addedAt)).toBeLessThanOrEqual(server.clock.now());
});

test('the same picture twice in a task counts once', async () => {
  const [task] = (await addJob([{ ...TASKS.photo, config: { minPhotos: 2, maxPhotos: 3 } }])).tasks;
  const jpeg = await testJpeg(64, 48, 'olive');
  await addPhoto(crew.installer, task, jpeg);
  await addPhoto(crew.installer, task, jpeg);
  const done = { id: task.id, body: { updatedAt: LATEST, reviewRound: 0, status: 'done' } };
  expect((await crew.installer.send('PATCH /tasks/:id', done)).body.message).toMatch('1 more needed');
  await addPhoto(crew.installer, task, await testJpeg(64, 48, 'navy'));
  expect((await crew.installer.send('PATCH /tasks/:id', done)).status).toBe(200);
});

test('a picture in two tasks or units names the other, within the organization and until it is removed', async () => {
  const jpeg = await testJpeg(64, 48, `#${randomBytes(3).toString('hex')}`);
  const strangers = await createCrew(server);
  await addPhoto(strangers.installer, (await strangers.addJob({ tasks: [TASKS.photo] })).tasks[0], jpeg);
  const first = await addJob();
  const second = await addJob([TASKS.photo, { ...TASKS.photo, title: 'Photograph the hub' }]);
  const firstId = await addPhoto(crew.installer, first.tasks[0], jpeg);
  expect(await twinsIn(first)).toEqual([[undefined]]);

  const { version } = await read(first);
  await addPhoto(crew.installer, second.tasks[1], jpeg);
  const inSecond = { unitLabel: second.unitLabel, title: 'Photograph the hub' };
  expect(await twinsIn(first)).toEqual([[inSecond]]);
  expect((await read(first)).version).toBe(version + 1);
  expect(await twinsIn(second)).toEqual([[], [{ unitLabel: first.unitLabel, title: TASKS.photo.title }]]);

  await crew.installer.call('DELETE /photos/:id', { id: firstId });
  expect(await twinsIn(second)).toEqual([[], [undefined]]);
  await addPhoto(crew.installer, second.tasks[0], jpeg);
  expect(await twinsIn(second)).toEqual([[inSecond], [{ ...inSecond, title: TASKS.photo.title }]]);
});
