/** A phone has no tabs and no page to keep. */
export function followBrowser(): void {}
