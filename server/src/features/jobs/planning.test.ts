import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { createCrew, TASKS } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { startTestServer } from '../../testing/server';

let server, crew, manager;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  ({ manager } = crew);
});
afterAll(() => server.stop());

const read = (job) => manager.get(`/jobs/${job.id}`);
const titles = async (job) => (await read(job)).tasks.map(({ title }) => title);
const template = (tasks) => manager.post('/templates', { name: 'Standard', tasks });
const units = (count) => Array.from({ length: count }, (_, index) => `U${index}`);

function doubleTap(path, body) {
  const key = { 'idempotency-key': randomUUID() };
  return Promise.all([manager.post(path, body, key), manager.post(path, body, key)]);
}

test('500 units are added, given a template and assigned, each once on a double tap', async () => {
  const project = await crew.addProject('Tower');
  const [added, again] = await doubleTap(`/projects/${project.id}/jobs`, { unitLabels: units(500) });
  expect(again).toEqual(added);
  const jobIds = added.items.map(({ id }) => id);
  const { id } = await template(Object.values(TASKS));
  expect(await doubleTap(`/templates/${id}/apply`, { jobIds })).toEqual(
    Array(2).fill({ applied: 500, skipped: 0 }),
  );
  await doubleTap('/jobs/assign', { jobIds, assigneeId: crew.installer.id, scheduledDate: crew.date(4) });
  const { items, total } = await manager.get(`/jobs?projectId=${project.id}&size=500`);
  expect(total).toBe(500);
  expect(new Set(items.map((job) => `${job.status} ${job.tasksTotal} v${job.version}`))).toEqual(
    new Set(['scheduled 5 v3']),
  );
});

test('a bulk action with one bad member does nothing, and names it', async () => {
  const [open, full] = [
    await crew.addJob({ unitLabel: '7a' }),
    await crew.addJob({ unitLabel: '8', tasks: Array(100).fill(TASKS.note) }),
  ];
  const completed = await crew.review(await crew.submit(await crew.addJob({ unitLabel: '9' })));
  const { id } = await template([TASKS.note]);
  const add = `/projects/${crew.project.id}/jobs`;
  const before = await dumpDatabase(server);
  for (const [path, body, cause] of [
    [add, { unitLabels: ['6', ' 7A '] }, 'Already in this project: 7a'],
    [add, { unitLabels: ['b1', 'B1'] }, 'Listed more than once: B1'],
    [add, { unitLabels: units(501) }, 'at most 500'],
    [`/templates/${id}/apply`, { jobIds: [open.id, full.id] }, 'Unit 8 would have more than 100 tasks'],
    [
      '/jobs/assign',
      { jobIds: [open.id, completed.id], assigneeId: manager.id, scheduledDate: crew.date() },
      'Unit 9 is completed',
    ],
  ]) {
    expect((await manager.send('POST', path, body)).body.message).toContain(cause);
  }
  expect(await dumpDatabase(server)).toEqual(before);
});

test('two managers adding the same unit at once make one job', async () => {
  const add = (member) => member.send('POST', `/projects/${crew.project.id}/jobs`, { unitLabels: ['Race'] });
  expect((await Promise.all([add(manager), add(crew.admin)])).map(({ status }) => status).sort()).toEqual([
    200, 422,
  ]);
});

test('a template appends copies in order, and skips jobs that have started', async () => {
  const [fresh, started] = [await crew.addJob(), await crew.addJob()];
  await crew.installer.post(`/jobs/${started.id}/start`, { reviewRound: 0 });
  const { id } = await template([TASKS.photo, TASKS.checklist]);
  const jobIds = [fresh.id, started.id, fresh.id];
  expect(await manager.post(`/templates/${id}/apply`, { jobIds })).toEqual({ applied: 1, skipped: 1 });
  await manager.put(`/templates/${id}`, { name: 'Changed', tasks: [TASKS.pairing] });
  await manager.delete(`/templates/${id}`);
  expect(await titles(fresh)).toEqual([TASKS.note.title, TASKS.photo.title, TASKS.checklist.title]);
  expect(await titles(started)).toEqual([TASKS.note.title]);
});

test('renaming, reordering and reassigning keep the work', async () => {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.checklist] });
  const { job: worked } = await editTask(crew.installer, job.tasks[0], {
    status: 'done',
    result: { text: 'Kept' },
  });
  const [note, checklist] = worked.tasks;
  const saved = await manager.patch(`/jobs/${job.id}`, {
    tasks: [checklist, { ...note, title: 'Renamed' }],
    assigneeId: manager.id,
  });
  expect(saved).toMatchObject({ status: 'in_progress', assigneeName: 'Mia Manager', tasksDone: 1 });
  expect(saved.tasks).toEqual([
    { ...checklist, position: 0 },
    { ...note, position: 1, title: 'Renamed' },
  ]);
});

test('replacing a task that has work on it needs a confirmation', async () => {
  const job = await crew.addJob({ tasks: [TASKS.checklist] });
  const [task] = job.tasks;
  await editTask(crew.installer, task, { result: { checked: [true, false] } });
  const tasks = [{ ...task, config: { items: ['Something else'] } }];
  expect(await manager.send('PATCH', `/jobs/${job.id}`, { tasks })).toMatchObject({
    status: 409,
    body: { code: 'needs_confirmation', message: expect.stringContaining(task.title) },
  });
  const [replacement] = (await manager.patch(`/jobs/${job.id}`, { tasks, confirmed: true })).tasks;
  expect(replacement.id).not.toBe(task.id);
  expect(replacement.result).toBeNull();
});

test('a submitted job keeps its tasks and cannot be deleted, but its notes can change', async () => {
  const job = await crew.submit(await crew.addJob());
  expect((await manager.send('PATCH', `/jobs/${job.id}`, { tasks: [], confirmed: true })).status).toBe(409);
  expect((await manager.send('DELETE', `/jobs/${job.id}`)).status).toBe(409);
  expect((await manager.patch(`/jobs/${job.id}`, { tasks: job.tasks, notes: 'Gate code 12' })).notes).toBe(
    'Gate code 12',
  );
});
