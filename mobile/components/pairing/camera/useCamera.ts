import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraState = 'starting' | 'ready' | 'denied' | 'broken';

async function start(ask: boolean): Promise<CameraState> {
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'ready' : 'denied';
}

/** Asks for the camera at once, and looks again when the user comes back from the settings. */
export function useCamera(): { state: CameraState; onBroken: () => void } {
  const [state, setState] = useState<CameraState>('starting');
  const onBroken = useCallback(() => setState('broken'), []);

  useEffect(() => {
    start(true).then(setState, onBroken);
  }, [onBroken]);

  useEffect(() => {
    if (state !== 'denied') return;
    const listener = AppState.addEventListener('change', (now) => {
      if (now === 'active') start(false).then(setState, onBroken);
    });
    return () => listener.remove();
  }, [state, onBroken]);

  return { state, onBroken };
}
