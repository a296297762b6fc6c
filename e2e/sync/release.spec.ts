import { appendFile, cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { addServiceWorker } from '../../scripts/service-worker.mjs';
import { startTestServer } from '../../server/src/testing/server';
import { waitForServiceWorker } from './steps';

test('the service worker picks up a new release, and leaves the API alone', async ({ page }, {
  outputDir,
}) => {
  const web = join(outputDir, 'web');
  await cp(new URL('../../dist/web', import.meta.url), web, {
    recursive: true,
    filter: (name) => !/\.(br|gz)$/.test(name),
  });
  const server = await startTestServer({ web });
  try {
    await page.goto(server.url);
    await waitForServiceWorker(page);
    await server.restart(async () => {
      await appendFile(join(web, 'index.html'), '<meta name="next-release">');
      await rm(join(web, 'sw.js'));
      await addServiceWorker(web);
    });
    await expect(async () => {
      await page.reload();
      await expect(page.locator('meta[name=next-release]')).toBeAttached({ timeout: 3_000 });
    }).toPass();

    const health = await page.goto(`${server.url}/api/health`);
    expect(health!.fromServiceWorker()).toBe(false);
  } finally {
    await server.stop();
  }
});
