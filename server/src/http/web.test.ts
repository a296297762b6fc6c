import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';

const BUNDLE = `entry-${'a1'.repeat(16)}.js`;
let server, web;
const get = (path) => fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });

beforeAll(async () => {
  web = await mkdtemp(join(tmpdir(), 'web-'));
  await writeFile(join(web, 'index.html'), '<p>app</p>');
  await writeFile(join(web, 'sw.js'), '// worker');
  await writeFile(join(web, BUNDLE), '// bundle');
  await writeFile(join(web, `${BUNDLE}.br`), brotliCompressSync('// bundle'));
  server = await startTestServer({ web });
});
afterAll(() => Promise.all([server.stop(), rm(web, { recursive: true })]));

test.each(['/', '/join?token=a.b', '/jobs/12/tasks/3'])(
  '%s is the app, usable over plain HTTP',
  async (path) => {
    const reply = await get(path);
    expect(await reply.text()).toBe('<p>app</p>');
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    expect(reply.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(reply.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  },
);

test('hashed files are compressed and cached for good, and the service worker is not', async () => {
  const bundle = await get(`/${BUNDLE}`);
  expect(await bundle.text()).toBe('// bundle');
  expect(bundle.headers.get('content-encoding')).toBe('br');
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each([`/old-${BUNDLE}`, '/api/nothing'])('%s is a 404 that is not cached', async (path) => {
  const reply = await get(path);
  expect([reply.status, (await reply.json()).code]).toEqual([404, 'not_found']);
  expect(reply.headers.get('cache-control') ?? '').not.toContain('immutable');
});

test.each(['/..%2f..%2fsecret.txt', '/%00.js', '/%E0%A4%A'])('%s is refused', async (path) => {
  expect([404, 422]).toContain((await get(path)).status);
});
