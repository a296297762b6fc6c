import type { JobDetail } from '@smart-home/domain/schemas/job';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Crew } from '../../server/src/testing/crew';
import { addPhoto, button, jobCard, taskRow, text } from '../support/app';

export const unitRow = (page: Page, { unitLabel }: JobDetail) => jobCard(page, unitLabel);
export const onServer = (crew: Crew, { id }: JobDetail) => crew.manager.call('GET /jobs/:id', { id });

/** From Today. */
export async function openFirstTask(page: Page, job: JobDetail) {
  await unitRow(page, job).click();
  await taskRow(page, job.tasks[0]!.title).click();
}

export async function queuePhoto(page: Page) {
  await addPhoto(page);
  await expect(text(page, 'Pending')).toBeVisible();
}

export async function writeNote(page: Page, note: string) {
  await page.getByRole('textbox').fill(note);
  await expect(text(page, 'Saved')).toBeVisible();
}

export async function finishWithQueuedPhotos(page: Page) {
  await button(page, 'Done').click();
  await button(page, 'Finish and upload later').click();
}

export async function askToSignOut(page: Page) {
  await button(page, 'Open menu').click();
  await button(page, 'Sign out').click();
}

/** An image whose picture has loaded. */
export async function expectPicture(image: Locator) {
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}
