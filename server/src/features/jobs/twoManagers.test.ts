import { changesOf, jobFields, templateFields } from '@smart-home/domain/rules/merging';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editTask } from '../../client/actions';
import { createCrew, TASKS } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { startTestServer } from '../../testing/server';

let server, crew, manager, admin;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  ({ manager, admin } = crew);
});
afterAll(() => server.stop());

const titles = ({ tasks }) => tasks.map(({ title }) => title);
const adding = (opened, task) => changesOf(opened, { ...opened, tasks: [...opened.tasks, task] });

test('simultaneous saves of a job keep both new tasks and the installer’s tick, and a repeat adds nothing', async () => {
  const job = await crew.addJob({ tasks: [TASKS.checklist] });
  const { id } = job;
  await editTask(crew.installer, job.tasks[0], { result: { checked: [true, false] } });
  const save = (member, task) => member.call('PATCH /jobs/:id', { id, body: adding(jobFields(job), task) });
  await Promise.all([save(manager, TASKS.note), save(admin, TASKS.photo)]);
  const saved = await save(manager, TASKS.note);
  expect(titles(saved).sort()).toEqual(titles({ tasks: [TASKS.checklist, TASKS.note, TASKS.photo] }));
  expect(saved.tasks[0].result).toEqual({ checked: [true, false] });
});

test('simultaneous saves of a template keep both new tasks, and PUT still replaces it', async () => {
  const template = await manager.call('POST /templates', {
    body: { name: 'Standard', tasks: [{ ...TASKS.checklist, instructions: 'Try it twice' }] },
  });
  const { id } = template;
  const save = (member, task) =>
    member.call('PATCH /templates/:id', { id, body: adding(templateFields(template), task) });
  await Promise.all([save(manager, TASKS.note), save(admin, TASKS.photo)]);
  const { tasks } = await manager.call('GET /templates/:id', { id });
  expect(tasks).toHaveLength(3);
  expect(tasks[0]).toEqual(template.tasks[0]);

  const known = { ...TASKS.checklist, id: tasks[0].id };
  const replaced = await manager.call('PUT /templates/:id', {
    id,
    body: { name: 'New', tasks: [known, known] },
  });
  expect(replaced.tasks.map(({ instructions }) => instructions)).toEqual(['Try it twice', '']);
});

test('a conflict is named and saves nothing; with no base, the last save stands', async () => {
  const job = await crew.addJob();
  const project = await crew.addProject('Elm');
  const template = await manager.call('POST /templates', { body: { name: 'Elm', tasks: [TASKS.note] } });
  for (const [route, id, field, was, subject] of [
    ['PATCH /jobs/:id', job.id, 'notes', '', 'Notes'],
    ['PATCH /templates/:id', template.id, 'name', 'Elm', 'Name'],
    ['PATCH /projects/:id', project.id, 'name', project.name, 'Name'],
    ['PATCH /properties/:id', project.propertyId, 'city', 'Springfield', 'City'],
  ]) {
    const base = { [field]: was };
    await admin.call(route, { id, body: { [field]: 'First', base } });
    const before = await dumpDatabase(server);
    expect(await manager.send(route, { id, body: { [field]: 'Second', base } })).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict', message: `Someone else changed this meanwhile: ${subject}` },
    });
    expect(await dumpDatabase(server)).toEqual(before);
    expect((await manager.call(route, { id, body: { [field]: 'Second' } }))[field]).toBe('Second');
  }
});

test('a new address raises the version of the jobs that show it', async () => {
  const job = await crew.addJob({ project: await crew.addProject('Oak') });
  await manager.call('PATCH /properties/:id', { id: job.propertyId, body: { addressLine: '9 Oak Lane' } });
  expect(await crew.installer.call('GET /jobs/:id', { id: job.id })).toMatchObject({
    addressLine: '9 Oak Lane',
    version: job.version + 1,
  });
});
