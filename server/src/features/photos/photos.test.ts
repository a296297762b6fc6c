import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPhoto, editTask, LATEST } from '../../client/actions';
import { createCrew, TASKS, testJpeg } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { photoFolder } from './files';

let server, crew, jpeg;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  jpeg = await testJpeg(1600, 1200);
});
afterAll(() => server.stop());

const photoTask = async (minPhotos = 1, maxPhotos = 3) =>
  (await crew.addJob({ tasks: [{ ...TASKS.photo, config: { minPhotos, maxPhotos } }] })).tasks[0];
const announce = (task, id = randomUUID(), reviewRound = 0) =>
  crew.installer.send('POST /photos', {
    body: { id, taskId: task.id, takenAt: task.updatedAt, reviewRound },
  });
const upload = (id, bytes = jpeg) => crew.installer.send('PUT /photos/:id/file', { id, body: bytes });
const download = (id, rendition = 'file') => crew.manager.send(`GET /photos/:id/${rendition}`, { id });
const photosOf = async (task) =>
  (await crew.manager.call('GET /jobs/:id', { id: task.jobId })).tasks[0].photos;

async function filesOnDisk() {
  await server.context.background.runAll();
  return (await readdir(photoFolder(server.settings.dataDir, crew.project.orgId))).length;
}

test('a photo is served as it was sent, with a small thumbnail', async () => {
  const id = await addPhoto(crew.installer, await photoTask(), jpeg);
  expect((await download(id)).body.equals(jpeg)).toBe(true);
  expect(await sharp((await download(id, 'thumbnail')).body).metadata()).toMatchObject({
    width: 480,
    height: 360,
  });
});

test('a photo over 2048 px is reduced to it', async () => {
  const id = await addPhoto(crew.installer, await photoTask(), await testJpeg(3000, 4000));
  expect(await sharp((await download(id)).body).metadata()).toMatchObject({ width: 1536, height: 2048 });
});

test('repeats leave one photo and one file, which a later upload cannot replace', async () => {
  const [task, id, before] = [await photoTask(), randomUUID(), await filesOnDisk()];
  const replies = await Promise.all([1, 2, 3].map(() => announce(task, id).then(() => upload(id))));
  await crew.submit({ id: task.jobId });
  replies.push(await announce(task, id), await upload(id, await testJpeg()));
  expect(replies.map(({ body }) => body.uploadState)).toEqual(Array(5).fill('uploaded'));
  expect(await photosOf(task)).toHaveLength(1);
  expect((await download(id)).body.equals(jpeg)).toBe(true);
  expect(await filesOnDisk()).toBe(before + 2);
});

test('an announced photo counts toward the maximum, never the minimum, and is dropped at Submit', async () => {
  const [task, missing] = [await photoTask(2, 3), randomUUID()];
  await addPhoto(crew.installer, task, jpeg);
  await announce(task, missing);
  const early = await crew.installer.send('PATCH /tasks/:id', {
    id: task.id,
    body: { updatedAt: LATEST, reviewRound: 0, status: 'done' },
  });
  expect(early.body.code).toBe('task_incomplete');
  await addPhoto(crew.installer, task, await testJpeg());
  expect((await announce(task)).body.code).toBe('too_many_photos');
  await editTask(crew.installer, task, { status: 'done' });
  await crew.installer.call('POST /jobs/:id/submit', { id: task.jobId, body: { reviewRound: 0 } });

  expect((await upload(missing)).status).toBe(409);
  expect((await download(missing)).status).toBe(404);
  expect((await photosOf(task)).map(({ uploadState }) => uploadState)).toEqual(['uploaded', 'uploaded']);

  await crew.review({ id: task.jobId }, { [task.id]: 'One more' });
  expect((await upload(missing)).body.code).toBe('stale_round');
  await announce(task, missing, 1);
  expect((await upload(missing)).body.job.tasks[0].photos).toEqual(await photosOf(task));
});

test('a file that is no whole JPEG, or is too large, is refused and leaves nothing', async () => {
  const [task, id, before] = [await photoTask(), randomUUID(), await filesOnDisk()];
  await announce(task, id);
  const refusals = [
    [Buffer.alloc(0), 422, 'not a whole JPEG'],
    [jpeg.subarray(0, jpeg.length / 2), 422, 'not a whole JPEG'],
    [await sharp(jpeg).png().toBuffer(), 422, 'not a whole JPEG'],
    [await testJpeg(4200, 4200), 413, '16 megapixels'],
    [await sharp(jpeg).resize(2100, 2100).jpeg({ progressive: true }).toBuffer(), 413, '4 megapixels'],
    [Buffer.alloc(10 * 1024 * 1024 + 1), 413, '10 MB'],
  ];
  for (const [bytes, status, cause] of refusals) {
    expect(await upload(id, bytes)).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
  }
  const unmeasured = await fetch(`${server.url}/api/photos/${id}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${crew.installer.session.accessToken}`, 'content-type': 'image/jpeg' },
    body: new Blob([Buffer.alloc(11 * 1024 * 1024)]).stream(),
    duplex: 'half',
  });
  expect(unmeasured.status).toBe(413);
  expect(await filesOnDisk()).toBe(before);
  expect((await upload(id)).status).toBe(200);
});

test('a removed photo’s file goes after a day, unless a review judged it', async () => {
  const task = await photoTask(1, 1);
  const judged = await addPhoto(crew.installer, task, jpeg);
  await crew.review(await crew.submit({ id: task.jobId }), { [task.id]: 'Photo is unclear' });
  expect(
    (await crew.installer.send('DELETE /photos/:id', { id: judged, query: { reviewRound: 0 } })).body.code,
  ).toBe('stale_round');
  await crew.installer.call('DELETE /photos/:id', { id: judged, query: { reviewRound: 1 } });
  const unjudged = await addPhoto(crew.installer, task, jpeg, { reviewRound: 1 });
  const removal = await crew.installer.call('DELETE /photos/:id', { id: unjudged });
  expect(await crew.installer.call('DELETE /photos/:id', { id: unjudged })).toEqual(removal);
  expect(await crew.installer.call('DELETE /photos/:id', { id: randomUUID() })).toEqual({ job: null });

  const before = await filesOnDisk();
  server.clock.advance(25 * 3_600_000);
  expect(await filesOnDisk()).toBe(before - 2);
  expect([(await download(judged)).status, (await download(unjudged)).status]).toEqual([200, 404]);
});
