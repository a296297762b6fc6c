import { expect, type Page } from '@playwright/test';
import { TASKS } from '../../server/src/testing/crew';
import { field, heading, jobCard, openSection } from './app';

export const reviewed = (page: Page, title: string) => page.getByRole('group', { name: title, exact: true });

export const verdict = (page: Page, title: string, name: 'Approve' | 'Reject') =>
  reviewed(page, title).getByRole('radio', { name });

export async function rejectTask(page: Page, title: string, comment: string) {
  await verdict(page, title, 'Reject').click();
  await field(reviewed(page, title), 'Comment').fill(comment);
}

/** The tasks of the review on screen, in its order. */
export const reviewOrder = (page: Page) =>
  page
    .getByRole('main')
    .getByRole('radiogroup', { name: /^Verdict on / })
    .evaluateAll((groups) => groups.map((group) => group.ariaLabel?.replace('Verdict on ', '')));

export async function openReview(page: Page, unit: string) {
  await openSection(page, 'QA Queue');
  await jobCard(page, unit).click();
  await expect(heading(page, `Unit ${unit}`)).toBeVisible();
}

export const DESK = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

/** Nine tasks, in an order that has its photos last: a photo task for each count, and pairings to make up the nine. */
export function nineTasks(photoCounts: number[]) {
  const photos = photoCounts.map((count, index) => ({
    ...TASKS.photo,
    title: `Photograph ${['the devices', 'the door', 'the hub', 'the panel', 'the sink'][index]}`,
    config: { minPhotos: count, maxPhotos: count },
  }));
  const pairings = ['lock', 'hub', 'thermostat', 'switch', 'sensor', 'second sensor']
    .slice(0, 7 - photos.length)
    .map((device) => ({ ...TASKS.pairing, title: `Pair the ${device}` }));
  return [...pairings, TASKS.checklist, TASKS.note, ...photos];
}

/** Holds the page's requests to an address, until the function that it gives is called. */
export async function holdRequests(page: Page, address: string | RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}
