import { useEffect, useState } from 'react';
import { serverNow } from '@/services/edits';

/** The server's time, read again at each interval. Counting ticks would fall behind while the phone sleeps. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
