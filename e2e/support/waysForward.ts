import { expect, type Page } from '@playwright/test';
import type { Crew } from '../../server/src/testing/crew';
import { button, openSection } from './app';
import { tapsIn } from './taps';

export async function openBlocked(page: Page, count: number) {
  await openSection(page, 'QA Queue');
  await page.getByRole('tab', { name: `Blocked (${count})` }).click();
}

export async function inThreeTaps(page: Page, steps: () => Promise<unknown>) {
  expect(await tapsIn(page, steps)).toBeLessThanOrEqual(3);
}

/** What it is about, what happened, who did it, and why. */
type Entry = [string, string, string, string?];

const WHEN = String.raw` · \w+ \d+, \d{4}, \d+:\d\d\s[AP]M`;

/** The whole history of the job on screen, given oldest first. */
export async function expectHistory(page: Page, entries: Entry[]) {
  const cards = entries.map(([title, kind, member, why = '']) => title + kind + member + WHEN + why);
  await expect(page.getByRole('region', { name: 'History' })).toHaveText(
    new RegExp(`^History${cards.reverse().join('')}$`),
  );
}

export const projectCard = (page: Page, crew: Crew) => button(page, new RegExp(`^${crew.project.name}`));

export async function expectProjectCompleted(manager: Page, crew: Crew) {
  await openSection(manager, 'Projects');
  await expect(projectCard(manager, crew)).toContainText(/Completed.*100%/);
}
