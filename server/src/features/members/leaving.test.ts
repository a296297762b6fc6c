import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { inviteMember } from '../../client/actions';
import { write } from '../../db/write';
import { photoFolder } from '../photos/files';
import { createCrew, PASSWORD, TASKS } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { listen } from '../../testing/events';
import { readOutbox } from '../../testing/outbox';
import { startTestServer } from '../../testing/server';
import { endMembership } from './leaving';

let server, crew;
beforeEach(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterEach(() => server.stop());

const outcomeFor = async (member) => (await member.call('GET /me/deletion-outcome')).outcome;
const refusalFor = async ({ session: { refreshToken } }) =>
  (await server.api.send('POST /auth/refresh', { body: { refreshToken } })).body;
const rowsWith = async (...words) =>
  (await dumpDatabase(server)).filter((row) => words.some((word) => row.includes(word)));

async function completeJob(worker) {
  await crew.link();
  const job = await crew.addJob({
    assignee: worker,
    tasks: [TASKS.note, TASKS.photo, TASKS.pairing, TASKS.moveIn],
  });
  await crew.submit(job, worker);
  await worker.call('POST /jobs/:id/review', { id: job.id, body: { reviewRound: 0, verdicts: [] } });
  const resident = {
    firstName: 'Rosa',
    lastName: 'Resident',
    email: 'rosa@example.com',
    moveInDate: crew.date(1),
  };
  await worker.call('POST /move-ins', { body: { jobId: job.id, ...resident }, idempotencyKey: 'move-in' });
  return job;
}

test('a removed member’s token, refresh token, password and socket stop at once', async () => {
  const { installer, admin } = crew;
  const { socket } = await listen(server.url, installer.session.accessToken);
  await admin.call('DELETE /members/:id', { id: installer.id });

  expect((await installer.send('GET /jobs')).status).toBe(401);
  const login = await server.api.send('POST /auth/login', {
    body: { email: installer.email, password: PASSWORD },
  });
  expect(login.status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(listen(server.url, installer.session.accessToken)).rejects.toThrow('not_signed_in');
  expect(await rowsWith('Ian Installer', installer.email)).toEqual([]);

  await admin.call('DELETE /members/:id', { id: installer.id });
  const back = await inviteMember(admin, { email: installer.email, role: 'installer', displayName: 'Ian' });
  expect(back.id).not.toBe(installer.id);
  expect(await refusalFor(installer)).toEqual({
    code: 'member_removed',
    message: expect.stringContaining('An admin removed you from Test Installs'),
  });
});

test('removal unassigns future jobs, flags other unfinished ones and keeps the history', async () => {
  const jobs = [];
  for (const days of [1, 5, 0, -2, 3, -1]) jobs.push(await crew.addJob({ scheduledDate: crew.date(days) }));
  await crew.installer.call('POST /jobs/:id/start', { id: jobs[4].id, body: { reviewRound: 0 } });
  await crew.review(await crew.submit(jobs[5]));
  const listener = await listen(server.url, crew.manager.session.accessToken);

  await crew.admin.call('DELETE /members/:id', { id: crew.installer.id });

  const { items, total } = await crew.manager.call('GET /jobs');
  expect(items.map((job) => [job.status, job.scheduledDate, job.assigneeName, job.needsReassigning])).toEqual(
    [
      ['unassigned', crew.date(1), null, false],
      ['unassigned', crew.date(5), null, false],
      ['scheduled', crew.date(0), 'Former member', true],
      ['scheduled', crew.date(-2), 'Former member', true],
      ['in_progress', crew.date(3), 'Former member', true],
      ['completed', crew.date(-1), 'Former member', false],
    ],
  );
  expect([
    total,
    (await crew.manager.call('GET /jobs', { query: { status: 'unassigned', size: 1 } })).total,
  ]).toEqual([6, 2]);
  await expect
    .poll(() => listener.events.map(({ jobId }) => jobId))
    .toEqual(expect.arrayContaining(jobs.slice(0, 5).map(({ id }) => id)));
  listener.close();
});

test('the last admin stays, even when two remove each other at once', async () => {
  expect((await crew.admin.send('DELETE /members/:id', { id: crew.admin.id })).body.code).toBe('last_admin');
  const second = await crew.addMember('admin');
  await Promise.all([
    crew.admin.send('DELETE /members/:id', { id: second.id }),
    second.send('DELETE /members/:id', { id: crew.admin.id }),
  ]);
  const { items } = await crew.manager.call('GET /members');
  expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test('a removed admin’s open invites end with them', async () => {
  const second = await crew.addMember('admin');
  const { token } = await second.call('POST /invites', {
    body: { email: 'spare@example.com', role: 'admin' },
  });
  await crew.admin.call('DELETE /members/:id', { id: second.id });
  expect((await server.api.send('POST /auth/invite/preview', { body: { token } })).body.code).toBe(
    'link_spent',
  );
});

test('after a deletion the name and email are in no table and no saved mail, and the work stays', async () => {
  const leaver = await crew.addMember('admin', 'Zelda Quarrington');
  const job = await completeJob(leaver);
  await leaver.call('POST /templates', { body: { name: 'Standard', tasks: [TASKS.note] } });
  await (
    await createCrew(server)
  ).admin.call('POST /invites', { body: { email: leaver.email, role: 'installer' } });
  await server.api.call('POST /auth/magic-link', { body: { email: leaver.email } });
  await server.api.send('POST /auth/login', { body: { email: leaver.email, password: 'a wrong password' } });
  await server.context.background.runAll();
  expect(await rowsWith('Quarrington', leaver.email)).toHaveLength(3);

  expect(await outcomeFor(leaver)).toBe('account');
  const request = await leaver.call('POST /me/deletion-requests');
  expect((await leaver.send('GET /jobs')).status).toBe(401);
  await server.context.background.runAll();

  expect((await refusalFor(leaver)).message).toBe('Your account was deleted at your request.');
  expect(await rowsWith('Zelda', 'Quarrington', leaver.email)).toEqual([]);
  expect(await rowsWith(request.id)).toEqual([expect.stringContaining('"state":"done"')]);
  const mails = await readOutbox(server);
  expect(mails.join()).toContain(crew.installer.email);
  expect(mails.join()).not.toContain(leaver.email);
  const [review] = (await crew.manager.call('GET /jobs/:id/reviews', { id: job.id })).items;
  expect([review.reviewerName, ...review.evidence.map((task) => task.completedByName)]).toEqual(
    Array(4).fill('Former member'),
  );
});

test('a request that a crash left open is carried out at the next start', async () => {
  const { member } = crew.installer.session;
  await write(server.context, async (tx) => {
    await endMembership(tx, member, crew.date());
    const request = { id: 'left-open', userId: member.userId, requestedAt: tx.now, state: 'open' };
    await tx.db.insertInto('deletionRequests').values(request).execute();
  });
  await server.restart();
  await expect.poll(() => rowsWith(member.email, member.displayName)).toEqual([]);
});

test('the last admin must first make another, and a confirmation that no longer holds deletes nothing', async () => {
  const { admin, manager, installer } = crew;
  expect(await outcomeFor(admin)).toBe('needs_another_admin');
  expect((await admin.send('POST /me/deletion-requests')).body.code).toBe('last_admin');
  for (const { id } of [manager, installer]) await admin.call('DELETE /members/:id', { id });
  expect((await admin.send('POST /me/deletion-requests', { body: { outcome: 'account' } })).body.code).toBe(
    'team_changed',
  );
  expect(await outcomeFor(admin)).toBe('organization');
});

test('the only member takes the organization, its photos and its residents with them, and nothing else', async () => {
  const { admin, manager, installer } = crew;
  await completeJob(manager);
  await admin.call('POST /invites', { body: { email: 'late@example.com', role: 'installer' } });
  for (const { id } of [manager, installer]) await admin.call('DELETE /members/:id', { id });
  const photos = photoFolder(server.settings.dataDir, admin.session.organization.id);
  expect(await readdir(photos)).toHaveLength(2);
  await server.context.background.runAll();
  const own = await dumpDatabase(server);
  const neighbours = await createCrew(server);
  await neighbours.submit(await neighbours.addJob({ tasks: [TASKS.photo] }));
  const theirs = (await dumpDatabase(server)).filter((row) => !own.includes(row));

  await admin.call('POST /me/deletion-requests', { body: { outcome: 'organization' } });
  await server.context.background.runAll();

  expect((await dumpDatabase(server)).filter((row) => !row.startsWith('deletionRequests'))).toEqual(theirs);
  expect(existsSync(photos)).toBe(false);
  expect(
    await readdir(photoFolder(server.settings.dataDir, neighbours.admin.session.organization.id)),
  ).toHaveLength(2);
});
