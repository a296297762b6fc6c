import { useEffect, useEffectEvent } from 'react';

/**
 * While `active`, the browser's Back calls `onBack` and goes nowhere. The router resets its state for Back
 * without asking the screens, so it is stopped before that, in browsers that have the Navigation API.
 */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  const hold = useEffectEvent((event: NavigateEvent) => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < (window.navigation.currentEntry?.index ?? 0);
    if (!isBack || !event.userInitiated || !event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    window.navigation?.addEventListener('navigate', (event) => hold(event), { signal: listening.signal });
    return () => listening.abort();
  }, [active]);
}
