import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** While there is unsaved work, reloading or closing the page warns, and the browser's Back calls `onBack`. */
export function useBrowserExits(dirty: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  // The router resets its state for the browser's Back without asking the screens, so it is stopped
  // before that, in browsers that have the Navigation API.
  const holdBack = useEffectEvent((event: NavigateEvent) => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < (window.navigation.currentEntry?.index ?? 0);
    if (!focused || !isBack || !event.userInitiated || !event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    if (!dirty) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', (event) => holdBack(event), { signal });
    return () => listening.abort();
  }, [dirty]);
}
