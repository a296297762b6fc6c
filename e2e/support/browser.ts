import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find((file) => existsSync(file));

/** With neither the setting nor a Chromium on the PATH, Playwright uses its own. */
export const LAUNCH = { executablePath: process.env.CHROMIUM_PATH ?? onPath, args: ['--disable-gpu'] };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
