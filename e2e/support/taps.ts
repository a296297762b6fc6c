import type { Page } from '@playwright/test';

/** How many times the page is tapped during `steps`. They must not reload it. */
export async function tapsIn(page: Page, steps: () => Promise<unknown>): Promise<number> {
  const tally = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => (counted.taps += 1), true);
    return counted;
  });
  await steps();
  return tally.evaluate(({ taps }) => taps);
}
