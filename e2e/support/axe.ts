import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { TOAST } from './toast';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

// Runs in the page.
async function seriousFaults(toast: string) {
  // Contrast is judged with the real font, and not in the middle of a toast's fade.
  await document.fonts.ready;
  const opaque = document.head.appendChild(document.createElement('style'));
  opaque.textContent = `${toast} { opacity: 1 !important }`;
  // A rule's impact is fixed, so the lesser rules could never fail a test. `getRules` leaves the impact out.
  const lesser = axe._audit.rules.filter(({ impact }) => impact === 'minor' || impact === 'moderate');
  const rules = Object.fromEntries(lesser.map(({ id }) => [id, { enabled: false }]));
  const { violations } = await axe.run({ rules, resultTypes: ['violations'], selectors: false });
  opaque.remove();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Fails on any serious or critical fault. With SCREENSHOTS set to a folder, it also saves the screen there. */
export async function expectAccessible(page: Page, screen: string) {
  // A sheet gets its role in an effect, just after it is first drawn.
  await expect(page.locator('[aria-modal]:not([role], [aria-hidden=true])')).toHaveCount(0);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${screen}.png`) });
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(`${AXE};0`);
  expect(await page.evaluate(seriousFaults, TOAST), `Accessibility of ${screen}`).toEqual([]);
}
