import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { matterDigits } from '../../labels/testLabels';
import { PLATFORM_FEATURES } from '../../platform/platform';
import { STAND_IN_LATE_JOIN_MS } from '../../platform/standIn';
import { TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { createPairingCrew } from './testPairing';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createPairingCrew(server);
});
afterEach(() => server.standIn.setFeatures(PLATFORM_FEATURES));
afterAll(() => server.stop());

const jobOf = ({ jobId }) => crew.manager.call('GET /jobs/:id', { id: jobId });
const codesIn = async (task) =>
  server.standIn.devicesIn((await jobOf(task)).platformUnitId).map(({ code }) => code);
const remove = (id, body = {}, member = crew.installer) =>
  member.send('POST /pairings/:id/removal', { id, body });
const relabel = ({ jobId }, unitLabel) =>
  crew.manager.send('PATCH /jobs/:id', { id: jobId, body: { unitLabel } });

async function paired(serial, task, extra) {
  task ??= await crew.addTask();
  await crew.scan(task, serial, extra);
  return crew.after(1000, task);
}
async function sendBack(task) {
  const body = { comment: 'Wrong lock', reviewRound: (await jobOf(task)).reviewRound };
  await crew.manager.call('POST /tasks/:id/send-back', { id: task.id, body });
}
async function listedAlerts({ jobId }) {
  const { items } = await crew.manager.call('GET /qa/blocked-units', { query: { size: 100 } });
  return items.find(({ job }) => job.id === jobId)?.deviceAlerts;
}

test('a unit with a device keeps its label until the device is out, and then pairs in the new unit', async () => {
  const task = await paired('LK-RELABEL');
  const before = await jobOf(task);
  expect((await relabel(task, '9710')).body.message).toMatch(/Send its task back, then remove it/);
  expect((await remove(task.pairings[0].id)).body.message).toMatch(/send it back first/);

  await sendBack(task);
  await remove(task.pairings[0].id);
  expect((await relabel(task, '9710')).status).not.toBe(200);
  await crew.after(1000, task);
  expect((await relabel(task, '9710')).body.platformUnitId).toBeNull();
  await paired('LK-RELABEL', task);
  expect(server.standIn.devicesIn(before.platformUnitId)).toEqual([]);
  expect(await codesIn(task)).toEqual(['LK-RELABEL']);
});

test('a move that fails leaves the other task as it was', async () => {
  const first = await paired('LK-STAYS');
  const second = await crew.addTask();
  server.standIn.intercept(({ path }, answer) =>
    path === '/v1/pairings' ? { status: 200, body: { state: 'failed', message: 'No' } } : answer(),
  );
  await crew.scan(second, 'LK-STAYS', { moved: true });
  server.standIn.intercept(null);
  expect(await crew.after(1000, first)).toEqual(first);
  expect(await codesIn(first)).toEqual(['LK-STAYS']);
});

test('a Matter device of a submitted job stays there, or else managers are told that it was taken', async () => {
  const code = matterDigits(27_182_818);
  const first = await paired(code);
  await crew.submit({ id: first.jobId });
  const second = await paired(code);
  expect(second.pairings[0].message).toMatch(/That job is waiting for QA/);
  expect(await codesIn(first)).toEqual([code]);

  server.standIn.setFeatures([]);
  expect((await paired(code, second)).status).toBe('todo');
  expect(await listedAlerts(first)).toMatchObject([{ state: 'taken' }]);
  expect(await listedAlerts(second)).toMatchObject([{ state: 'stray' }]);
});

test('a replaced lock is listed until it has left, and a removal that fails says why', async () => {
  const task = await paired('STUCK-1');
  await sendBack(task);
  await paired('LK-NEW', task);
  const [{ id, reason }] = await listedAlerts(task);
  expect(reason).toBe('LK-NEW took its place.');

  expect((await remove(id)).body.deviceAlerts).toMatchObject([
    { state: 'removing', message: expect.stringMatching(/button/) },
  ]);
  await crew.after(1000, task);
  expect(await listedAlerts(task)).toMatchObject([
    { state: 'stray', message: expect.stringMatching(/did not leave/) },
  ]);
  expect((await remove(id, { byHand: true })).status).toBe(403);
  await remove(id, { byHand: true }, crew.manager);
  expect(await listedAlerts(task)).toBeUndefined();
  expect((await jobOf(task)).history.at(-1)).toMatchObject({ kind: 'device_removed' });
});

test('a device whose task is deleted is listed, and holds back the job’s deletion', async () => {
  const task = await paired('LK-ORPHAN');
  const body = { tasks: [TASKS.note], confirmed: true };
  await crew.manager.call('PATCH /jobs/:id', { id: task.jobId, body });
  expect(await listedAlerts(task)).toMatchObject([{ state: 'stray' }]);
  const deletion = await crew.manager.send('DELETE /jobs/:id', {
    id: task.jobId,
    query: { confirmed: true },
  });
  expect(deletion.body.message).toMatch(/has a paired device/);
});

test.each([
  ['stops it', PLATFORM_FEATURES, []],
  ['cannot stop it, lists it', [], [{ state: 'stray' }]],
])('Mark blocked ends a pairing, and a platform that %s', async (name, features, alerts) => {
  server.standIn.setFeatures(features);
  const task = await crew.addTask();
  await crew.scan(task, `LATE-${name.length}00`);
  await editTask(crew.installer, task, { status: 'blocked', blockReason: 'Wrong serial' });
  await crew.after(1000, task);
  expect((await crew.after(STAND_IN_LATE_JOIN_MS, task)).status).toBe('blocked');
  expect((await jobOf(task)).deviceAlerts).toMatchObject(alerts);
  expect(await codesIn(task)).toHaveLength(alerts.length);
});

test('a repeated cancel leaves the next attempt alone', async () => {
  const task = await crew.addTask();
  const { id } = (await crew.scan(task, 'SILENT-TYPO')).body;
  await crew.installer.call('DELETE /pairings/:id', { id });
  await crew.scan(task, 'LK-MEANT');
  await crew.installer.call('DELETE /pairings/:id', { id });
  expect((await crew.after(1000, task)).pairings).toMatchObject([
    { cause: 'cancelled' },
    { state: 'paired' },
  ]);
});

test('a device that joins late is adopted though nobody reads its attempt', async () => {
  const task = await crew.addTask();
  await crew.scan(task, 'LATE-UNREAD');
  expect((await crew.after(120_000, task)).pairings).toMatchObject([{ state: 'failed' }]);
  await server.restart();
  expect((await crew.after(3_600_000, task)).status).toBe('done');
});
