import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { mayOpenCamera } from './permission';
import type { CameraFault } from './props';

interface Camera {
  state: 'starting' | 'ready' | CameraFault;
  onFault: (fault: CameraFault) => void;
  restart: () => void;
}

/** Asks for the camera at once. After a fault it looks again when the user comes back to the app. */
export function useCamera(): Camera {
  const [state, setState] = useState<Camera['state']>('starting');
  const start = useCallback((ask: boolean) => {
    mayOpenCamera(ask).then(
      (may) => setState(may ? 'ready' : 'denied'),
      () => setState('broken'),
    );
  }, []);

  useEffect(() => start(true), [start]);

  useEffect(() => {
    if (state !== 'denied' && state !== 'broken') return;
    const listener = AppState.addEventListener('change', (now) => now === 'active' && start(false));
    return () => listener.remove();
  }, [state, start]);

  return { state, onFault: setState, restart: () => start(true) };
}
