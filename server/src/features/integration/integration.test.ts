import { afterEach, beforeEach, expect, test } from 'vitest';
import { createCrew } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server, admin;
beforeEach(async () => {
  server = await startTestServer();
  ({ admin } = await createCrew(server));
});
afterEach(() => server.stop());

const testLink = (body) => admin.send('POST /integration/test', { body });

test('a key that the platform accepts is stored encrypted and never sent back', async () => {
  expect((await testLink()).body.message).toBe('Integration not set up — ask an admin');
  const organization = await admin.call('PUT /integration', { body: { apiKey: ' demo-key\n' } });
  expect(organization).toMatchObject({ platformLinked: true, platformDemo: true });
  expect((await testLink({})).body).toEqual({ ok: true, platformDemo: true });
  const rows = await server.context.db.selectFrom('organizations').selectAll().execute();
  expect(JSON.stringify([organization, rows, server.logs])).not.toMatch(/demo-key|ZGVtby1rZX/);
});

test('a wrong key is refused under its field, and the working one stays', async () => {
  await admin.call('PUT /integration', { body: { apiKey: 'demo-key' } });
  for (const apiKey of ['other-key', 'démo key']) {
    const refused = { status: 422, body: { fields: { apiKey: expect.stringMatching(/API key/) } } };
    expect(await admin.send('PUT /integration', { body: { apiKey } })).toMatchObject(refused);
    expect(await testLink({ apiKey })).toMatchObject(refused);
  }
  expect((await testLink()).status).toBe(200);
});

test('a dead platform, a missing address and a changed secret each say what is wrong', async () => {
  await admin.call('PUT /integration', { body: { apiKey: 'demo-key' } });
  await server.standIn.stop();
  expect((await testLink()).body.message).toMatch(/cannot be reached/);

  await server.restart(() => (server.settings.appSecret = 'another secret, long enough to be one'));
  admin.session = await server.api.call('POST /auth/login', {
    body: { email: admin.email, password: admin.password },
  });
  expect((await testLink()).body.code).toBe('not_linked');

  await server.restart(() => (server.settings.platformUrl = undefined));
  expect((await testLink()).body.message).toMatch(/PLATFORM_URL/);
});
