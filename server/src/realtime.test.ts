import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createCrew } from './testing/crew';
import { listen } from './testing/events';
import { startTestServer } from './testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterAll(() => server.stop());

async function hear(member) {
  const listener = await listen(server.url, member.session.accessToken);
  onTestFinished(listener.close);
  return listener;
}
const about = ({ events }, job) => events.filter(({ jobId }) => jobId === job.id);

test('a socket needs a valid token', async () => {
  await expect(listen(server.url, 'nonsense')).rejects.toThrow('not_signed_in');
});

test('events go only to those who may see the job, and to the installer who lost it', async () => {
  const [colleague, bystander, strangers] = [
    await crew.addMember('installer'),
    await crew.addMember('installer'),
    await createCrew(server),
  ];
  const [manager, owner, heir, other, stranger] = await Promise.all(
    [crew.manager, crew.installer, colleague, bystander, strangers.admin].map(hear),
  );
  const job = await crew.submit(await crew.addJob());
  const { version } = await crew.manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { assigneeId: colleague.id },
  });
  const handover = {
    name: 'job:updated',
    jobId: job.id,
    projectId: job.projectId,
    status: 'submitted',
    version,
    assigneeId: colleague.id,
  };
  for (const listener of [manager, owner, heir])
    await expect.poll(() => about(listener, job).at(-1)).toEqual(handover);
  expect(about(manager, job).filter(({ name }) => name === 'qa:submitted')).toHaveLength(1);
  expect(about(heir, job)).toHaveLength(1);

  // Events arrive in order, so a later one proves that none was on its way.
  const later = [await crew.addJob({ assignee: bystander }), await strangers.addJob()];
  await expect
    .poll(() => about(other, later[0]).length * about(stranger, later[1]).length)
    .toBeGreaterThan(0);
  expect([...about(other, job), ...about(stranger, job)]).toEqual([]);
});

test('signing out closes that session’s socket, and the member’s other phone hears on', async () => {
  const body = { email: crew.installer.email, password: crew.installer.password };
  const session = await server.api.call('POST /auth/login', { body });
  const [leaving, staying] = [await hear({ session }), await hear(crew.installer)];
  await server.api.call('POST /auth/logout', { body: { refreshToken: session.refreshToken } });
  const job = await crew.addJob();
  await expect.poll(() => [leaving.socket.connected, about(staying, job).length]).toEqual([false, 1]);
  expect(about(leaving, job)).toEqual([]);
});

test('a socket does not outlive a session that expires', async () => {
  const member = await crew.addMember('installer');
  const { socket } = await hear(member);
  const { db, background } = server.context;
  await db.updateTable('sessions').set({ expiresAt: '2000' }).where('memberId', '=', member.id).execute();
  await background.runAll();
  await expect.poll(() => socket.connected).toBe(false);
});

test('a restart drops sockets in a way that lets them reconnect', async () => {
  const { socket } = await hear(crew.manager);
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  await server.restart();
  expect(await dropped).toBe('transport close');
});
