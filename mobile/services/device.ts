import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from './config';
import { createEngine, type Engine } from './engine/engine';
import { newId } from './ids';
import { photoFiles } from './photos/files';
import { vault } from './vault';

/** The engine, bound to this device. */
export const engine: Engine = createEngine({
  baseUrl: API_URL,
  fetch: (url, init) => fetch(url, init),
  storage: AsyncStorage,
  vault,
  photoFiles,
  newId,
  now: () => Date.now(),
  later(run, delayMs) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
});
