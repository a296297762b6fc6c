import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { followBrowser } from './browser';
import { API_URL } from './config';
import { sync } from './device';
import { keepCopies } from './photos/offlineCopies';
import { createRealtime } from './realtime';
import { markListsStale } from './staleLists';

const BEAT_MS = 5_000;
const BEATS_WITHOUT_SOCKET = 3;
/** A fetch that followed an event may have failed. */
const BEATS_WITH_SOCKET = 60;
const AFTER_FIRST_PAINT_MS = 1_000;

const isOnline = (): boolean => sync.device.getState().online;

function catchUp(): void {
  void sync.run();
  markListsStale();
}

/** Any reply from the server puts the app back online. */
function probe(): void {
  if (!isOnline()) sync.api('GET /health').catch(() => undefined);
}

function watchConnection(): void {
  // Asking our own server also catches Wi-Fi that leads nowhere, and tells no third party about the phone.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/api/health`,
    reachabilityMethod: 'GET',
    // A server whose disk is full can still be read from, and says why it stores nothing.
    reachabilityTest: async ({ status }) => status === 200 || status === 507,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) sync.device.setState({ online: false });
    else probe();
  });
}

/** Keeps the signed-in member's work fresh until the returned function is called. */
function followServer(): () => void {
  const realtime = createRealtime(catchUp);
  let beats = 0;
  const start = setTimeout(realtime.connect, AFTER_FIRST_PAINT_MS);
  const heart = setInterval(() => {
    if (!isOnline()) return probe();
    if (AppState.currentState === 'background') return;
    void realtime.connect();
    if (++beats < (realtime.isConnected() ? BEATS_WITH_SOCKET : BEATS_WITHOUT_SOCKET)) return;
    beats = 0;
    void sync.flush();
    void sync.forMember()?.pull();
    markListsStale();
  }, BEAT_MS);
  const focus = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopWatching = sync.device.subscribe(({ online }, before) => online && !before.online && catchUp());
  const stopKeeping = keepCopies();
  void sync.run();

  return () => {
    clearTimeout(start);
    clearInterval(heart);
    focus.remove();
    stopWatching();
    stopKeeping();
    realtime.close();
  };
}

let started = false;

/** Connects sync to the network's, the app's and the server's events. */
export function goLive(): void {
  if (started) return;
  started = true;
  let stop: (() => void) | undefined;
  sync.session.subscribe(({ member }, before) => {
    if (member?.id === before.member?.id) return;
    stop?.();
    stop = member ? followServer() : undefined;
  });
  AppState.addEventListener('change', (state) => sync.setInBackground(state === 'background'));
  watchConnection();
  followBrowser();
}
