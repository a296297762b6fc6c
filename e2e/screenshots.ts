// Photographs the demo's sample organization. Run it through scripts/screenshots.mjs.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { APARTMENT_TEMPLATE, DEMO_ACCOUNTS, DEMO_PASSWORD } from '../server/src/demo/content';
import { makeSample } from '../server/src/demo/sample';
import { startTestServer } from '../server/src/testing/server';
import { jobCard, openSection, signIn, taskRow, text } from './support/app';
import { LAUNCH, PHONE } from './support/browser';
import { goOffline, settle } from './support/network';
import { openApp } from './support/phone';

const FOLDER = process.env.SCREENSHOTS ?? join(import.meta.dirname, '../docs/images');
const task = (type: string) => APARTMENT_TEMPLATE.tasks.findLast((each) => each.type === type)!;

const [server, browser] = await Promise.all([startTestServer({ web: true }), chromium.launch(LAUNCH)]);

async function phoneOf({ email }: { email: string }) {
  const context = await browser.newContext({ ...PHONE, baseURL: server.url, serviceWorkers: 'block' });
  const page = await openApp(context, undefined, {});
  await signIn(page, email, DEMO_PASSWORD);
  return page;
}

async function save(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await settle(page);
  await page.waitForFunction(() => !document.querySelector('[data-paper-ripple]'));
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}

try {
  await makeSample(server.url, server.clock);
  server.clock.set(Date.now());

  const installer = await phoneOf(DEMO_ACCOUNTS.installer);
  await jobCard(installer, '201').waitFor();
  await save(installer, 'today');

  await jobCard(installer, '104').click();
  await taskRow(installer, 'Pair the front door lock').click();
  await save(installer, 'paired');

  await openSection(installer, 'Today');
  await jobCard(installer, '201').click();
  await taskRow(installer, task('checklist').title).click();
  await goOffline(installer);
  for (const name of task('checklist').config.items!.slice(0, 2))
    await installer.getByRole('checkbox', { name }).click();
  await save(installer, 'checklist-offline');

  const manager = await phoneOf(DEMO_ACCOUNTS.manager);
  await openSection(manager, 'QA Queue');
  await jobCard(manager, '105').click();
  await text(manager, task('photo').title).evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await manager.waitForFunction(
    () => document.images.length > 0 && [...document.images].every(({ complete }) => complete),
  );
  await save(manager, 'review');
} finally {
  await browser.close();
  await server.stop();
}
