import NetInfo from '@react-native-community/netinfo';
import { sync } from './device';

/** Installing downloads the whole app, so it waits until the first screen is up. */
const INSTALL_DELAY_MS = 1_500;

/** Browsers offer service workers only over HTTPS and on localhost. Without one, starting needs the server. */
function keepAppOffline(): void {
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}

export function followBrowser(): void {
  if (!__DEV__) setTimeout(keepAppOffline, INSTALL_DELAY_MS);
  // In Chromium netinfo listens only for changes of connection quality.
  for (const name of ['online', 'offline']) window.addEventListener(name, () => void NetInfo.refresh());
  window.addEventListener('storage', ({ key, newValue }) => key && sync.notice(key, newValue));
  window.addEventListener('beforeunload', (event) => {
    const unsaved = sync.device.getState().saveState === 'failed';
    if (unsaved && sync.store.getState().queue.length > 0) event.preventDefault();
  });
}
