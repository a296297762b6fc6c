import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editTask, LATEST } from '../../client/actions';
import { createCrew, TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const read = ({ id }) => crew.installer.call('GET /jobs/:id', { id });
const readProject = ({ id }) => crew.manager.call('GET /projects/:id', { id });
const approved = async (options) => crew.review(await crew.submit(await crew.addJob(options)));
const sendBack = (job, by = crew.manager, idempotencyKey = undefined) =>
  by.send('POST /tasks/:id/send-back', {
    id: job.tasks[0].id,
    body: { comment: 'Wrong lock', reviewRound: job.reviewRound },
    idempotencyKey,
  });

test('sending back a completed job reopens its project, once however often it is sent', async () => {
  const project = await crew.addProject('Elm House');
  const job = await approved({ project });
  expect((await readProject(project)).status).toBe('completed');

  const key = randomUUID();
  await sendBack(job, crew.manager, key);
  expect((await sendBack(job, crew.manager, key)).body).toMatchObject({
    status: 'rejected',
    completedAt: null,
    history: [{ kind: 'sent_back', reason: 'Wrong lock', memberName: 'Mia Manager' }],
  });
  expect((await readProject(project)).status).toBe('active');

  await crew.review(await crew.submit(job));
  expect((await readProject(project)).status).toBe('completed');
});

test('a send-back can hand the job on, but only to a member of the team', async () => {
  const { tasks, reviewRound } = await approved({});
  const taker = await crew.addMember('installer');
  const handTo = ({ id: assigneeId }) =>
    crew.manager.send('POST /tasks/:id/send-back', {
      id: tasks[0].id,
      body: { comment: 'Wrong lock', reviewRound, assigneeId },
    });
  expect((await handTo((await createCrew(server)).installer)).status).toBe(404);
  expect((await handTo(taker)).body).toMatchObject({ status: 'rejected', assigneeId: taker.id });
});

test('of two managers who send one task back at once, the second is told who was first', async () => {
  const job = await approved({});
  const replies = await Promise.all([sendBack(job), sendBack(job, crew.admin)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { history } = await read(job);
  expect(history).toHaveLength(1);
  expect(replies.find(({ status }) => status === 409).body.message).toContain(history[0].memberName);
});

test('a blocker, a hold, a waiver, a redo request and a deleted task all stay in the history', async () => {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.checklist] });
  const [note, checklist] = job.tasks;
  const notice = (reason) => ({ id: randomUUID(), updatedAt: LATEST, reason });
  await editTask(crew.installer, note, { status: 'blocked', blockReason: 'No heater' });
  await editTask(crew.installer, checklist, { status: 'blocked', blockReason: 'No power' });
  const hold = { ...notice('Nobody home'), scheduledDate: job.scheduledDate };
  await crew.installer.call('POST /jobs/:id/hold', { id: job.id, body: hold });
  expect(await read(job)).toMatchObject({ tasksBlocked: 2, hold: { reason: 'Nobody home' } });

  await crew.manager.call('POST /tasks/:id/waive', { id: note.id, body: { reason: 'None', reviewRound: 0 } });
  const redo = { ...notice('Found it'), reviewRound: 0 };
  await crew.installer.call('POST /tasks/:id/ask-redo', { id: note.id, body: redo });
  const body = { tasks: [note], confirmed: true, reason: 'Out of scope' };
  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body });

  const after = await read(job);
  expect(after).toMatchObject({ tasksBlocked: 0, hold: null });
  expect(after.tasks).toMatchObject([
    { status: 'done', waiver: 'None', redoRequest: { reason: 'Found it' } },
  ]);
  expect(after.history.map(({ kind, memberName, reason }) => `${kind}, ${memberName}: ${reason}`)).toEqual([
    'blocked, Ian Installer: No heater',
    'blocked, Ian Installer: No power',
    'held, Ian Installer: Nobody home',
    'waived, Mia Manager: None',
    'redo_asked, Ian Installer: Found it',
    'task_deleted, Mia Manager: Out of scope',
  ]);
});

test('waiving many move-ins completes the approved jobs and skips the rest', async () => {
  const tasks = [TASKS.note, TASKS.moveIn];
  const [vacant, started] = [await approved({ tasks }), await crew.addJob({ tasks })];
  const body = { jobIds: [vacant.id, started.id], reason: 'Vacant' };
  expect((await crew.manager.call('POST /jobs/waive-move-ins', { body })).items).toMatchObject([
    { id: vacant.id, status: 'completed' },
  ]);
  expect((await crew.manager.call('POST /jobs/waive-move-ins', { body })).items).toEqual([]);
  expect((await read(started)).history).toEqual([]);
});

test('the Blocked tab lists each waiting unit once, longest first, with what was tried', async () => {
  const own = await createCrew(server);
  const { installer, manager } = own;
  const notice = (reason) => ({ id: randomUUID(), updatedAt: LATEST, reason });
  const hold = ({ id, scheduledDate }) =>
    installer.call('POST /jobs/:id/hold', { id, body: { ...notice('No key'), scheduledDate } });
  const blocked = await own.addJob({ tasks: [TASKS.note, TASKS.checklist] });
  const held = await own.addJob({ project: await own.addProject('Oak Row') });
  const asked = await own.submit(await own.addJob());
  const taskId = blocked.tasks[0].id;
  const log = {
    id: randomUUID(),
    taskId,
    guideId: 'general',
    stepsTried: ['Reset it'],
    outcome: 'unresolved',
  };
  await installer.call('POST /troubleshoot-logs', { body: log });
  for (const act of [
    () => hold(held),
    () => editTask(installer, blocked.tasks[0], { status: 'blocked', blockReason: 'No power' }),
    () =>
      installer.call('POST /tasks/:id/ask-redo', {
        id: asked.tasks[0].id,
        body: { ...notice('Typo'), reviewRound: 0 },
      }),
    () => hold(blocked),
  ]) {
    server.clock.advance(1000);
    await act();
  }

  const list = (query) => manager.call('GET /qa/blocked-units', { query });
  expect(await list({})).toMatchObject({
    total: 3,
    items: [
      { job: { id: held.id, hold: { reason: 'No key' } }, projectName: 'Oak Row rollout', tasks: [] },
      {
        job: { id: blocked.id },
        tasksOpen: 2,
        tasks: [{ blockReason: 'No power', stepsTried: ['Reset it'] }],
      },
      { job: { id: asked.id }, tasks: [{ redoRequest: { reason: 'Typo' } }] },
    ],
  });
  expect(await list({ propertyId: own.project.propertyId, page: 2, size: 1 })).toMatchObject({
    total: 2,
    items: [{ job: { id: asked.id } }],
  });
});
