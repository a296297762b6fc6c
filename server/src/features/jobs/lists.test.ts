import { matchesSearch, readSearch } from '@smart-home/domain/rules/search';
import { compareText, compareUnits } from '@smart-home/domain/rules/unitLabels';
import { JOB_VIEWS, jobsInView } from '@smart-home/domain/rules/views';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew, TASKS } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server;
// 17:30 on 22 July in Los Angeles, and already the 23rd in UTC and Tokyo.
beforeAll(async () => void (server = await startTestServer({ now: '2027-07-23T00:30:00Z' })));
afterAll(() => server.stop());

/** Walks every page, and checks each one's total. */
async function pages(member, query, size) {
  const replies = [];
  do replies.push(await member.call('GET /jobs', { query: { ...query, size, page: replies.length + 1 } }));
  while (replies.at(-1).items.length > 0);
  const items = replies.flatMap((reply) => reply.items);
  expect(
    replies.map(({ total }) => total),
    JSON.stringify(query),
  ).toEqual(replies.map(() => items.length));
  return items;
}

test('today is the organization’s, for jobs and deadlines, and saving a date does not move it', async () => {
  const crew = await createCrew(server, { timeZone: 'America/Los_Angeles' });
  const { manager, installer } = crew;
  const job = await crew.addJob({ scheduledDate: '2027-07-22' });
  const saved = await manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { scheduledDate: job.scheduledDate },
  });
  expect(saved.scheduledDate).toBe('2027-07-22');
  expect((await installer.call('GET /jobs', { query: { view: 'today' } })).total).toBe(1);
  const create = (deadline) =>
    manager.send('POST /projects', { body: { name: 'Due', propertyId: job.propertyId, deadline } });
  expect((await create('2027-07-21')).body.fields).toEqual({
    deadline: 'The deadline cannot be in the past',
  });
  const { body: project } = await create('2027-07-22');
  expect(project).toMatchObject({ overdue: false, percentComplete: 0 });

  server.clock.set('2027-07-23T07:00:00Z');
  expect((await installer.call('GET /jobs', { query: { view: 'today' } })).total).toBe(0);
  expect((await manager.call('GET /projects/:id', { id: project.id })).overdue).toBe(true);
});

test('units sort as people count, across pages', async () => {
  const crew = await createCrew(server);
  const unitLabels = ['10', '2', '23B', '1', '23A', 'B-10', 'B-2'];
  const { items } = await crew.manager.call('POST /projects/:id/jobs', {
    id: crew.project.id,
    body: { unitLabels },
  });
  const jobIds = items.map(({ id }) => id);
  await crew.manager.call('POST /jobs/assign', {
    body: { jobIds, assigneeId: crew.installer.id, scheduledDate: crew.date(-1) },
  });
  for (const query of [{}, { view: 'past' }]) {
    const listed = await pages(crew.installer, query, 3);
    expect(listed.map(({ unitLabel }) => unitLabel)).toEqual(['1', '2', '10', '23A', '23B', 'B-2', 'B-10']);
  }
});

test('every view, filter and total agrees with the domain’s rule', async () => {
  const crew = await createCrew(server);
  const { manager, installer } = crew;
  const projects = [crew.project, await crew.addProject('Second')];
  const plan = fc.record({
    project: fc.constantFrom(...projects),
    worker: fc.constantFrom(installer, installer, manager),
    days: fc.constantFrom(-2, -1, 0, 1, 2, null),
  });
  const stages = {
    unassigned: (job) => manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: null } }),
    deleted: (job) => manager.call('DELETE /jobs/:id', { id: job.id }),
    scheduled: () => {},
    started: (job) => manager.call('POST /jobs/:id/start', { id: job.id, body: { reviewRound: 0 } }),
    submitted: (job) => crew.submit(job, manager),
    rejected: async (job) => crew.review(await crew.submit(job, manager), { [job.tasks[0].id]: 'Redo' }),
    approved: async (job) => crew.review(await crew.submit(job, manager)),
    completed: (job) => crew.submit(job, manager),
  };
  const jobs = [];
  for (const [seed, [stage, reach]] of Object.entries(stages).entries()) {
    for (const { project, worker, days } of fc.sample(plan, { numRuns: 8, seed, unbiased: true })) {
      const tasks = stage === 'approved' ? [TASKS.note, TASKS.moveIn] : [TASKS.note];
      const job = await crew.addJob({ project, tasks, assignee: worker, scheduledDate: crew.date(5) });
      await reach(job);
      if (stage === 'deleted') continue;
      await manager.call('PATCH /jobs/:id', {
        id: job.id,
        body: { scheduledDate: days === null ? null : crew.date(days) },
      });
      if (stage === 'completed') await crew.review(job);
      jobs.push(await manager.call('GET /jobs/:id', { id: job.id }));
    }
  }

  const filters = [
    {},
    { status: 'completed' },
    { status: 'rejected' },
    { projectId: projects[0].id },
    { propertyId: projects[1].propertyId },
    { scheduledDate: crew.date(1) },
    ...['03', '1_1', 'mia', 'ian tomorrow', 'Jul 21'].map((search) => ({ search })),
  ];
  const byUnit = (a, b) => compareUnits(a.unitLabel, b.unitLabel) || compareText(a.id, b.id);
  for (const member of [installer, manager]) {
    for (const view of [undefined, ...JOB_VIEWS]) {
      for (const filter of filters) {
        const own = member === installer || view === 'today' || view === 'attention';
        const { search = '', ...fields } = filter;
        const wanted = Object.entries({ ...fields, ...(own && { assigneeId: member.id }) });
        const matching = jobs
          .filter((job) => wanted.every(([key, value]) => job[key] === value))
          .filter((job) => matchesSearch(job, readSearch(search, crew.date())));
        const expected = view ? jobsInView(matching, view, crew.date()) : matching.sort(byUnit);
        const listed = await pages(member, { ...filter, ...(view && { view }) }, 7);
        expect(
          listed.map(({ id }) => id),
          `${view} ${JSON.stringify(filter)}`,
        ).toEqual(expected.map(({ id }) => id));
      }
    }
  }
});
