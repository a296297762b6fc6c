import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { devices } from '@playwright/test';
import sharp from 'sharp';
import { TASKS } from '../server/src/testing/crew';
import { button, heading, jobCard, openSection, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { goOffline, reload, visit } from './support/network';

const WEB = join(import.meta.dirname, '../dist/web');

test('the start-up bundle holds no schemas and no gesture engine, and stays within 2.1 MB', async () => {
  const scripts = [...(await readFile(join(WEB, 'index.html'), 'utf8')).matchAll(/<script src="(.*?)"/g)];
  const files = scripts.map(([, path]) => join(WEB, path));
  const code = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('');
  expect(
    ['No jobs scheduled today', 'ZodError', '[Reanimated]'].filter((mark) => code.includes(mark)),
  ).toEqual(['No jobs scheduled today']);
  const sizes = await Promise.all(files.map((file) => stat(file)));
  expect(sizes.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(2_100_000);
});

test('a phone’s browser can install the app, is asked to keep its storage, and is told so once', async ({
  crew,
  phone,
}) => {
  await crew.addJob({ project: await crew.addProject('Łąka Nguyễn Дом 公寓') });
  const page = await phone(crew.installer, { userAgent: devices['Pixel 7'].userAgent });
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);
  expect([errors, manifest.display, manifest.start_url]).toEqual([[], 'standalone', '/']);
  const apple = { src: await page.locator('[rel=apple-touch-icon]').getAttribute('href'), sizes: '180x180' };
  for (const { src, sizes } of [...manifest.icons, apple]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.addInitScript('navigator.storage.persist = async () => (window.askedToKeep = true)');
  await reload(page);
  const hint = text(page, /Add this app to your home screen/);
  await expect(hint).toBeVisible();
  expect(await page.evaluate('window.askedToKeep')).toBe(true);
  await expectAccessible(page, 'install-hint');
  await button(page, 'Got it').click();
  await expect(hint).toBeHidden();
  await reload(page);

  await expect(jobCard(page, '101')).toBeVisible();
  await expect(hint).toBeHidden();
  await jobCard(page, '101').click();
  const [back, start] = [
    await button(page, 'Back').boundingBox(),
    await button(page, 'Start job').boundingBox(),
  ];
  expect(back!.y).toBeGreaterThanOrEqual(47);
  expect(start!.y + start!.height).toBeLessThanOrEqual(page.viewportSize()!.height - 34);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('installed, screens that were never visited open with no signal', async ({ crew, phone }) => {
    const job = await crew.addJob({ assignee: crew.admin, tasks: [TASKS.photo] });
    const page = await phone(crew.admin, { installed: true });
    await goOffline(page);
    await visit(page, `/jobs/${job.id}/tasks/${job.tasks[0].id}`);
    await expect(button(page, 'Take photo')).toBeVisible();
    for (const section of [
      'QA Queue',
      'Schedule',
      'Projects',
      'Templates',
      'Team',
      'Integration',
      'Profile',
    ]) {
      await openSection(page, section);
      await expect(heading(page, section).first()).toBeVisible();
    }
  });

  test('when the rest of the app does not arrive, a screen says so and can try again', async ({
    crew,
    phone,
  }) => {
    await crew.addJob();
    const page = await phone(crew.installer);
    await page.route('**/webBundle-*.js', (route) => route.abort());
    await reload(page);
    await jobCard(page, '101').click();
    await expect(text(page, 'Part of the app did not arrive.')).toBeVisible();
    await page.unroute('**/webBundle-*.js');
    await button(page, 'Try again').click();
    await expect(button(page, 'Start job')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ expectedErrors: new RegExp(`^(Type|Range)?Error: |${FAILED_REQUESTS.source}`) });

  test('a screen that cannot be drawn leads back to Today, and unsent work is still sent', async ({
    crew,
    phone,
  }) => {
    const job = await crew.addJob({ assignee: crew.manager, tasks: [TASKS.checklist] });
    const page = await phone(crew.manager);
    await page.route('**/api/tasks/*', (route) => route.abort());
    await jobCard(page, '101').click();
    await taskRow(page, TASKS.checklist.title).click();
    await page.getByRole('checkbox', { name: 'Power is on' }).click();

    await page.route(/\/api\/projects(\?|$)/, async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { items: [{ id: 'damaged', name: {} }], total: 1, page: 1, size: 30 },
      }),
    );
    await openSection(page, 'Projects');
    await expect(text(page, 'This screen could not be shown')).toBeVisible();
    await expectAccessible(page, 'screen-failure');
    await button(page, 'Back to Today').click();
    await expect(jobCard(page, '101')).toBeVisible();
    await page.unroute('**/api/tasks/*');
    const ticks = async () => (await crew.manager.call('GET /jobs/:id', { id: job.id })).tasks[0].result;
    await expect.poll(ticks).toEqual({ checked: [true, false] });
  });
});
