import { expect, onTestFinished, test } from 'vitest';
import { addPhoto, addUnit, pairDevice } from './client/actions';
import { MemberClient } from './client/apiClient';
import { STAND_IN_JOIN_MS } from './platform/standIn';
import { createCrew, TASKS, testJpeg } from './testing/crew';
import { listen } from './testing/events';
import { SOURCE_COMMAND, spawnServer } from './testing/process';
import { startTestServer } from './testing/server';

async function startTwo() {
  const first = await startTestServer();
  onTestFinished(() => first.stop());
  const { databaseUrl: DATABASE_URL, dataDir: DATA_DIR, platformUrl: PLATFORM_URL } = first.settings;
  const second = await spawnServer([...SOURCE_COMMAND, 'start'], { DATABASE_URL, DATA_DIR, PLATFORM_URL });
  onTestFinished(() => second.stop('SIGKILL'));
  return { first, second, crew: await createCrew(first) };
}

test('two processes share sessions, photos and events', { timeout: 60_000 }, async () => {
  const { first, second, crew } = await startTwo();
  await crew.link();
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.photo] });
  const { session, password } = crew.installer;
  const listeners = [
    await listen(first.url, session.accessToken),
    await listen(second.url, session.accessToken),
  ];
  onTestFinished(() => listeners.forEach(({ close }) => close()));

  await pairDevice(crew.installer, job.tasks[0], 'SN-1234', () => first.clock.advance(STAND_IN_JOIN_MS));
  const paired = expect.objectContaining({ name: 'pairing:updated', jobId: job.id, state: 'paired' });
  for (const { events } of listeners)
    await expect.poll(() => events, { timeout: 10_000 }).toContainEqual(paired);

  const jpeg = await testJpeg();
  const photoId = await addPhoto(new MemberClient(second.url, session, password), job.tasks[1], jpeg);
  expect(await crew.manager.call('GET /photos/:id/file', { id: photoId })).toEqual(jpeg);

  first.context.realtime.disconnect(crew.installer.id);
  await expect.poll(() => listeners[1].socket.connected, { timeout: 10_000 }).toBe(false);
  expect(await second.stop()).toBe(0);
});

test('a new role and a sign-out reach the sockets of the other process', { timeout: 60_000 }, async () => {
  const { first, second, crew } = await startTwo();
  const { admin, manager } = crew;
  const { events, socket, close } = await listen(second.url, manager.session.accessToken);
  onTestFinished(close);

  await admin.call('PATCH /members/:id', { id: manager.id, body: { role: 'installer' } });
  const others = await addUnit(admin, crew.project.id, '1');
  const own = await addUnit(admin, crew.project.id, '2');
  await admin.call('PATCH /jobs/:id', { id: others, body: { notes: 'Not theirs' } });
  await admin.call('PATCH /jobs/:id', { id: own, body: { assigneeId: manager.id } });
  const heard = () => events.map(({ jobId }) => jobId);
  await expect.poll(heard, { timeout: 10_000 }).toContain(own);
  expect(heard()).not.toContain(others);

  await first.api.call('POST /auth/logout', { body: { refreshToken: manager.session.refreshToken } });
  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
});
