import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { shiftDate } from '@smart-home/domain/rules/dates';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { createCrew, TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { RESEND_MS } from './send';

const RESIDENT = {
  firstName: 'Noor',
  lastName: 'Haddad',
  email: 'noor@example.com',
  moveInDate: shiftDate(new Date().toISOString().slice(0, 10), 14),
};

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  await crew.link();
});
afterEach(() => server.standIn.intercept(null));
afterAll(() => server.stop());

async function approvedJob(options) {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn], ...options });
  await crew.submit(job);
  return crew.review(job);
}
const moveIn = (job, change) =>
  crew.installer.send('POST /move-ins', { body: { jobId: job.id, ...RESIDENT, ...change } });
const read = (job) => crew.installer.call('GET /jobs/:id', { id: job.id });
const onMoveIn = (act) =>
  server.standIn.intercept(({ path }, answer) => (path === '/v1/move-ins' ? act(answer) : answer()));
async function residentsOf(job) {
  const { platformUnitId } = await read(job);
  return [...server.standIn.residents.values()].filter(({ unitId }) => unitId === platformUnitId);
}
async function resend() {
  server.clock.advance(RESEND_MS);
  await server.context.background.runAll();
}

test('a move-in completes every move-in task, the job and its project, and the job holds no resident', async () => {
  const project = await crew.addProject('Birch House');
  const job = await approvedJob({ project, tasks: [TASKS.moveIn, TASKS.note, TASKS.moveIn] });
  await editTask(crew.installer, job.tasks[0], { reviewRound: 1, status: 'blocked', blockReason: 'No keys' });
  expect((await moveIn(job)).body).toMatchObject({
    ...RESIDENT,
    state: 'done',
    message: null,
    projectCompleted: true,
  });

  const completed = await read(job);
  expect(completed).toMatchObject({ status: 'completed', tasksDone: 3, moveIn: { state: 'done' } });
  expect(JSON.stringify([completed, server.logs])).not.toMatch(/noor|haddad/i);
  expect((await crew.manager.call('GET /projects/:id', { id: project.id })).status).toBe('completed');
});

test('it is locked until every task is done and the job is approved', async () => {
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.moveIn] });
  expect(await moveIn(job)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('Pair the lock') },
  });
  await crew.submit(job);
  expect(await moveIn(job)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('approval') },
  });
  expect((await read(job)).moveIn).toBeNull();
});

test('sent three more times after a lost reply, it is one record and one resident', async () => {
  const job = await approvedJob();
  const { body } = await moveIn(job);
  for (let sent = 0; sent < 3; sent++) expect((await moveIn(job)).body).toEqual(body);
  expect((await moveIn(job, { firstName: 'Sam' })).status).toBe(409);
  expect(await residentsOf(job)).toHaveLength(1);
});

test('ten at once make one resident, whether they agree or not', async () => {
  const [same, different] = [await approvedJob(), await approvedJob()];
  const repeats = await Promise.all(Array.from({ length: 10 }, () => moveIn(same)));
  expect(repeats.map(({ body }) => [body.id, body.state])).toEqual(
    Array(10).fill([repeats[0].body.id, 'done']),
  );
  const rivals = await Promise.all([...'ABCDEFGHIJ'].map((firstName) => moveIn(different, { firstName })));
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  expect([(await residentsOf(same)).length, (await residentsOf(different)).length]).toEqual([1, 1]);
});

test('a refusal keeps the job approved and its words out of the job, and allows a corrected form', async () => {
  const job = await approvedJob();
  const { body } = await moveIn(job, { lastName: 'Refused' });
  expect(body).toMatchObject({ state: 'failed', message: expect.stringMatching(/lease/) });
  expect(await crew.installer.call('GET /move-ins/:id', { id: body.id })).toEqual(body);
  expect(await read(job)).toMatchObject({
    status: 'approved',
    moveIn: { message: 'The platform refused the move-in' },
  });
  expect((await moveIn(job)).body.state).toBe('done');
  expect(await residentsOf(job)).toMatchObject([{ lastName: 'Haddad' }]);
});

test.each([401, 429, 502])(
  'a %i is no refusal: the form cannot change, and the server resends it',
  async (status) => {
    const job = await approvedJob();
    onMoveIn((answer) => ({ ...answer(), status }));
    expect((await moveIn(job)).body).toMatchObject({
      state: 'pending',
      message: expect.stringMatching(/platform/),
    });
    expect((await moveIn(job, { lastName: 'Hadad' })).status).toBe(409);
    server.standIn.intercept(null);
    await resend();
    expect((await read(job)).status).toBe('completed');
    expect(await residentsOf(job)).toHaveLength(1);
  },
);

test('a server killed between the platform’s answer and its commit finishes the move-in after a restart', async () => {
  const job = await approvedJob();
  await server.restart(async () => {
    const settings = { ...server.settings, port: Number(new URL(server.url).port) };
    const script = `
      import { startServer } from '${new URL('../../server.ts', import.meta.url)}';
      await startServer(${JSON.stringify(settings)}, { now: () => ${server.clock.now()} });
      process.send('ready');`;
    const doomed = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const exited = once(doomed, 'exit');
    try {
      await Promise.race([once(doomed, 'message'), exited]);
      onMoveIn((answer) => {
        doomed.kill('SIGKILL');
        return answer();
      });
      await expect(moveIn(job)).rejects.toThrow();
    } finally {
      doomed.kill('SIGKILL');
      await exited;
      server.standIn.intercept(null);
    }
  });
  expect(await read(job)).toMatchObject({ status: 'approved', moveIn: { state: 'pending' } });
  expect(await residentsOf(job)).toHaveLength(1);

  await resend();
  expect((await read(job)).status).toBe('completed');
  expect(await residentsOf(job)).toHaveLength(1);
});

test.each([
  ['(206) 555-0142', '2065550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['0049 30 901820', '+4930901820'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', '0501234567'],
])('the phone number %s reaches the platform as %s', async (phone, sent) => {
  const job = await approvedJob();
  await moveIn(job, { email: '', phone });
  expect(await residentsOf(job)).toMatchObject([{ email: null, phone: sent }]);
});

test('a number too short for its country is refused under its field', async () => {
  const { status, body } = await moveIn(await approvedJob(), { phone: '+1 206 555 01' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['phone']]);
});
