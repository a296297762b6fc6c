import { randomUUID } from 'node:crypto';
import { wholeJobOf } from '@smart-home/domain/edits/task';
import { groupDigests, groupOf, revisionOf } from '@smart-home/domain/rules/digest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editTask, LATEST } from '../../client/actions';
import { createCrew, LONGEST_TASKS, TASKS } from '../../testing/crew';
import { listen } from '../../testing/events';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function addUnits({ manager, project }, count, prefix = '') {
  const unitLabels = Array.from({ length: count }, (_, index) => prefix + index);
  return (await manager.call('POST /projects/:id/jobs', { id: project.id, body: { unitLabels } })).items;
}

test('a client that sends only the versions it holds gets every job that it lacks in one reply', async () => {
  const crew = await createCrew(server);
  const jobIds = (await addUnits(crew, 60)).map(({ id }) => id);
  const plan = { assigneeId: crew.installer.id, scheduledDate: crew.date(9) };
  await crew.manager.call('POST /jobs/assign', { body: { jobIds, ...plan } });
  const today = await crew.addJob();

  const first = await crew.installer.call('POST /sync', { body: {} });
  expect([first.jobIds.length, first.jobs.length]).toEqual([61, 61]);
  expect(first.jobs).toContainEqual(today);
  const known = Object.fromEntries(first.jobs.slice(0, 50).map(({ id, version }) => [id, version]));
  const second = await crew.installer.call('POST /sync', { body: { known } });
  expect([second.jobs.length, second.guides]).toEqual([11, first.guides]);
  const paged = await crew.installer.call('POST /sync', { body: { digest: 0 } });
  expect([paged.jobIds, paged.jobs]).toEqual([first.jobIds, []]);
});

test('very long jobs end a page early, and templates cannot outgrow a sync', async () => {
  const crew = await createCrew(server);
  const jobIds = [];
  while (jobIds.length < 7) jobIds.push((await crew.addJob({ tasks: LONGEST_TASKS })).id);
  const first = await crew.installer.call('POST /sync', { body: {} });
  expect([first.jobs.length, first.more]).toEqual([6, true]);
  const known = Object.fromEntries(first.jobs.map(({ id, version }) => [id, version]));
  const second = await crew.installer.call('POST /sync', { body: { known } });
  expect([second.jobs.length, second.more]).toEqual([1, undefined]);
  const page = await crew.installer.call('POST /sync/jobs', { body: { jobIds } });
  expect([page.jobs.length, page.rest]).toEqual([1, jobIds.filter((id) => id !== page.jobs[0].id)]);

  const add = () => crew.manager.send('POST /templates', { body: { name: 'Long', tasks: LONGEST_TASKS } });
  for (let made = 0; made < 4; made += 1) await add();
  expect(await add()).toMatchObject({ status: 422, body: { message: expect.stringContaining('no room') } });
  expect((await crew.manager.call('POST /sync', { body: {} })).templates).toHaveLength(4);
});

test('a page holds only the caller’s own jobs, and only their own edits are vouched for', async () => {
  const [crew, strangers] = [await createCrew(server), await createCrew(server)];
  const jobs = [await crew.addJob(), await crew.addJob({ assignee: crew.manager }), await strangers.addJob()];
  const body = { jobIds: jobs.map(({ id }) => id) };
  expect((await crew.installer.call('POST /sync/jobs', { body })).jobs).toEqual([jobs[0]]);

  const idempotencyKey = randomUUID();
  await crew.installer.call('POST /jobs/:id/start', {
    id: jobs[0].id,
    body: { reviewRound: 0 },
    idempotencyKey,
  });
  const forgottenFor = async (member) =>
    (await member.call('POST /sync', { body: { acknowledged: [idempotencyKey] } })).forgotten;
  expect([await forgottenFor(crew.installer), await forgottenFor(crew.manager)]).toEqual([
    [],
    [idempotencyKey],
  ]);
});

test('a project’s list is brought up to date by the groups that changed, or read again if many did', async () => {
  const crew = await createCrew(server);
  const held = await addUnits(crew, 300);
  const changes = () =>
    crew.manager.call('POST /projects/:id/jobs/changes', {
      id: crew.project.id,
      body: { digests: groupDigests(held) },
    });
  expect(await changes()).toEqual({ groups: [], items: [] });

  await crew.manager.call('PATCH /jobs/:id', { id: held[0].id, body: { notes: 'Gate code 12' } });
  await crew.manager.call('DELETE /jobs/:id', { id: held[1].id });
  const { groups, items } = await changes();
  expect(new Set(groups)).toEqual(new Set(held.slice(0, 2).map(groupOf)));
  const inGroups = held.filter((job) => job !== held[1] && groups.includes(groupOf(job)));
  expect(items.map(({ id }) => id).sort()).toEqual(inGroups.map(({ id }) => id).sort());
  expect(items).toContainEqual(expect.objectContaining({ notes: 'Gate code 12' }));

  await addUnits(crew, 500, 'B-');
  expect((await changes()).items).toBeNull();
});

test('the event of a tick says that no list has changed', async () => {
  const crew = await createCrew(server);
  const { tasks } = await crew.addJob({ tasks: [TASKS.checklist] });
  const listener = await listen(server.url, crew.manager.session.accessToken);
  await editTask(crew.installer, tasks[0], { result: { checked: [true, false] } });
  await editTask(crew.installer, tasks[0], { result: { checked: [true, true] } });
  await editTask(crew.installer, tasks[0], { status: 'done' });
  await expect.poll(() => listener.events.map(({ draft }) => draft)).toEqual([undefined, true, undefined]);
  listener.close();
});

test('a task edit’s reply leaves out the other tasks only for a caller who holds them', async () => {
  const crew = await createCrew(server);
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.note] });
  const edit = (text) =>
    crew.installer.call('PATCH /tasks/:id', {
      id: job.tasks[0].id,
      body: { result: { text }, updatedAt: LATEST, reviewRound: 0 },
      headers: { 'x-held-revision': revisionOf(job) },
    });
  const short = await edit('First');
  expect(short.job.tasks).toEqual([]);
  expect(wholeJobOf(short, job)).toEqual(await crew.installer.call('GET /jobs/:id', { id: job.id }));
  expect((await edit('Second')).job.tasks).toHaveLength(2);
});

test('replies are compressed', async () => {
  const { installer } = await createCrew(server);
  const { headers } = await installer.send('POST /sync', {
    body: {},
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers.get('content-encoding')).toBe('gzip');
});
