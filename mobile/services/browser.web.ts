import NetInfo from '@react-native-community/netinfo';
import { engine } from './device';

export function followBrowser(): void {
  // In Chromium netinfo listens only for changes of connection quality.
  for (const name of ['online', 'offline']) window.addEventListener(name, () => void NetInfo.refresh());
  window.addEventListener('storage', ({ key, newValue }) => key && engine.notice(key, newValue));
  window.addEventListener('beforeunload', (event) => {
    const unsaved = engine.device.getState().saveState === 'failed';
    if (unsaved && engine.work.getState().entries.length > 0) event.preventDefault();
  });
}
