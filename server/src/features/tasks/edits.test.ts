import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPhoto, editTask, LATEST } from '../../client/actions';
import { createCrew, TASKS, testJpeg } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  await crew.link();
});
afterAll(() => server.stop());

const read = (job) => crew.manager.call('GET /jobs/:id', { id: job.id });
const stamp = (offsetMs = 0) => new Date(server.clock.now() + offsetMs).toISOString();
const patch = (task, edit, idempotencyKey?) =>
  crew.installer.send('PATCH /tasks/:id', {
    id: task.id,
    body: { updatedAt: LATEST, reviewRound: 0, ...edit },
    idempotencyKey,
  });
const submit = ({ id }, idempotencyKey?) =>
  crew.installer.send('POST /jobs/:id/submit', { id, body: { reviewRound: 0 }, idempotencyKey });

test('an illegal step is refused with a clear message and no change', async () => {
  const twoPhotos = { ...TASKS.photo, config: { minPhotos: 2, maxPhotos: 2 } };
  const job = await crew.addJob({
    tasks: [twoPhotos, TASKS.checklist, TASKS.pairing, TASKS.note, TASKS.moveIn],
  });
  const [photo, checklist, pairing, note, moveIn] = job.tasks;
  await addPhoto(crew.installer, photo, await testJpeg());
  const before = await read(job);
  const resident = { firstName: 'Ana', lastName: 'Lee', email: 'ana@example.com', moveInDate: crew.date() };
  const moveResidentIn = () =>
    crew.installer.send('POST /move-ins', { body: { jobId: job.id, ...resident } });
  const review = { id: job.id, body: { reviewRound: 0, verdicts: [] } };
  const refusals = [
    [await patch(photo, { status: 'done' }), 'Add at least 2 photos'],
    [await patch(checklist, { status: 'done', result: { checked: [true, false] } }), 'Tick every item'],
    [await patch(pairing, { status: 'done' }), 'Pair the device'],
    [await patch(note, { status: 'done', result: { text: ' ' } }), 'Write the note'],
    [await patch(moveIn, { status: 'done' }), 'Move the resident in'],
    [await submit(job), 'Finish 4 tasks first'],
    [await crew.manager.send('POST /jobs/:id/review', review), 'not waiting for QA'],
    [await moveResidentIn(), 'Move-in is locked'],
  ];
  for (const [reply, cause] of refusals) {
    expect([reply.status, reply.body.message]).toEqual([409, expect.stringContaining(cause)]);
  }
  expect(await read(job)).toEqual(before);

  const submitted = await crew.submit(job);
  const early = await moveResidentIn();
  expect([early.status, early.body.message]).toEqual([409, expect.stringContaining('approval')]);
  expect(await read(job)).toEqual(submitted);
});

test('the last write wins, and a stamp from the future counts as now', async () => {
  const job = await crew.addJob();
  const [task] = job.tasks;
  server.clock.advance(60_000);
  await editTask(crew.installer, task, { updatedAt: stamp(-10_000), result: { text: 'newer' } });
  expect((await patch(task, { updatedAt: stamp(-20_000), result: { text: 'older' } })).body.code).toBe(
    'stale_write',
  );
  await editTask(crew.installer, task, { updatedAt: stamp(86_400_000), result: { text: 'wrong clock' } });
  const last = await editTask(crew.installer, task, { updatedAt: stamp(), result: { text: 'right clock' } });
  expect(last.job).toMatchObject({ status: 'in_progress', tasks: [{ result: { text: 'right clock' } }] });
  expect(await read(job)).toEqual(last.job);
});

test('simultaneous edits of one job all count', async () => {
  const job = await crew.addJob({ tasks: Array(8).fill(TASKS.note) });
  await Promise.all(
    job.tasks.map((task) => editTask(crew.installer, task, { status: 'done', result: { text: 'ok' } })),
  );
  expect(await read(job)).toMatchObject({ tasksDone: 8, version: job.version + 8 });
});

test('a repeat under the same key changes nothing and gives the job as it now stands', async () => {
  const job = await crew.addJob();
  const key = randomUUID();
  const first = () => patch(job.tasks[0], { result: { text: 'first' } }, key);
  const copies = await Promise.all([first(), first(), first()]);
  expect(copies.map(({ body }) => body.job.version)).toEqual(Array(3).fill(job.version + 1));
  const submitted = await crew.submit(job);
  await server.restart();
  expect((await first()).body.job).toEqual(submitted);
  expect((await patch(job.tasks[0], { result: { text: 'other' } }, key)).body.code).toBe('key_reused');

  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: crew.manager.id } });
  expect((await first()).status).toBe(403);
});

test('a refused write does not spend its key', async () => {
  const job = await crew.addJob();
  expect((await submit(job, job.id)).status).toBe(409);
  await crew.finishTasks(job);
  expect((await submit(job, job.id)).body.status).toBe('submitted');
});

test('a troubleshooting log sent four times is kept once', async () => {
  const job = await crew.addJob();
  const log = {
    id: randomUUID(),
    taskId: job.tasks[0].id,
    guideId: 'general',
    stepsTried: ['Reset'],
    outcome: 'resolved',
  };
  await Promise.all([1, 2, 3, 4].map(() => crew.installer.call('POST /troubleshoot-logs', { body: log })));
  expect((await read(job)).tasks[0].troubleshootLogs).toMatchObject([log]);
});

test('sync sends only the jobs that the phone lacks, and keeps today’s finished ones', async () => {
  const worker = await crew.addMember('installer');
  const [held, changed, finishedToday, finishedBefore] = [
    await crew.addJob({ assignee: worker, scheduledDate: crew.date(2) }),
    await crew.addJob({ assignee: worker, scheduledDate: crew.date(-2) }),
    await crew.addJob({ assignee: worker }),
    await crew.addJob({ assignee: worker, scheduledDate: crew.date(-1) }),
  ];
  for (const job of [finishedToday, finishedBefore]) await crew.review(await crew.submit(job, worker));
  await crew.manager.call('POST /templates', { body: { name: 'For managers', tasks: [TASKS.note] } });
  const reply = await worker.call('POST /sync', {
    body: { known: { [held.id]: held.version, [changed.id]: 0 } },
  });
  expect(reply.jobIds.sort()).toEqual([held.id, changed.id, finishedToday.id].sort());
  expect(reply.jobs.map(({ id }) => id).sort()).toEqual([changed.id, finishedToday.id].sort());
  expect(reply.templates).toEqual([]);
  expect((await crew.manager.call('POST /sync', { body: {} })).templates).toHaveLength(1);
});
