import { expect, onTestFinished, test } from 'vitest';
import { createCrew } from './testing/crew';
import { startTestServer } from './testing/server';

test('shutdown lets a request in hand finish', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const crew = await createCrew(server);
  let restarted;
  server.standIn.intercept((_call, answer) => {
    restarted ??= server.restart();
    return answer();
  });
  await crew.link();
  await restarted;
  expect((await crew.admin.call('POST /sync', { body: {} })).organization.platformLinked).toBe(true);
});

test('a failure is logged by its route, without the request’s secrets', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await server.context.db.schema.dropTable('attempts').execute();
  const reply = await server.api.send('POST /auth/login', {
    query: { token: 'in-the-address' },
    body: { email: 'ana@example.com', password: 'in-the-body' },
  });
  expect([reply.status, reply.body.code]).toEqual([500, 'server_error']);
  expect(server.logs.join()).toContain('POST /api/auth/login failed');
  expect(server.logs.join()).not.toMatch(/in-the-|ana@/);
});
