import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD, testJpeg } from '../../server/src/testing/crew';

type Scope = Page | Locator;

/** A string must be the whole name; a pattern may be part of it. */
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });

/** Screens beneath the top one stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const jobCard = (page: Page, unit: string) => button(page, new RegExp(`^Unit ${unit}\\b`));
export const taskRow = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** Opens a drawer row from any screen, without reloading. */
export async function openSection(page: Page, label: string) {
  const menu = page.getByRole('navigation');
  // A narrow screen has one of the two buttons, and each tap either goes back a screen or opens the menu.
  while (page.viewportSize()!.width < 768 && !(await menu.isVisible())) {
    const address = page.url();
    await button(page, /^(Back|Open menu)$/).click();
    const hasMoved = async () => page.url() !== address || (await menu.isVisible());
    await expect.poll(hasMoved, { intervals: [25] }).toBe(true);
  }
  await button(menu, new RegExp(`^${label}`)).click();
}

export async function addPhoto(page: Page, jpeg?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg ?? (await testJpeg()) });
}
