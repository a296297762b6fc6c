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

const read = (job) => manager.call('GET /jobs/:id', { id: job.id });
const titles = async (job) => (await read(job)).tasks.map(({ title }) => title);
const template = (tasks) => manager.call('POST /templates', { body: { name: 'Standard', tasks } });
const units = (count) => Array.from({ length: count }, (_, index) => `U${index}`);

function doubleTap(name, body, id?) {
  const input = { id, body, idempotencyKey: randomUUID() };
  return Promise.all([manager.call(name, input), manager.call(name, input)]);
}

test('500 units are added, given a template and assigned, each once on a double tap', async () => {
  const project = await crew.addProject('Tower');
  const [added, again] = await doubleTap('POST /projects/:id/jobs', { unitLabels: units(500) }, project.id);
  expect(again).toEqual(added);
  const jobIds = added.items.map(({ id }) => id);
  const { id } = await template(Object.values(TASKS));
  expect(await doubleTap('POST /templates/:id/apply', { jobIds }, id)).toEqual(
    Array(2).fill({ applied: 500, skipped: 0 }),
  );
  await doubleTap('POST /jobs/assign', {
    jobIds,
    assigneeId: crew.installer.id,
    scheduledDate: crew.date(4),
  });
  const { items, total } = await manager.call('GET /jobs', { query: { projectId: project.id, size: 500 } });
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
  const add = (unitLabels) =>
    manager.send('POST /projects/:id/jobs', { id: crew.project.id, body: { unitLabels } });
  const apply = (jobIds) => manager.send('POST /templates/:id/apply', { id, body: { jobIds } });
  const assign = (jobIds) =>
    manager.send('POST /jobs/assign', {
      body: { jobIds, assigneeId: manager.id, scheduledDate: crew.date() },
    });
  const before = await dumpDatabase(server);
  for (const [reply, cause] of [
    [await add(['6', ' 7A ']), 'Already in this project: 7a'],
    [await add(['b1', 'B1']), 'Listed more than once: B1'],
    [await add(units(501)), 'at most 500'],
    [await apply([open.id, full.id]), 'Unit 8 would have more than 100 tasks'],
    [await assign([open.id, completed.id]), 'Unit 9 is completed'],
  ]) {
    expect(reply.body.message).toContain(cause);
  }
  expect(await dumpDatabase(server)).toEqual(before);
});

test('two managers adding the same unit at once make one job', async () => {
  const add = (member) =>
    member.send('POST /projects/:id/jobs', { id: crew.project.id, body: { unitLabels: ['Race'] } });
  expect((await Promise.all([add(manager), add(crew.admin)])).map(({ status }) => status).sort()).toEqual([
    200, 422,
  ]);
});

test('a template appends copies in order, and skips jobs that have started', async () => {
  const [fresh, started] = [await crew.addJob(), await crew.addJob()];
  await crew.installer.call('POST /jobs/:id/start', { id: started.id, body: { reviewRound: 0 } });
  const { id } = await template([TASKS.photo, TASKS.checklist]);
  const jobIds = [fresh.id, started.id, fresh.id];
  expect(await manager.call('POST /templates/:id/apply', { id, body: { jobIds } })).toEqual({
    applied: 1,
    skipped: 1,
  });
  await manager.call('PUT /templates/:id', { id, body: { name: 'Changed', tasks: [TASKS.pairing] } });
  await manager.call('DELETE /templates/:id', { id });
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
  const saved = await manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { tasks: [checklist, { ...note, title: 'Renamed' }], assigneeId: manager.id },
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
  const tasks = [{ ...task, type: 'note', config: {} }];
  expect(await manager.send('PATCH /jobs/:id', { id: job.id, body: { tasks } })).toMatchObject({
    status: 409,
    body: { code: 'needs_confirmation', message: expect.stringContaining(task.title) },
  });
  const [replacement] = (
    await manager.call('PATCH /jobs/:id', { id: job.id, body: { tasks, confirmed: true } })
  ).tasks;
  expect(replacement.id).not.toBe(task.id);
  expect(replacement.result).toBeNull();
});

test('a submitted job keeps its tasks and is not deleted unasked, but its notes can change', async () => {
  const job = await crew.submit(await crew.addJob());
  expect(
    (await manager.send('PATCH /jobs/:id', { id: job.id, body: { tasks: [], confirmed: true } })).status,
  ).toBe(409);
  expect((await manager.send('DELETE /jobs/:id', { id: job.id })).status).toBe(409);
  expect(
    (await manager.call('PATCH /jobs/:id', { id: job.id, body: { tasks: job.tasks, notes: 'Gate code 12' } }))
      .notes,
  ).toBe('Gate code 12');
});
