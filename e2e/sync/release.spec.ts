import { appendFile, cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addServiceWorker } from '../../scripts/service-worker.mjs';
import { expect, FAILED_REQUESTS, test as base } from '../support/fixtures';
import { reload, visit } from '../support/network';

const test = base.extend({
  serverOptions: async ({}, use, { outputDir }) => {
    const web = join(outputDir, 'web');
    await cp(new URL('../../dist/web', import.meta.url), web, {
      recursive: true,
      filter: (name) => !/\.(br|gz)$/.test(name),
    });
    await use({ web });
  },
  expectedErrors: FAILED_REQUESTS,
});

test('the service worker picks up a new release, and leaves the API alone', async ({
  phone,
  restartServer,
  serverOptions: { web },
}) => {
  const page = await phone(undefined, { installed: true });
  await restartServer(async () => {
    await appendFile(join(web, 'index.html'), '<meta name="next-release">');
    await rm(join(web, 'sw.js'));
    await addServiceWorker(web);
  });

  // The first start finds the release and installs it behind the running app. The next one shows it.
  await page.addInitScript('navigator.serviceWorker.oncontrollerchange = () => (window.hasNewWorker = true)');
  await reload(page);
  await page.waitForFunction(
    () => window.hasNewWorker && navigator.serviceWorker.controller.state === 'activated',
  );
  await reload(page);
  await expect(page.locator('meta[name=next-release]')).toBeAttached();

  const health = await visit(page, '/api/health');
  expect(health!.fromServiceWorker()).toBe(false);
});
