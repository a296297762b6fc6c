import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import Constants from 'expo-constants';

const ROOT = join(__dirname, '../..');

/** Starts the real server and points the app at it. Call it before any of the app's modules is loaded. */
export async function startRealServer() {
  const child = fork('e2e/nativeServer.ts', { cwd: ROOT, execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const nextMessage = async () => {
    const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!message) throw new Error('The server has stopped');
    return message;
  };
  const details = await nextMessage();

  Constants.expoConfig.extra = { apiUrl: details.url };
  // The phone's fetch is a native module. Node's own takes its place.
  const nodeFetch = runInThisContext('fetch');
  let signal = true;
  globalThis.fetch = (url, init) =>
    signal ? nodeFetch(url, init) : Promise.reject(new TypeError('Network request failed'));

  return {
    ...details,
    setSignal: (there: boolean) => void (signal = there),
    /** The unit as the server holds it. */
    job: () => (child.send('job'), nextMessage()),
    stop: () => (child.disconnect(), exited),
  };
}
