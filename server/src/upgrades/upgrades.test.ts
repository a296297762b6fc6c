import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LATEST } from '../client/actions';
import { STAND_IN_JOIN_MS } from '../platform/standIn';
import { testJpeg } from '../testing/crew';
import { startTestServer, type TestServer } from '../testing/server';
import type { Recording } from './recording';
import { SOURCES, type Source, upgrade } from './upgrade';

/** Requests are written out as the release documented them, and carry the tokens that it issued. */
function upgradedServer(source: Source) {
  const opened = {} as { server: TestServer; was: Recording };
  beforeAll(async () => {
    opened.server = await startTestServer();
    opened.was = await upgrade(opened.server, source);
  });
  afterAll(() => opened.server.stop());

  const send = (
    who: keyof Recording['members'],
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ) =>
    opened.server.api.raw(method, path, body, {
      authorization: `Bearer ${opened.was.members[who].accessToken}`,
      ...headers,
    });
  async function call(...request: Parameters<typeof send>) {
    const { status, body } = await send(...request);
    expect(status, `${request[1]} ${request[2]} gave ${JSON.stringify(body)}`).toBe(200);
    return body;
  }
  const job = (name: string) => call('manager', 'GET', `/jobs/${opened.was.jobs[name]}`);
  return { opened, send, call, job };
}

const withoutSerials = (reply: object) =>
  JSON.parse(JSON.stringify(reply, (key, value) => (key === 'serial' ? undefined : value)));

describe.each(SOURCES)('what 0.1.0 stored (%s) opens whole', (source) => {
  const { opened, call } = upgradedServer(source);

  test('every record reads as it did', async () => {
    const { replies, jobs } = opened.was;
    for (const [path, reply] of Object.entries(replies)) {
      // That job's serials are checked in misreadLabels.test.ts. Masking them raises its version.
      const expected = JSON.parse(
        JSON.stringify(path.includes(jobs.misread) ? withoutSerials(reply) : reply),
        (_, value) =>
          value?.id === jobs.misread && value.version ? { ...value, version: value.version + 1 } : value,
      );
      expect(await call('manager', 'GET', path), path).toMatchObject(expected);
    }
  });

  test('every photo has the same bytes, the one replaced after a review included', async () => {
    for (const [path, digest] of Object.entries(opened.was.photos)) {
      const bytes = await call('manager', 'GET', path);
      expect(createHash('sha256').update(bytes).digest('hex'), path).toBe(digest);
    }
  });

  test('members keep their sessions and passwords, and the removed one stays out', async () => {
    const { server, was } = opened;
    const { password } = was;
    for (const { id, email, refreshToken } of Object.values(was.members)) {
      const signedIn = { status: 200, body: { member: { id, email } } };
      expect(await server.api.raw('POST', '/auth/refresh', { refreshToken })).toMatchObject(signedIn);
      expect(await server.api.raw('POST', '/auth/login', { email, password })).toMatchObject(signedIn);
    }
    expect((await server.api.raw('POST', '/auth/login', { email: was.removedEmail, password })).status).toBe(
      401,
    );
  });

  test('a request repeated under its stored key changes nothing', async () => {
    const { key, path, body, replyId } = opened.was.keyedRequest;
    expect(await call('manager', 'POST', path, body, { 'idempotency-key': key })).toMatchObject({
      id: replyId,
    });
    expect(await call('manager', 'GET', path)).toMatchObject(opened.was.replies[path]);
  });
});

describe.each(SOURCES)('work goes on from what 0.1.0 stored (%s)', (source) => {
  const { opened, send, call, job } = upgradedServer(source);
  beforeAll(() => opened.server.standIn.intercept(null));

  const finish = ({ id }, reviewRound: number, result?: object) =>
    call('installer', 'PATCH', `/tasks/${id}`, { status: 'done', result, reviewRound, updatedAt: LATEST });
  async function letPlatformAnswer(ms: number) {
    opened.server.clock.advance(ms);
    await opened.server.context.background.runAll();
  }

  test('the pending invite is accepted', async () => {
    const { inviteToken: token, password, members } = opened.was;
    const reply = await opened.server.api.raw('POST', '/auth/invite/accept', {
      token,
      password,
      displayName: 'Nia New',
    });
    expect(reply.body.member).toMatchObject({ email: 'newcomer@example.com', role: 'manager' });
    const { items } = await call('admin', 'GET', '/members');
    expect(items).toHaveLength(Object.keys(members).length + 1);
  });

  test('the pending move-in reaches the platform under its own key, and completes its job', async () => {
    await letPlatformAnswer(60_000);
    await expect
      .poll(() => job('awaitingResident'), { timeout: 25_000 })
      .toMatchObject({ status: 'completed' });
    expect([...opened.server.standIn.residents]).toMatchObject([
      [opened.was.moveIns.pending, { firstName: 'Ana', lastName: 'Lee', email: 'ana@example.com' }],
    ]);
  });

  test('a rejected job is reworked and approved in its second round', async () => {
    const { id, tasks } = await job('rejected');
    await finish(tasks[1], 1, { text: 'The hall closet' });
    await call('installer', 'POST', `/jobs/${id}/submit`, { reviewRound: 1 });
    await call('manager', 'POST', `/jobs/${id}/review`, { reviewRound: 1, verdicts: [] });
    expect(await job('rejected')).toMatchObject({
      status: 'completed',
      reviews: [{ outcome: 'rejected' }, { outcome: 'approved' }],
    });
  });

  test('a job with blocked, failed and half-done tasks is finished and submitted', async () => {
    const { id, tasks } = await job('troubled');
    const [checklist, , blocked, timedOut, photo] = tasks;
    await finish(checklist, 0, { checked: [true, true] });
    await call('installer', 'PATCH', `/tasks/${blocked.id}`, {
      status: 'todo',
      reviewRound: 0,
      updatedAt: LATEST,
    });
    for (const task of [blocked, timedOut]) {
      await call('installer', 'POST', '/pairings', {
        taskId: task.id,
        serial: `SN-${task.position}-NEW`,
        deviceCategory: 'lock',
      });
    }
    await letPlatformAnswer(STAND_IN_JOIN_MS);
    await expect.poll(() => job('troubled'), { timeout: 25_000 }).toMatchObject({ tasksDone: 4 });

    const photoId = randomUUID();
    await call('installer', 'POST', '/photos', {
      id: photoId,
      taskId: photo.id,
      takenAt: opened.was.now,
      reviewRound: 0,
    });
    for (const added of [photo.photos[1].id, photoId]) {
      await call('installer', 'PUT', `/photos/${added}/file`, await testJpeg());
    }
    await finish(photo, 0);
    const submitted = await call('installer', 'POST', `/jobs/${id}/submit`, { reviewRound: 0 });
    expect(submitted.status).toBe('submitted');
    expect(submitted.tasks[4].photos).toMatchObject(Array(3).fill({ uploadState: 'uploaded' }));
  });

  test('a paired device is still known when it is scanned in another unit', async () => {
    const [{ id: taskId }] = (await job('scheduled')).tasks;
    const scan = { taskId, serial: 'lk20407731', deviceCategory: 'lock' };
    expect(await send('installer', 'POST', '/pairings', scan)).toMatchObject({
      status: 422,
      body: { code: 'already_paired' },
    });
  });

  test('a new unit takes the stored template, and is handed out with the removed member’s job', async () => {
    const { id: abandonedId, projectId } = await job('abandoned');
    const before = await call('manager', 'GET', `/projects/${projectId}`);
    const [template] = (await call('manager', 'GET', '/templates')).items;
    const [added] = (await call('manager', 'POST', `/projects/${projectId}/jobs`, { unitLabels: ['301'] }))
      .items;
    await call('manager', 'POST', `/templates/${template.id}/apply`, { jobIds: [added.id] });
    const assigneeId = opened.was.members.installer.id;
    const scheduledDate = opened.was.now.slice(0, 10);
    await call('manager', 'POST', '/jobs/assign', {
      jobIds: [added.id, abandonedId],
      assigneeId,
      scheduledDate,
    });

    const { tasks } = await call('installer', 'GET', `/jobs/${added.id}`);
    expect(tasks.map(({ type }) => type)).toEqual(['checklist', 'photo', 'pairing', 'note', 'move_in']);
    expect(await job('abandoned')).toMatchObject({ assigneeId, needsReassigning: false, tasksDone: 1 });
    expect(await call('manager', 'GET', `/projects/${projectId}`)).toMatchObject({
      jobsTotal: before.jobsTotal + 1,
    });
  });
});
