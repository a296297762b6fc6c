import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPhoto, editTask, LATEST } from '../../client/actions';
import { createCrew, TASKS, testJpeg } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const submitted = async (tasks, options = {}) =>
  crew.submit(await crew.addJob({ tasks, ...options }), options.assignee);
const decide = ({ id, reviewRound }, verdicts = [], rest = {}) =>
  crew.manager.send('POST /jobs/:id/review', { id, body: { reviewRound, verdicts, ...rest } });
const approve = ({ id }, rest = {}) => ({ taskId: id, verdict: 'approved', ...rest });
const reject = ({ id }, rest = {}) => ({ taskId: id, verdict: 'rejected', comment: 'Again', ...rest });
const needed = ({ title }) => ({
  status: 409,
  body: { code: 'verdict_needed', message: `“${title}” is flagged. Approve or reject it.` },
});

test('a request to redo that arrives during a review is never approved unseen, and outlives an approval', async () => {
  const job = await submitted([TASKS.checklist, TASKS.note]);
  const [, note] = job.tasks;
  await crew.installer.call('POST /tasks/:id/ask-redo', {
    id: note.id,
    body: { id: randomUUID(), reviewRound: 0, updatedAt: LATEST, reason: 'Wrong unit' },
  });
  expect(await decide(job)).toMatchObject(needed(note));
  expect(await decide(job, [approve(note, { flagsSeen: [] })])).toMatchObject(needed(note));
  expect((await decide(job, [approve(note)])).body).toMatchObject({
    reviews: [{ outcome: 'approved' }],
    tasks: [{ verdict: 'approved' }, { redoRequest: { reason: 'Wrong unit' } }],
  });
});

test('a photo from last June, or one that another unit has, needs its own verdict', async () => {
  const twin = await testJpeg();
  const withPhoto = async (jpeg, options) => {
    const job = await crew.addJob({ tasks: [TASKS.photo] });
    await addPhoto(crew.installer, job.tasks[0], jpeg, options);
    return crew.submit(job);
  };
  const clean = await withPhoto(twin);
  expect((await decide(clean)).status).toBe(200);
  for (const job of [
    await withPhoto(twin),
    await withPhoto(await testJpeg(), { takenAt: '2025-06-10T15:00:00Z' }),
  ]) {
    expect(await decide(job)).toMatchObject(needed(TASKS.photo));
    expect((await decide(job, [approve(job.tasks[0])])).status).toBe(200);
  }
});

test('a send-back keeps the task as it was, photos too, and rework that changed nothing is flagged', async () => {
  const job = await crew.finishTasks(await crew.addJob({ tasks: [TASKS.photo, TASKS.note] }));
  const [photo, note] = job.tasks;
  for (const [reviewRound, { id }] of job.tasks.entries()) {
    await crew.manager.call('POST /tasks/:id/send-back', { id, body: { comment: 'Again', reviewRound } });
  }
  await crew.installer.call('DELETE /photos/:id', { id: photo.photos[0].id });
  await editTask(crew.installer, note, { reviewRound: 2, status: 'done' });

  expect(await decide(await crew.submit(job))).toMatchObject(needed(note));
  expect(await crew.installer.call('GET /jobs/:id/reviews', { id: job.id })).toEqual({
    items: [],
    total: 0,
    sentBack: [
      { round: 1, evidence: [photo] },
      { round: 2, evidence: [note] },
    ],
  });
  expect((await crew.installer.send('GET /photos/:id/file', { id: photo.photos[0].id })).status).toBe(200);
});

test('only a rejected task’s own photos can be marked wrong', async () => {
  const job = await submitted([TASKS.photo, TASKS.photo]);
  const [task, other] = job.tasks;
  const photoIds = [task.photos[0].id];
  for (const bad of [reject(other, { photoIds }), approve(task, { photoIds })]) {
    expect((await decide(job, [bad])).status).toBe(422);
  }
  await decide(job, [reject(task, { photoIds })]);
  const { reviews } = await crew.installer.call('GET /jobs/:id', { id: job.id });
  expect(reviews[0].verdicts.map((verdict) => verdict.photoIds)).toEqual([photoIds, undefined]);
});

test('a rejection hands a removed installer’s unit to a member of the team, or changes nothing', async () => {
  const leaver = await crew.addMember('installer');
  const job = await submitted([TASKS.note], { assignee: leaver });
  await crew.admin.call('DELETE /members/:id', { id: leaver.id });
  const stranger = (await createCrew(server)).installer;
  const handTo = ({ id }) => decide(job, [reject(job.tasks[0])], { assigneeId: id });
  for (const member of [leaver, stranger]) expect((await handTo(member)).status).toBe(404);
  await handTo(crew.installer);
  expect(await crew.installer.call('GET /jobs/:id', { id: job.id })).toMatchObject({
    status: 'rejected',
    needsReassigning: false,
    reviewRound: 1,
  });
});
