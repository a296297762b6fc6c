import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { needsInstaller } from '@smart-home/domain/rules/assigning';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew, TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';
import { photoFolder } from '../photos/files';

let server, crew, manager;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  ({ manager } = crew);
});
afterAll(() => server.stop());

const read = ({ id }) => manager.call('GET /jobs/:id', { id });
const readProject = ({ id }) => manager.call('GET /projects/:id', { id });

test('a selection is unassigned, cleared and deleted, once each, and its started job is left alone', async () => {
  const project = await crew.addProject('Tower');
  const fresh = await crew.addJob({ project });
  const started = await crew.finishTasks(await crew.addJob({ project }));
  async function twice(route) {
    const input = { body: { jobIds: [fresh.id, started.id] }, idempotencyKey: randomUUID() };
    const replies = [await manager.call(route, input), await manager.call(route, input)];
    expect(replies).toEqual(Array(2).fill({ applied: 1, skipped: 1 }));
  }
  await twice('POST /jobs/unassign');
  expect(await read(fresh)).toMatchObject({
    status: 'unassigned',
    assigneeId: null,
    scheduledDate: crew.date(),
  });
  await twice('POST /jobs/clear-tasks');
  expect(await read(fresh)).toMatchObject({ tasks: [], tasksTotal: 0 });
  await twice('POST /jobs/delete');
  expect((await readProject(project)).jobsTotal).toBe(1);
  expect(await read(started)).toEqual(started);
});

test('a change of date keeps each installer, and a started job with no date stays in its installer’s sight', async () => {
  const own = await crew.addJob({ assignee: manager });
  const started = await crew.finishTasks(await crew.addJob());
  const completed = await crew.review(await crew.submit(await crew.addJob()));
  const move = (scheduledDate) =>
    manager.call('POST /jobs/reschedule', {
      body: { jobIds: [own.id, started.id, completed.id], scheduledDate },
    });
  expect(await move(crew.date(3))).toEqual({ applied: 2, skipped: 1 });
  expect(await read(own)).toMatchObject({ assigneeId: manager.id, scheduledDate: crew.date(3) });
  await move(null);
  expect(await read(own)).toMatchObject({ assigneeId: manager.id, status: 'unassigned' });
  const { items } = await crew.installer.call('GET /jobs', { query: { view: 'attention' } });
  expect(items).toMatchObject([{ id: started.id, status: 'in_progress', scheduledDate: null }]);
});

test('a project counts what is installed and what needs an installer', async () => {
  const project = await crew.addProject('Counted');
  const leaver = await crew.addMember('installer');
  await crew.review(await crew.submit(await crew.addJob({ project, assignee: leaver }), leaver));
  await crew.finishTasks(await crew.addJob({ project, assignee: leaver }), leaver);
  await crew.review(await crew.submit(await crew.addJob({ project, tasks: [TASKS.note, TASKS.moveIn] })));
  await crew.addJob({ project, assignee: null });
  const { id } = await crew.finishTasks(await crew.addJob({ project }));
  await manager.call('PATCH /jobs/:id', { id, body: { assigneeId: null } });
  await crew.admin.call('DELETE /members/:id', { id: leaver.id });

  expect(await readProject(project)).toMatchObject({
    jobsCompleted: 1,
    jobsInstalled: 2,
    jobsNeedingInstaller: 3,
  });
  const { items } = await manager.call('GET /jobs', { query: { projectId: project.id } });
  expect(items.filter(needsInstaller)).toHaveLength(3);
});

test('an archived project is listed last and takes no units, and only an empty one is deleted', async () => {
  const [project, done] = [await crew.addProject('Old'), await crew.addProject('Done')];
  const { id } = project;
  const job = await crew.addJob({ project });
  await crew.review(await crew.submit(await crew.addJob({ project: done })));
  await manager.call('PATCH /projects/:id', { id, body: { archived: true, deadline: crew.date(-1) } });
  await manager.call('PATCH /projects/:id', { id, body: { name: 'Renamed' } });
  expect((await manager.call('GET /projects')).items.slice(-2)).toMatchObject([
    { status: 'completed' },
    { id, status: 'archived', overdue: false },
  ]);
  expect((await manager.send('POST /projects/:id/jobs', { id, body: { unitLabels: ['1'] } })).status).toBe(
    409,
  );
  await crew.review(await crew.submit(job));
  expect((await manager.call('PATCH /projects/:id', { id, body: { archived: false } })).status).toBe(
    'completed',
  );

  expect((await manager.send('DELETE /projects/:id', { id })).status).toBe(409);
  await manager.call('DELETE /jobs/:id', { id: job.id, query: { confirmed: true } });
  await manager.call('DELETE /projects/:id', { id });
  expect((await manager.send('GET /projects/:id', { id })).status).toBe(404);
});

test('a job with a paired device is never deleted', async () => {
  await crew.link();
  const { id } = await crew.finishTasks(await crew.addJob({ tasks: [TASKS.pairing] }));
  expect(await manager.send('DELETE /jobs/:id', { id, query: { confirmed: true } })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('has a paired device') },
  });
});

test('a started job is deleted after a warning that names its work, and its photos follow a day later', async () => {
  const { id } = await crew.finishTasks(
    await crew.addJob({ unitLabel: '7', tasks: [TASKS.photo, TASKS.moveIn] }),
  );
  expect(await manager.send('DELETE /jobs/:id', { id })).toMatchObject({
    status: 409,
    body: {
      code: 'needs_confirmation',
      message: 'Unit 7 has started. Deleting it discards the work on “Photograph the lock”; 1 photo',
    },
  });
  await manager.call('DELETE /jobs/:id', { id, query: { confirmed: true } });
  async function filesAfter(hours) {
    server.clock.advance(hours * 3_600_000);
    await server.context.background.runAll();
    return readdir(photoFolder(server.settings.dataDir, crew.project.orgId));
  }
  expect(await filesAfter(1)).toHaveLength(2);
  expect(await filesAfter(24)).toEqual([]);
});
