import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { PLATFORM_FEATURES } from '../../platform/platform';
import { createCrew, TASKS } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  await crew.link();
});
afterEach(async () => {
  server.standIn.intercept(null);
  server.standIn.setFeatures(PLATFORM_FEATURES);
  await server.standIn.setReachable(true);
});
afterAll(() => server.stop());

const resident = (change) => ({
  firstName: 'Noor',
  lastName: 'Haddad',
  email: 'noor@example.com',
  moveInDate: crew.date(),
  ...change,
});
async function approvedJob() {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn] });
  await crew.submit(job);
  return crew.review(job);
}
const moveIn = (job, change) =>
  crew.installer.send('POST /move-ins', { body: { jobId: job.id, ...resident(change) } });
const correct = (id, change, member = crew.manager) =>
  member.send('PUT /move-ins/:id', { id, body: resident(change) });
const read = ({ id }) => crew.manager.call('GET /jobs/:id', { id });
const residentOf = async (job) => server.standIn.residentOf((await read(job)).platformUnitId);
async function later() {
  server.clock.advance(600_000);
  await server.context.background.runAll();
}

test('after a refusal and a relabel, the move-in goes to the new unit, with the time zone', async () => {
  const job = await approvedJob();
  await moveIn(job, { lastName: 'Refused' });
  const { platformUnitId: old } = await read(job);
  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { unitLabel: '9710' } });
  await moveIn(job);
  expect(server.standIn.residentOf(old)).toBeUndefined();
  expect(await residentOf(job)).toMatchObject({ lastName: 'Haddad', timeZone: 'America/Chicago' });
  const again = await crew.manager.send('PATCH /jobs/:id', { id: job.id, body: { unitLabel: '9720' } });
  expect(again.body.message).toMatch(/Withdraw that/);
});

test('one that never left is the installer’s to correct or stop, and cannot be marked blocked', async () => {
  const job = await approvedJob();
  await server.standIn.setReachable(false);
  const { id } = (await moveIn(job, { email: 'typo@example.com' })).body;
  await expect(
    editTask(crew.installer, job.tasks[1], { reviewRound: 1, status: 'blocked', blockReason: 'No keys' }),
  ).rejects.toThrow(/409/);
  expect((await correct(id, {}, crew.installer)).status).toBe(200);
  await server.standIn.setReachable(true);
  await later();
  expect(await residentOf(job)).toMatchObject({ email: 'noor@example.com' });
  expect((await correct(id, { email: 'x@example.com' }, crew.installer)).body.message).toMatch(/a manager/);
});

test('one whose reply was lost is withdrawn by a manager, and is then sent no more', async () => {
  const job = await approvedJob();
  server.standIn.intercept(({ path }, answer) => {
    const reply = answer();
    return path === '/v1/move-ins' ? 'hang up' : reply;
  });
  const { id } = (await moveIn(job)).body;
  expect((await crew.installer.send('DELETE /move-ins/:id', { id })).status).toBe(409);
  await crew.manager.call('DELETE /move-ins/:id', { id });
  server.standIn.intercept(null);
  await later();
  expect(await residentOf(job)).toBeUndefined();
  expect(await read(job)).toMatchObject({ status: 'approved', moveIn: { withdrawn: true } });
});

test('on a five-call platform a correction counts only on a manager’s word, given once', async () => {
  server.standIn.setFeatures([]);
  const job = await approvedJob();
  const { id } = (await moveIn(job)).body;
  const { body } = await correct(id, { email: 'right@example.com' });
  expect(body.moveIn).toMatchObject({ change: 'correction', message: expect.stringMatching(/by hand/) });
  expect((await crew.manager.call('GET /move-ins/:id', { id })).email).toBe('noor@example.com');

  const report = () =>
    crew.manager.send('POST /move-ins/:id/checked', { id, body: { change: 'correction', made: true } });
  expect([(await report()).status, (await report()).status]).toEqual([200, 409]);
  expect((await crew.manager.call('GET /move-ins/:id', { id })).email).toBe('right@example.com');
});

test('a far date needs a confirmation, which a later correction of something else does not', async () => {
  const job = await approvedJob();
  for (const moveInDate of ['2017-03-14', '2207-03-14'])
    expect((await moveIn(job, { moveInDate })).body.code).toBe('needs_confirmation');
  const moveInDate = crew.date(-40);
  const { id } = (await moveIn(job, { moveInDate, confirmed: true })).body;
  expect((await correct(id, { moveInDate, email: 'right@example.com' })).status).toBe(200);
});

test('an admin erases a resident from every table, and the job keeps the move-in and its date', async () => {
  const job = await approvedJob();
  const details = { firstName: 'Zebedee', email: 'zebedee@example.com' };
  await moveIn(job, { ...details, lastName: 'Refused' });
  const { id } = (await moveIn(job, details)).body;
  await correct(id, { ...details, lastName: 'Zebedeeson' });
  expect((await crew.manager.send('DELETE /move-ins/:id/resident', { id })).status).toBe(403);
  expect(await crew.admin.call('DELETE /move-ins/:id/resident', { id })).toMatchObject({
    status: 'completed',
    moveIn: { state: 'done', moveInDate: crew.date() },
  });
  expect([...(await dumpDatabase(server)), ...server.logs].join()).not.toMatch(/zebedee/i);
});
