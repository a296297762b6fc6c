import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient, MemberClient } from '../../client/apiClient';
import { readSettings } from '../../settings';
import { PASSWORD } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { SOURCE_COMMAND, spawnServer } from '../../testing/process';
import { startTestServer } from '../../testing/server';
import { isReachableByOthers, makeSetupLink } from './setup';

const publicUrl = 'https://crew.example.com';
const founder = { organizationName: 'First', timeZone: 'UTC', displayName: 'Al', password: PASSWORD };
const register = (api, token?, email = 'al@example.com') =>
  api.send('POST /auth/register', { body: { ...founder, email, token } });
const tokenIn = (link) => new URL(link).searchParams.get('token');

test.each([
  [{}, false],
  [{ HOST: 'localhost' }, false],
  [{ HOST: '::1' }, false],
  [{ HOST: '0.0.0.0' }, true],
  [{ HOST: '::' }, true],
  [{ HOST: 'crew.example.com' }, true],
  [{ PUBLIC_URL: publicUrl }, true],
  [{ TRUST_PROXY: 'loopback' }, true],
])('with %o, others can reach the server: %s', (env, expected) => {
  expect(isReachableByOthers(readSettings(env))).toBe(expected);
});

test('on a public address the first organization needs the setup link, which works once', async () => {
  const server = await startTestServer({ settings: { allowSignup: false, publicUrl } });
  onTestFinished(server.stop);
  const { api, context } = server;
  const [token, later] = [await makeSetupLink(context), await makeSetupLink(context)].map(tokenIn);
  expect(await api.call('GET /health')).toMatchObject({ signupOpen: false, needsSetupLink: true });
  expect((await dumpDatabase(server)).join()).not.toContain(token);
  for (const wrong of [undefined, 'a-guess'])
    expect(await register(api, wrong)).toMatchObject({ status: 403, body: { code: 'signup_closed' } });

  const replies = await Promise.all([register(api, token), register(api, token, 'bo@example.com')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect(await makeSetupLink(context)).toBeUndefined();

  const admin = new MemberClient(server.url, replies.find(({ status }) => status === 200).body, PASSWORD);
  await admin.call('POST /me/deletion-requests');
  await context.background.runAll();
  for (const old of [undefined, token, later]) expect((await register(api, old)).status).toBe(403);
  expect((await register(api, tokenIn(await makeSetupLink(context)))).status).toBe(200);
});

test('the command prints the link', { timeout: 60_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'smart-home-test-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const server = await spawnServer([...SOURCE_COMMAND, 'start'], { DATA_DIR, PUBLIC_URL: publicUrl });
  onTestFinished(() => server.stop());
  const link = server.greeting
    .split('\n')
    .find((line) => line.startsWith(`${publicUrl}/create-organization?`));
  expect((await register(new ApiClient(server.url), tokenIn(link))).status).toBe(200);
});
