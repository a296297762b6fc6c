import { expect, type Page } from '@playwright/test';

/** Other live regions have a role. */
export const TOAST = '[aria-live=polite]:not([role])';

/** A toast leaves after a few seconds, which a busy machine can miss, so the page notes each one. */
export function recordToasts(page: Page) {
  return page.addInitScript((selector) => {
    const seen = new WeakSet();
    window.shownToasts = [];
    new MutationObserver(() => {
      const toast = document.querySelector(selector);
      if (!toast || seen.has(toast) || !toast.checkVisibility()) return;
      seen.add(toast);
      window.shownToasts.push(toast.textContent);
    }).observe(document, { childList: true, subtree: true });
  }, TOAST);
}

/** Passes once a toast with these words has been shown, since the page loaded or the last such check. */
export async function expectToast(page: Page, words: unknown) {
  await expect.poll(() => page.evaluate('shownToasts')).toContainEqual(words);
  await page.evaluate('shownToasts = []');
}
