import type { Page } from '@playwright/test';
import { field } from './app';

export const reviewed = (page: Page, title: string) => page.getByRole('group', { name: title, exact: true });

export const verdict = (page: Page, title: string, name: 'Approve' | 'Reject') =>
  reviewed(page, title).getByRole('radio', { name });

export async function rejectTask(page: Page, title: string, comment: string) {
  await verdict(page, title, 'Reject').click();
  await field(reviewed(page, title), 'Comment').fill(comment);
}
