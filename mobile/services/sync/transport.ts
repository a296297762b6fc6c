import { addressOf, type AnyInput, type Call, type RouteName } from '@smart-home/domain/api/call';
import type { ErrorBody } from '@smart-home/domain/api/errors';
import type { Ports, RawReply } from './ports';
import { noReply, RequestError } from './requestError';

const TIMEOUT_MS = 15_000;
/** Once a reply has begun, a slow link gets this long to carry the rest. */
const DOWNLOAD_MS = 120_000;
/** A whole photo may sit in the network's buffers. It is given the time that it takes at 10 kB/s. */
const SLOW_BYTES_PER_MS = 10;
const UPLOAD: RouteName = 'PUT /photos/:id/file';

interface Options {
  /** How long the call may show no sign of life. */
  timeoutMs?: number;
  /** The `revisionOf` the phone's copy of the job, which lets the server leave out what has not changed. */
  heldRevision?: string;
  onTimeout?: () => void;
  /** For an upload. */
  onProgress?: (sent: number, total: number) => void;
}

/** The phone's client. An upload's body is the id of a kept photo. */
export type Api = Call<Options, string>;

/** Gives a client that makes one attempt at each call, and throws only RequestError. */
export type Transport = (accessToken?: string) => Api;

interface Observer {
  onReach: (reached: boolean) => void;
  onServerTime: (time: number) => void;
}

export function createTransport(ports: Ports, { onReach, onServerTime }: Observer): Transport {
  async function exchange(
    name: RouteName,
    input: AnyInput & Options,
    accessToken?: string,
  ): Promise<RawReply> {
    const { method, path } = addressOf(name, input);
    const url = `${ports.baseUrl}/api${path}`;
    const headers = { ...ports.tokenStore.headers };
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    if (input.idempotencyKey) headers['Idempotency-Key'] = input.idempotencyKey;
    if (input.heldRevision) headers['X-Held-Revision'] = input.heldRevision;

    const { timeoutMs = TIMEOUT_MS } = input;
    const abort = new AbortController();
    const { signal } = abort;
    const giveUp = (): void => {
      input.onTimeout?.();
      abort.abort();
    };
    let cancel = ports.later(giveUp, timeoutMs);
    const extend = (delayMs: number): void => {
      cancel();
      cancel = ports.later(giveUp, delayMs);
    };

    try {
      if (name === UPLOAD) {
        headers['Content-Type'] = 'image/jpeg';
        const onProgress = (sent: number, total: number): void => {
          extend(timeoutMs + total / SLOW_BYTES_PER_MS);
          input.onProgress?.(sent, total);
        };
        return await ports.photoFiles.upload(input.body as string, url, { headers, signal, onProgress });
      }
      const body = input.body === undefined ? undefined : JSON.stringify(input.body);
      if (body) headers['Content-Type'] = 'application/json';
      const response = await ports.fetch(url, { method, headers, body, signal });
      const serverTime = response.headers.get('X-Server-Time');
      if (Number(serverTime)) onServerTime(Number(serverTime));
      extend(DOWNLOAD_MS);
      return { status: response.status, serverTime, body: await response.text() };
    } finally {
      cancel();
    }
  }

  async function attempt(name: RouteName, input: AnyInput, accessToken?: string): Promise<unknown> {
    const reply = await exchange(name, input, accessToken)
      .then(parse)
      .catch(() => null);
    // A link too weak for a photo may still carry everything else.
    if (name !== UPLOAD) onReach(reply !== null && reply.status !== 503);
    if (!reply) throw noReply();
    if (reply.status >= 400) throw new RequestError(reply.status, reply.json as ErrorBody);
    return reply.json;
  }

  return (accessToken) =>
    ((name: RouteName, input: AnyInput = {}) => attempt(name, input, accessToken)) as Api;
}

/**
 * Null for what a proxy or a Wi-Fi sign-in page said in our server's place. Only a reply with our server's time
 * may accept or refuse a call. A failure does neither, so its message is shown whoever wrote it.
 */
function parse({ status, serverTime, body }: RawReply): { status: number; json: unknown } | null {
  const json: unknown = JSON.parse(body);
  const explained = typeof json === 'object' && json !== null && 'message' in json;
  const isOurs = Number(serverTime) > 0;
  return (status < 400 ? isOurs : explained && (isOurs || status >= 500)) ? { status, json } : null;
}
