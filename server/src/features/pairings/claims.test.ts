import { afterAll, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { dskOf, matterDigits, zWaveQr } from '../../labels/testLabels';
import { TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { createPairingCrew } from './testPairing';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createPairingCrew(server);
});
afterAll(() => server.stop());

async function paired(serial, task, extra) {
  task ??= await crew.addTask();
  await crew.scan(task, serial, extra);
  return crew.after(1000, task);
}

test('a device in use is refused by unit and task, however its label is written, until it is said to be moved', async () => {
  const blocks = [11, 22, 33, 44, 55, 66, 77, 88];
  const first = await paired(zWaveQr(blocks));
  const { unitLabel } = await crew.installer.call('GET /jobs/:id', { id: first.jobId });
  const second = await crew.addTask();
  expect(await crew.scan(second, dskOf(blocks))).toMatchObject({
    status: 422,
    body: {
      code: 'already_paired',
      message: `This device is already paired in Unit ${unitLabel} at Maple Court, for “Pair the lock”.`,
      fields: { moved: expect.any(String) },
    },
  });

  expect((await paired(dskOf(blocks), second, { moved: true })).status).toBe('done');
  expect(await crew.after(0, first)).toMatchObject({ status: 'todo', pairings: [{ state: 'failed' }] });
  await expect(editTask(crew.installer, first, { status: 'done', result: { text: 'Fine' } })).rejects.toThrow(
    'Pair the device first',
  );
});

test('a device can be moved between two tasks of one job', async () => {
  const { id, tasks } = await crew.addJob({ tasks: [TASKS.pairing, TASKS.pairing] });
  await paired('LK-SAME-JOB', tasks[0]);
  await paired('LK-SAME-JOB', tasks[1], { moved: true });
  expect(await crew.installer.call('GET /jobs/:id', { id })).toMatchObject({
    tasksDone: 1,
    tasks: [{ status: 'todo' }, { status: 'done' }],
  });
});

test('a device cannot be taken from a job that was submitted', async () => {
  const first = await paired('LK-CLOSED');
  await crew.submit({ id: first.jobId });
  const { status, body } = await crew.scan(await crew.addTask(), 'LK-CLOSED', { moved: true });
  expect([status, body.code, body.fields]).toEqual([422, 'already_paired', undefined]);
  expect((await crew.after(0, first)).status).toBe('done');
});

test('of five tasks that scan one device at once, one gets it', async () => {
  const tasks = await Promise.all(Array.from({ length: 5 }, crew.addTask));
  const replies = await Promise.all(tasks.map((task) => crew.scan(task, 'SILENT-RACE')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422]);
});

test('another organization’s device is no obstacle', async () => {
  const first = await paired('LK-SHARED');
  const other = await createPairingCrew(server);
  const task = await other.addTask();
  // The stand-in has one account for both, so it asks about a move. Our own record says nothing.
  expect((await other.scan(task, 'LK-SHARED')).body.message).toBe('This device is paired in another unit.');
  await other.scan(task, 'LK-SHARED', { moved: true });
  expect((await other.after(1000, task)).status).toBe('done');
  expect((await crew.after(0, first)).status).toBe('done');
});

test('for a Matter code the platform’s device id decides', async () => {
  const code = matterDigits(31_415_926);
  const first = await paired(code);

  const twin = { state: 'paired', deviceId: 'a twin with the same code', deviceName: 'Lock' };
  server.standIn.intercept(({ path }, answer) =>
    path === '/v1/pairings' ? { status: 200, body: twin } : answer(),
  );
  expect((await paired(code)).status).toBe('done');
  server.standIn.intercept(null);

  const third = await paired(code);
  expect(third).toMatchObject({
    status: 'todo',
    pairings: [{ state: 'failed', message: expect.stringMatching(/already paired/) }],
  });
  expect((await paired(code, third, { moved: true })).status).toBe('done');
  expect((await crew.after(0, first)).status).toBe('todo');
});

test('after a rejection the same device pairs again, and a replaced one is free', async () => {
  const task = await paired('LK-REWORK');
  const reject = async () => {
    await crew.submit({ id: task.jobId });
    await crew.review({ id: task.jobId }, { [task.id]: 'Wrong door' });
  };
  await reject();
  expect(await paired('LK-REWORK', task)).toMatchObject({ status: 'done', pairings: { length: 2 } });
  await reject();
  await paired('LK-REPLACEMENT', task);
  expect((await paired('LK-REWORK')).status).toBe('done');
});
