import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find((file) => existsSync(file));

const DISABLED_FEATURES = [
  // Chromium draws these for each new window, even headless, at about a second of CPU a phone.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  // The flag replaces Playwright's own, so what it turns off for steady and quiet runs is repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding,HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable,ThirdPartyStoragePartitioning,AvoidCorsURLLoaderRestartOnRedirect',
  'LensOverlay,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

/** With neither the setting nor a Chromium on the PATH, Playwright uses its own. */
export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
