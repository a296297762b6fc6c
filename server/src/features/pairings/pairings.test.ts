import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { editTask } from '../../client/actions';
import { createCrew, TASKS } from '../../testing/crew';
import { listen } from '../../testing/events';
import { startTestServer } from '../../testing/server';
import { createPairingCrew } from './testPairing';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createPairingCrew(server);
});
afterEach(() => server.standIn.intercept(null));
afterAll(() => server.stop());

const sentFor = (code) => [...server.standIn.pairings.values()].filter((pairing) => pairing.code === code);
const states = (task) => task.pairings.map(({ state }) => state);
const onStart = (act) =>
  server.standIn.intercept(({ path }, answer) => (path === '/v1/pairings' ? act(answer) : answer()));

test('a device pairs with no phone asking, to the unit that the platform named, and the task is done', async () => {
  const task = await crew.addTask();
  const listener = await listen(server.url, crew.installer.session.accessToken);
  const { body: started } = await crew.scan(task, ' LK-100\n');
  expect(started).toMatchObject({ state: 'pending', serial: 'LK-100', platformDeviceId: null });

  expect(await crew.after(1000, task)).toMatchObject({
    status: 'done',
    completedByName: 'Ian Installer',
    pairings: [{ state: 'paired', platformDeviceId: expect.any(String), deviceName: 'Smart lock' }],
  });
  const job = await crew.installer.call('GET /jobs/:id', { id: task.jobId });
  expect(job.status).toBe('in_progress');
  expect(sentFor('LK-100')).toMatchObject([{ unitId: job.platformUnitId, deviceCategory: 'lock' }]);
  await vi.waitFor(() =>
    expect(listener.events).toContainEqual(
      expect.objectContaining({ name: 'pairing:updated', pairingId: started.id, state: 'paired' }),
    ),
  );
  listener.close();
});

test('one label reported five times at once is one pairing, and another device has to wait', async () => {
  const task = await crew.addTask();
  const replies = await Promise.all(Array.from({ length: 5 }, () => crew.scan(task, 'SILENT-5')));
  expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
    Array(5).fill([200, replies[0].body.id]),
  );
  expect(sentFor('SILENT-5')).toHaveLength(1);
  expect((await crew.scan(task, 'LK-OTHER')).status).toBe(409);
});

test('a failure shows the platform’s message, and every attempt is kept', async () => {
  const task = await crew.addTask();
  await crew.scan(task, 'FAIL-1', {}, 'first try');
  const failed = await crew.after(1000, task);
  expect(failed).toMatchObject({
    status: 'todo',
    pairings: [{ message: expect.stringMatching(/did not join/) }],
  });
  expect((await crew.scan(task, 'FAIL-1', {}, 'first try')).body).toEqual(failed.pairings[0]);
  await crew.scan(task, 'LK-SPARE');
  expect(states(await crew.after(1000, task))).toEqual(['failed', 'paired']);
});

test('the server keeps the deadline, across a restart', async () => {
  const [silent, joining] = [await crew.addTask(), await crew.addTask()];
  await crew.scan(silent, 'SILENT-1');
  await crew.scan(joining, 'LK-RESTART');
  await server.restart();
  expect(states(await crew.after(60_000, silent))).toEqual(['pending']);
  expect((await crew.after(60_000, silent)).pairings).toMatchObject([
    { state: 'failed', message: 'No response from hub' },
  ]);
  expect((await crew.after(0, joining)).status).toBe('done');
});

describe('a device that joins after the timeout', () => {
  async function timedOut(serial) {
    const task = await crew.addTask();
    const { body } = await crew.scan(task, serial);
    expect(states(await crew.after(120_000, task))).toEqual(['failed']);
    return { task, id: body.id };
  }

  test('is adopted at Retry, with no second pairing', async () => {
    const { task, id } = await timedOut('LATE-1');
    server.clock.advance(10_000);
    expect((await crew.scan(task, 'late 1')).body).toMatchObject({ id, state: 'paired', message: null });
    expect(await crew.after(0, task)).toMatchObject({ status: 'done', pairings: [{ id }] });
    expect([...sentFor('LATE-1'), ...sentFor('late 1')]).toHaveLength(1);
  });

  test('is adopted by reading the attempt, when the phone no longer has the code', async () => {
    const { id } = await timedOut('LATE-2');
    server.clock.advance(10_000);
    expect((await crew.installer.call('GET /pairings/:id', { id })).state).toBe('paired');
  });

  test('ends the wait of a Retry that came just too early', async () => {
    const { task } = await timedOut('LATE-3');
    await crew.scan(task, 'LATE-3');
    expect(states(await crew.after(10_000, task))).toEqual(['failed', 'paired']);
  });

  test('is left alone once the installer has turned to a spare', async () => {
    const { task } = await timedOut('LATE-4');
    await crew.scan(task, 'SILENT-SPARE');
    expect(states(await crew.after(10_000, task))).toEqual(['failed', 'pending']);
  });
});

describe('a flaky platform', () => {
  test.each([
    [401, /API key/],
    [429, /busy/],
    [503, /having trouble/],
    [200, /could not be read/],
  ])('that starts with a bare %i fails the attempt with what to do', async (status, message) => {
    onStart(() => ({ status, body: 'oops' }));
    const { body } = await crew.scan(await crew.addTask(), `LK-${status}`);
    expect(body).toMatchObject({ state: 'failed', message: expect.stringMatching(message) });
  });

  test('that began before it replied 502 is not asked twice', async () => {
    const task = await crew.addTask();
    onStart((answer) => ({ ...answer(), status: 502 }));
    expect((await crew.scan(task, 'LK-502')).body.state).toBe('failed');
    server.clock.advance(1000);
    expect((await crew.scan(task, 'LK-502')).body.state).toBe('paired');
    expect(sentFor('LK-502')).toHaveLength(1);
  });

  test('that fails while polled explains the wait, and the pairing still ends well', async () => {
    const task = await crew.addTask();
    await crew.scan(task, 'LATE-POLL');
    server.standIn.intercept(() => ({ status: 500, body: {} }));
    expect((await crew.after(1000, task)).pairings).toMatchObject([
      { state: 'pending', message: expect.stringMatching(/trouble/) },
    ]);
    server.standIn.intercept(null);
    expect((await crew.after(130_000, task)).pairings).toMatchObject([{ state: 'paired', message: null }]);
  });

  test('that hangs does not hold up the deadline', async () => {
    const { body } = await crew.scan(await crew.addTask(), 'SILENT-HANG');
    let release;
    const released = new Promise((resolve) => (release = resolve));
    server.standIn.intercept((_, answer) => released.then(answer));
    server.clock.advance(120_000);
    expect((await crew.installer.call('GET /pairings/:id', { id: body.id })).message).toBe(
      'No response from hub',
    );
    release();
  });

  test('that lost the request fails it long before the deadline', async () => {
    const task = await crew.addTask();
    onStart(() => ({ status: 200, body: { state: 'pending' } }));
    await crew.scan(task, 'LK-LOST');
    expect((await crew.after(30_000, task)).pairings[0].message).toMatch(/did not receive/);
  });
});

test('success supersedes an edit of the task that was still queued', async () => {
  const task = await crew.addTask();
  const updatedAt = new Date(server.clock.now()).toISOString();
  await crew.scan(task, 'LK-QUEUED');
  await crew.after(1000, task);
  await expect(
    editTask(crew.installer, task, { status: 'blocked', blockReason: 'Dead', updatedAt }),
  ).rejects.toThrow('409');
});

test('a bad label, a doubtful one, a done task and an unlinked organization start nothing', async () => {
  const task = await crew.addTask();
  expect(await crew.scan(task, 'A12')).toMatchObject({
    status: 422,
    body: { fields: { serial: expect.stringMatching(/4–64/) } },
  });
  expect(await crew.scan(task, '036000291452')).toMatchObject({
    status: 422,
    body: { code: 'needs_confirmation' },
  });
  expect((await crew.scan((await crew.addJob()).tasks[0], 'LK-NOTE')).status).toBe(422);
  expect((await crew.after(0, task)).pairings).toEqual([]);

  await crew.scan(task, '036000291452', { confirmed: true });
  expect((await crew.after(1000, task)).status).toBe('done');
  expect(await crew.scan(task, 'LK-SECOND')).toMatchObject({ status: 409, body: { code: 'task_read_only' } });

  const unlinked = await createCrew(server);
  const [{ id: taskId }] = (await unlinked.addJob({ tasks: [TASKS.pairing] })).tasks;
  expect(
    await unlinked.installer.send('POST /pairings', {
      body: { taskId, serial: 'LK-1', deviceCategory: 'lock' },
    }),
  ).toMatchObject({ status: 409, body: { message: 'Integration not set up — ask an admin' } });
});
