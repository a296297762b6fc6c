import { expect, type Page } from '@playwright/test';
import { button, field, text } from './app';
import { expectToast } from './toast';

export async function typeSerial(page: Page, serial: string) {
  await field(page, 'Serial or code').fill(serial);
  await button(page, 'Pair device').click();
}

/** A success names the device in a toast, and moves on. */
export const expectPaired = (page: Page) => expectToast(page, expect.stringMatching(/^Paired /));

export async function pairDevice(page: Page, serial: string) {
  await typeSerial(page, serial);
  await expectPaired(page);
}

export async function submitUnit(page: Page) {
  await button(page, 'Submit for QA').click();
  await expect(text(page, 'Submitted for QA')).toBeVisible();
  await button(page, 'Back to Today').click();
}

/** From Job Detail. */
export async function moveResidentIn(page: Page) {
  await button(page, 'Move in resident').click();
  await field(page, 'First name').fill('Noor');
  await field(page, 'Last name').fill('Haddad');
  await field(page, 'Email').fill('noor@example.com');
  await button(page, 'Move in resident').click();
  await button(page, 'Confirm move-in').click();
  await expect(text(page, 'Resident moved in')).toBeVisible();
}
