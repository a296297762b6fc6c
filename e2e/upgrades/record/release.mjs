import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

// The recorder runs in a checkout of the release, so that none of today's code has a hand in the fixtures.
const load = (path) => import(pathToFileURL(resolve(path)).href);

export const { chromium, expect } = createRequire(resolve('package.json'))('@playwright/test');
export const { backup } = await load('server/src/cli/backup.ts');
export const { addPhoto, editTask, pairDevice } = await load('server/src/client/actions.ts');
export const { gtin, installCode, matterDigits, zWaveQr } = await load('server/src/labels/testLabels.ts');
export const { createCrew, PASSWORD, TASKS, testJpeg } = await load('server/src/testing/crew.ts');
export const { startTestServer } = await load('server/src/testing/server.ts');
export const { LAUNCH, PHONE } = await load('e2e/support/browser.ts');
export const ui = {
  ...(await load('e2e/support/app.ts')),
  ...(await load('e2e/support/qa.ts')),
  ...(await load('e2e/support/tasks.ts')),
  ...(await load('e2e/sync/steps.ts')),
};
