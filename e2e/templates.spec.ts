import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Page } from '@playwright/test';
import { type Crew, TASKS } from '../server/src/testing/crew';
import { button, field, heading, openSection, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { applyTemplate, makeTemplate, openProject, radio, selectJobs, sheet } from './support/planning';

const tasks = [TASKS.pairing, TASKS.checklist, TASKS.photo, TASKS.moveIn];
const titles = tasks.map(({ title }) => title);
const addTemplate = (crew: Crew) =>
  crew.manager.call('POST /templates', { body: { name: 'Standard', tasks } });
const reread = (crew: Crew, { id }: JobDetail) => crew.manager.call('GET /jobs/:id', { id });
const threeJobs = (crew: Crew) => Promise.all([1, 2, 3].map(() => crew.addJob({ tasks: [] })));

async function openTemplate(page: Page) {
  await openSection(page, 'Templates');
  await button(page, /^Standard/).click();
  await expect(field(page, 'Template name')).toHaveValue('Standard');
}

test('Acceptance check 3: Template application', async ({ crew, phone }) => {
  const jobs = await threeJobs(crew);
  const page = await phone(crew.manager);
  await makeTemplate(page, 'Standard', tasks);
  await expect(button(page, /^Standard/)).toContainText('4 tasks');
  await expectAccessible(page, 'templates');

  await openProject(page, crew.project.name);
  await selectJobs(page);
  await applyTemplate(page, 'Standard');
  await expect(text(page, '0 of 4 tasks done')).toHaveCount(3);
  await expect(text(page, /skipped/)).toBeHidden();
  for (const job of jobs) expect((await reread(crew, job)).tasks).toMatchObject(tasks);
});

test('Acceptance check 4: Skipped jobs', async ({ crew, phone }) => {
  const [jobs, template] = await Promise.all([threeJobs(crew), addTemplate(crew)]);
  await crew.manager.call('POST /templates/:id/apply', {
    id: template.id,
    body: { jobIds: jobs.map(({ id }) => id) },
  });
  const started = await crew.installer.call('POST /jobs/:id/start', {
    id: jobs[0]!.id,
    body: { reviewRound: 0 },
  });
  const page = await phone(crew.manager);

  await openProject(page, crew.project.name);
  await selectJobs(page);
  await applyTemplate(page, 'Standard');
  await expect(text(page, '1 jobs skipped')).toBeVisible();
  await expect(text(page, '0 of 8 tasks done')).toHaveCount(2);
  expect(await reread(crew, started)).toEqual(started);
  await expectAccessible(page, 'project-skipped');
});

test('tasks are reordered by drag or by button, configured and deleted', async ({ crew, phone }) => {
  const { id } = await addTemplate(crew);
  const page = await phone(crew.manager);
  await openTemplate(page);
  const rows = page.getByTestId('task-draft');
  await expectAccessible(page, 'template-editor');

  const handle = page.getByTestId('drag-handle').first();
  const start = (await handle.boundingBox())!;
  const target = (await rows.nth(2).boundingBox())!;
  await handle.hover();
  await page.mouse.down();
  await expect.poll(async () => (await handle.boundingBox())!.x).not.toBe(start.x);
  await page.mouse.move(start.x + start.width / 2, target.y + target.height / 2 + 5, { steps: 20 });
  await expect.poll(async () => (await rows.nth(2).boundingBox())!.y).toBeLessThan(target.y - 40);
  await page.mouse.up();
  await expect(rows).toContainText([titles[1]!, titles[2]!, titles[0]!, titles[3]!]);

  await button(page, `Move or delete ${TASKS.pairing.title}`).click();
  await button(page, 'Move up').click();
  await expect(text(page, 'Task 2 of 4')).toBeVisible();
  await expect.poll(async () => (await rows.nth(1).boundingBox())!.y).toBeLessThan(target.y - 40);
  await expectAccessible(page, 'task-options');
  await button(page, 'Close').click();
  await button(page, `Move or delete ${TASKS.moveIn.title}`).click();
  await expect(button(page, 'Move down')).toBeDisabled();
  await button(page, 'Delete task').click();

  await taskRow(page, TASKS.photo.title).click();
  await field(page, 'Fewest photos').fill('5');
  await button(page, 'Update task').click();
  await expect(text(page, 'The maximum cannot be below the minimum')).toBeVisible();
  await expectAccessible(page, 'task-photo');
  await field(page, 'Most photos').fill('6');
  await button(page, 'Update task').click();
  await button(page, 'Save template').click();

  await expect(button(page, /^Standard/)).toContainText('3 tasks');
  expect((await crew.manager.call('GET /templates/:id', { id })).tasks).toMatchObject([
    TASKS.checklist,
    TASKS.pairing,
    { ...TASKS.photo, config: { minPhotos: 5, maxPhotos: 6 } },
  ]);
});

test('the editor names what is missing, and asks before typed work is thrown away', async ({
  crew,
  phone,
}) => {
  const page = await phone(crew.manager, { viewport: { width: 320, height: 640 } });
  await openSection(page, 'Templates');
  await expectAccessible(page, 'templates-empty');
  await button(page, 'New template').click();
  await button(page, 'Save template').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter the template’s name', 'Add at least one task']);
  await field(page, 'Template name').fill('Half done');

  await button(page, 'Add task').click();
  await field(page, 'Items').fill(`Fine\n${'long '.repeat(50)}`);
  await button(page, 'Add to list').click();
  await expect(text(page, 'Give the task a title')).toBeVisible();
  await expect(text(page, 'Item 2: Use at most 200 characters')).toBeVisible();
  await expectAccessible(page, 'task-checklist');
  await radio(page, 'Device pairing').click();
  await radio(page, 'Lock').click();
  await expect(field(page, 'Device category')).toHaveValue('lock');
  await expectAccessible(page, 'task-pairing');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await expectAccessible(page, 'discard');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Template name')).toHaveValue('Half done');
  // The browser's own Back. `page.goBack` would wait for a navigation that is held back.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  await button(page, 'Discard').click();
  await expect(text(page, 'No templates yet')).toBeVisible();
  await expect(page).toHaveURL(/\/templates$/);
});

test('on a wide screen, the drawer also asks before it leaves an editor', async ({ crew, phone }) => {
  await addTemplate(crew);
  const page = await phone(crew.manager, { viewport: { width: 1280, height: 800 } });
  await openTemplate(page);
  await field(page, 'Template name').fill('Renamed');
  await expectAccessible(page, 'template-editor-wide');
  await openSection(page, 'Projects');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Template name')).toHaveValue('Renamed');
  await openSection(page, 'Projects');
  await button(page, 'Discard').click();
  await expect(heading(page, 'Projects')).toBeVisible();

  await openTemplate(page);
  await button(page, 'Delete template').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No templates yet')).toBeVisible();
  expect((await crew.manager.call('GET /templates')).total).toBe(0);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('offline, Templates shows what is cached and Projects asks for a connection', async ({
    crew,
    phone,
  }) => {
    await addTemplate(crew);
    const page = await phone(crew.manager);
    await expect(text(page, 'No jobs scheduled today')).toBeVisible();
    await goOffline(page);
    await openSection(page, 'Projects');
    await expect(text(page, 'This screen needs a connection')).toBeVisible();
    await expectAccessible(page, 'projects-offline');

    await openTemplate(page);
    await expect(page.getByTestId('task-draft')).toContainText(titles);
    await field(page, 'Template name').fill('Renamed');
    await expect(text(page, 'Saving needs a connection')).toBeVisible();
    await goOnline(page);
    await button(page, 'Save template').click();
    await expect(button(page, /^Renamed/)).toBeVisible();
  });

  test('a template is applied once, after a lost reply and a double tap', async ({ crew, phone }) => {
    const [job] = await Promise.all([crew.addJob({ tasks: [] }), addTemplate(crew)]);
    const page = await phone(crew.manager);
    await page.route(
      '**/apply',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await openProject(page, crew.project.name);
    await selectJobs(page);
    await button(page, 'Apply template').click();
    await radio(page, /^Standard/).click();
    await button(page, 'Apply to 1 job').click();
    await expect(sheet(page, 'Apply template').getByRole('alert')).toContainText('Can’t reach the server');
    await expectAccessible(page, 'apply-template');

    await button(page, 'Apply to 1 job').dblclick();
    await expect(text(page, 'Applied to 1 job')).toBeVisible();
    expect((await reread(crew, job)).tasks).toHaveLength(4);
  });
});
