import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from './config';
import { createSync, type SyncService } from './sync/sync';
import { newId } from './ids';
import { photoFiles } from './photos/files';
import { tokenStore } from './tokenStore';

/** Sync, bound to this device. */
export const sync: SyncService = createSync({
  baseUrl: API_URL,
  fetch: (url, init) => fetch(url, init),
  storage: AsyncStorage,
  tokenStore,
  photoFiles,
  newId,
  now: () => Date.now(),
  later(run, delayMs) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
});
