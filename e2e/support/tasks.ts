import type { Page } from '@playwright/test';
import { button, jobCard, taskRow } from './app';

/** From Today, by tapping, as an installer would. */
export async function openTask(page: Page, job: { unitLabel: string }, title: string) {
  await jobCard(page, job.unitLabel).click();
  await taskRow(page, title).click();
}

/** In a browser the camera gives a file too. */
export async function pickPhotos(page: Page, files: Buffer[], by = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, by).click();
  await (await chooser).setFiles(files.map((buffer) => ({ name: 'photo', mimeType: 'image/jpeg', buffer })));
}
