import type { Page } from '@playwright/test';
import { button, field, jobCard, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { goOffline } from './support/network';
import { radio } from './support/planning';
import { DESK } from './support/qa';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** From the top of the screen down. The list recycles its rows, so their order in the page says nothing. */
const unitsShown = (page: Page) =>
  text(page, /^Unit /).evaluateAll((titles) =>
    titles
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((title) => title.textContent!.slice('Unit '.length)),
  );

test('Acceptance check 1: Today’s list', async ({ crew, phone }) => {
  await crew.addJob({ unitLabel: '101' });
  await crew.addJob({ unitLabel: '102', scheduledDate: crew.date(1) });
  const page = await phone(crew.installer);
  await expect.poll(() => unitsShown(page)).toEqual(['101']);

  await openSection(page, 'Schedule');
  await expect(tab(page, 'Upcoming')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => unitsShown(page)).toEqual(['102']);
  await expect(jobCard(page, '102')).toContainText('Tomorrow');
  await expectAccessible(page, 'schedule-upcoming');

  await tab(page, 'Past').click();
  await expect(text(page, 'No past jobs')).toBeVisible();
  await expectAccessible(page, 'schedule-empty');
});

test('Past loads in pages of 30, latest first, with units in counting order across pages', async ({
  crew,
  phone,
}) => {
  const schedule = async (unitLabels: string[], days: number) => {
    const { items } = await crew.manager.call('POST /projects/:id/jobs', {
      id: crew.project.id,
      body: { unitLabels },
    });
    const jobIds = items.map(({ id }) => id);
    await crew.manager.call('POST /jobs/assign', {
      body: {
        jobIds,
        assigneeId: crew.installer.id,
        scheduledDate: crew.date(days),
      },
    });
  };
  await schedule(['10', '2', '23B', '1', '23A', 'B-10', 'B-2'], -2);
  await schedule(
    Array.from({ length: 27 }, (_, index) => String(301 + index)),
    -1,
  );
  const page = await phone(crew.manager, { viewport: { width: 390, height: 1300 } });
  const addresses = new Set<string>();
  page.on('request', (request) => request.url().includes('view=past') && addresses.add(request.url()));
  const pageSizes = () =>
    Promise.all(
      [...addresses].map(async (address) => {
        const query = Object.fromEntries(new URL(address).searchParams);
        return (await crew.manager.call('GET /jobs', { query })).items.length;
      }),
    );

  await openSection(page, 'Schedule');
  await tab(page, 'Past').click();
  await expect(jobCard(page, '301')).toContainText('Ian Installer · Yesterday');
  expect((await pageSizes())[0]).toBe(30);

  await jobCard(page, '301').hover();
  const scrollOn = async () => {
    await page.mouse.wheel(0, 2000);
    return (await unitsShown(page)).slice(-8);
  };
  await expect.poll(scrollOn).toEqual(['327', '1', '2', '10', '23A', '23B', 'B-2', 'B-10']);
  expect(await pageSizes()).toEqual([30, 4]);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  for (const connection of ['online', 'offline']) {
    test(`Schedule is searched, and filtered by property and status, ${connection}`, async ({
      crew,
      phone,
    }) => {
      const project = await crew.addProject('Oak Tower');
      await crew.addJob({ unitLabel: '1', scheduledDate: crew.date(3) });
      await crew.addJob({ unitLabel: '2', scheduledDate: crew.date(2), project });
      const started = await crew.addJob({ unitLabel: '3', scheduledDate: crew.date(1), project });
      await crew.installer.call('POST /jobs/:id/start', { id: started.id, body: { reviewRound: 0 } });
      await crew.addJob({ unitLabel: '4', scheduledDate: crew.date(-1) });
      const page = await phone(crew.installer);
      await expect(jobCard(page, '4')).toBeVisible();
      if (connection === 'offline') await goOffline(page);

      await openSection(page, 'Schedule');
      await expect.poll(() => unitsShown(page)).toEqual(['3', '2', '1']);
      await expectAccessible(page, `schedule-${connection}`);
      await field(page, 'Search').fill('ian tomorrow');
      await expect.poll(() => unitsShown(page)).toEqual(['3']);
      await field(page, 'Search').fill('unit 2');
      await expect.poll(() => unitsShown(page)).toEqual(['2']);
      await button(page, 'Clear search').click();
      await radio(page, 'Oak Tower').click();
      await expect.poll(() => unitsShown(page)).toEqual(['3', '2']);
      await radio(page, 'Scheduled').click();
      await expect.poll(() => unitsShown(page)).toEqual(['2']);

      await tab(page, 'Past').click();
      await button(page, 'Clear filters').click();
      await expect.poll(() => unitsShown(page)).toEqual(['4']);
    });
  }
});

test('a job completed early is only under Past, and on a wide screen every chip is in reach', async ({
  crew,
  phone,
}) => {
  for (const tree of ['Alder', 'Birch', 'Cedar', 'Hawthorn', 'Juniper', 'Sycamore', 'Willow']) {
    await crew.addProject(`${tree} Street Apartments`);
  }
  await crew.review(await crew.submit(await crew.addJob({ scheduledDate: crew.date(2) })));
  await crew.addJob({ scheduledDate: crew.date(2) });
  const page = await phone(crew.manager, DESK);
  const chips = page.getByRole('radio');

  await openSection(page, 'Schedule');
  await expect.poll(() => unitsShown(page)).toEqual(['102']);
  await tab(page, 'Past').click();
  await expect.poll(() => unitsShown(page)).toEqual(['101']);
  await expect(chips).toHaveCount(9 + 8);
  for (const chip of await chips.all()) await expect(chip).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'schedule-wide');
  await openSection(page, 'QA Queue');
  await expect(chips).toHaveCount(9);
  await expectAccessible(page, 'qa-queue-wide');
  // In the queue's narrow column they leave the list its room, and the wheel brings the rest.
  expect((await text(page, 'Nothing to review').boundingBox())!.y).toBeLessThan(500);
  await chips.first().hover();
  await page.mouse.wheel(0, 500);
  await expect(chips.last()).toBeInViewport({ ratio: 1 });
});
