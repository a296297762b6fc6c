import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '@/hooks/useSync';
import type * as Bundle from './webBundle';

export const useLater = create<{ code?: typeof Bundle; failed?: boolean }>(() => ({}));

export async function loadLaterCode(): Promise<typeof Bundle> {
  const code = await import('./webBundle').catch((cause: unknown) => {
    throw new Error('Part of the app did not arrive. Check your connection, then reload the page.', {
      cause,
    });
  });
  useLater.setState({ code });
  return code;
}

export const useLaterCode = (): typeof Bundle | undefined => useLater(({ code }) => code);

export function fetchLaterCode(): void {
  useLater.setState({ failed: false });
  loadLaterCode().catch(() => useLater.setState({ failed: true }));
}

/** Fetches it once a screen is painted, so that any other opens at once, and after the signal has gone. */
export function useFetchLaterCode(): void {
  const online = useOnline();
  useEffect(() => {
    // The second frame begins only when the first has been painted.
    requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(fetchLaterCode)));
  }, [online]);
}
