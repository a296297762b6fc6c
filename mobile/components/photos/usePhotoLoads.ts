import { useCallback, useMemo, useState } from 'react';
import { useOnline } from '@/hooks/useSync';
import type { LoadState } from './WatchedPhoto';

interface Load {
  state?: LoadState;
  /** The key of its WatchedPhoto. */
  attempt: number;
}

export interface PhotoLoads {
  of: (name: string) => Load;
  report: (name: string, state: LoadState) => void;
  /** Loads the failed ones again. That also happens when the connection returns. */
  retry: () => void;
}

const UNTRIED: Load = { attempt: 0 };

/** How far each photo on a screen has got, by a name that the screen gives it. */
export function usePhotoLoads(): PhotoLoads {
  const [loads, setLoads] = useState<Record<string, Load>>({});
  const report = useCallback((name: string, state: LoadState) => {
    setLoads((all) => ({ ...all, [name]: { ...(all[name] ?? UNTRIED), state } }));
  }, []);
  const retry = useCallback(() => {
    const again = (load: Load): Load => (load.state === 'failed' ? { attempt: load.attempt + 1 } : load);
    setLoads((all) => Object.fromEntries(Object.entries(all).map(([name, load]) => [name, again(load)])));
  }, []);

  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online) retry();
  }
  return useMemo(() => ({ of: (name) => loads[name] ?? UNTRIED, report, retry }), [loads, report, retry]);
}
