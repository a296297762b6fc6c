import { decodeJwt } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { addUnit } from '../../client/actions';
import { createCrew, PASSWORD } from '../../testing/crew';
import { listen } from '../../testing/events';
import { readOutbox } from '../../testing/outbox';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const invite = (email, admin = crew.admin) => admin.call('POST /invites', { body: { email, role: 'admin' } });
const pending = async () => (await crew.admin.call('GET /invites')).items.map(({ email }) => email);
const cancel = ({ id }) => crew.admin.send('DELETE /invites/:id', { id });
const accept = ({ token }) =>
  server.api.send('POST /auth/invite/accept', { body: { token, displayName: 'Nia', password: PASSWORD } });
const setRole = ({ id }, role, admin = crew.admin) =>
  admin.send('PATCH /members/:id', { id, body: { role } });

async function hear(member) {
  const listener = await listen(server.url, member.session.accessToken);
  onTestFinished(listener.close);
  return listener.events;
}

test('an invite is listed until it is used, cancelled or expired', async () => {
  const [used, mistyped] = [await invite('used@example.com'), await invite('mistyped@example.com')];
  server.clock.advance(1000);
  await invite('late@example.com');
  expect(await pending()).toHaveLength(3);
  expect((await pending())[0]).toBe('late@example.com');

  await accept(used);
  expect((await cancel(used)).body.message).toContain('already used');
  expect((await cancel(mistyped)).status).toBe(200);
  expect((await accept(mistyped)).body.code).toBe('link_spent');
  expect((await readOutbox(server)).join()).not.toContain('mistyped@');
  expect(await pending()).toEqual(['late@example.com']);
  server.clock.advance(7 * 86_400_000);
  expect(await pending()).toEqual([]);
});

test('an invite that is cancelled as it is used does one or the other', async () => {
  const invited = await invite('racing@example.com');
  const replies = await Promise.all([accept(invited), cancel(invited)]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('managers hear when someone joins or leaves', async () => {
  const invited = await invite('joiner@example.com');
  const events = await hear(crew.manager);
  const { body } = await accept(invited);
  await expect.poll(() => events).toEqual([{ name: 'organization:updated' }]);
  await crew.admin.call('DELETE /members/:id', { id: body.member.id });
  await expect.poll(() => events).toHaveLength(2);
});

test('a new role holds at once for the tokens and sockets that a member has, and keeps their name', async () => {
  const { manager, installer, admin } = crew;
  const [demoted, promoted] = [await hear(manager), await hear(installer)];
  expect((await setRole(installer, 'manager')).body).toEqual({
    ...installer.session.member,
    role: 'manager',
  });
  await setRole(manager, 'installer');
  for (const events of [demoted, promoted])
    await expect.poll(() => events).toEqual(Array(2).fill({ name: 'organization:updated' }));

  expect([
    (await manager.send('GET /projects')).status,
    (await installer.send('GET /projects')).status,
  ]).toEqual([403, 200]);
  const { refreshToken } = manager.session;
  const renewed = await server.api.call('POST /auth/refresh', { body: { refreshToken } });
  expect(decodeJwt(renewed.accessToken).role).toBe('installer');

  const [others, own] = [
    await addUnit(admin, crew.project.id, '1'),
    await addUnit(admin, crew.project.id, '2'),
  ];
  await admin.call('PATCH /jobs/:id', { id: others, body: { notes: 'For managers' } });
  await admin.call('PATCH /jobs/:id', { id: own, body: { assigneeId: manager.id } });
  const jobsIn = (events) => events.flatMap(({ jobId }) => jobId ?? []);
  await expect.poll(() => jobsIn(demoted)).toEqual([own]);
  await expect.poll(() => jobsIn(promoted)).toContain(others);
});

test('there is always an admin, even when two demote or remove each other at once', async () => {
  expect((await setRole(crew.admin, 'manager')).body.code).toBe('last_admin');
  expect((await setRole(crew.admin, 'admin')).status).toBe(200);
  const second = await crew.addMember('admin');
  await Promise.all([
    setRole(second, 'manager'),
    setRole(crew.admin, 'manager', second),
    setRole(second, 'installer', second),
    second.send('DELETE /members/:id', { id: crew.admin.id }),
  ]);
  const { items } = await crew.manager.call('GET /members');
  expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test('a demoted admin cannot return by an invite that they kept, and a removed member has no role to change', async () => {
  const second = await crew.addMember('admin');
  const kept = await invite('spare@example.com', second);
  await setRole(second, 'manager');
  expect((await accept(kept)).body.code).toBe('link_spent');
  await crew.admin.call('DELETE /members/:id', { id: second.id });
  expect((await setRole(second, 'admin')).status).toBe(404);
});
