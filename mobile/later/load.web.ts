import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '@/hooks/useSync';
import { useSession } from '@/stores/session';
import type * as Bundle from './webBundle';

export const useLater = create<{ code?: typeof Bundle; failed?: boolean }>(() => ({}));

export async function loadLaterCode(): Promise<typeof Bundle> {
  const code = await import('./webBundle');
  useLater.setState({ code });
  return code;
}

export const useLaterCode = (): typeof Bundle | undefined => useLater(({ code }) => code);

export function fetchLaterCode(): void {
  useLater.setState({ failed: false });
  loadLaterCode().catch(() => useLater.setState({ failed: true }));
}

/** Fetches it once the first screen is painted, so that any other opens at once, and after the signal has gone. */
export function FetchLaterCode(): null {
  const session = useSession(({ state }) => state);
  const online = useOnline();
  useEffect(() => {
    if (session !== 'loading') requestAnimationFrame(() => setTimeout(fetchLaterCode));
  }, [session, online]);
  return null;
}
