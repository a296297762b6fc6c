import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew, TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('a job goes from Today through rework to approval, and survives a restart', async () => {
  const crew = await createCrew(server);
  const { installer, manager } = crew;
  const job = await crew.addJob({ tasks: [TASKS.checklist, TASKS.photo, TASKS.note] });
  expect(await installer.call('GET /jobs', { query: { view: 'today' } })).toMatchObject({
    total: 1,
    items: [{ id: job.id, propertyName: 'Maple Court', status: 'scheduled', tasksDone: 0, tasksTotal: 3 }],
  });
  expect((await installer.call('POST /sync', { body: {} })).jobs).toEqual([job]);

  const submitted = await crew.submit(job);
  expect(submitted).toMatchObject({ status: 'submitted', tasksDone: 3 });
  expect(await manager.call('GET /jobs/:id', { id: job.id })).toEqual(submitted);
  expect((await manager.call('GET /qa/queue')).items.map(({ id }) => id)).toEqual([job.id]);

  const rejected = await crew.review(job, { [job.tasks[1].id]: 'Photo is unclear' });
  expect(rejected).toMatchObject({ status: 'rejected', reviewRound: 1, tasksDone: 2 });
  await server.restart();
  expect(await installer.call('GET /jobs/:id', { id: job.id })).toEqual(rejected);

  await crew.submit(job);
  expect(await crew.review(job)).toMatchObject({ status: 'completed', reviewRound: 2 });
  expect((await installer.call('GET /jobs', { query: { view: 'past' } })).total).toBe(1);
  expect((await manager.call('GET /projects')).items).toMatchObject([
    { status: 'completed', percentComplete: 100 },
  ]);
  expect((await server.api.raw('GET', '/openapi.json')).body.paths).toHaveProperty('/api/jobs');
});
