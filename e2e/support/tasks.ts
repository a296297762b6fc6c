import type { Page } from '@playwright/test';
import { jobCard, taskRow } from './app';

/** From Today, by tapping, as an installer would. */
export async function openTask(page: Page, job: { unitLabel: string }, title: string) {
  await jobCard(page, job.unitLabel).click();
  await taskRow(page, title).click();
}
