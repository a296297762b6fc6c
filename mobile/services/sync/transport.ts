import { addressOf, type AnyInput, type Call, type RouteName } from '@smart-home/domain/api/call';
import type { ErrorBody } from '@smart-home/domain/api/errors';
import type { Ports, RawReply } from './ports';
import { noReply, RequestError } from './requestError';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const UPLOAD: RouteName = 'PUT /photos/:id/file';

interface Options {
  timeoutMs?: number;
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
    input: AnyInput,
    signal: AbortSignal,
    accessToken?: string,
  ): Promise<RawReply> {
    const { method, path } = addressOf(name, input);
    const url = `${ports.baseUrl}/api${path}`;
    const headers = { ...ports.tokenStore.headers };
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    if (input.idempotencyKey) headers['Idempotency-Key'] = input.idempotencyKey;
    if (name === UPLOAD) {
      headers['Content-Type'] = 'image/jpeg';
      return ports.photoFiles.upload(input.body as string, url, { headers, signal });
    }
    const body = input.body === undefined ? undefined : JSON.stringify(input.body);
    if (body) headers['Content-Type'] = 'application/json';
    const response = await ports.fetch(url, { method, headers, body, signal });
    const serverTime = Number(response.headers.get('X-Server-Time'));
    if (serverTime) onServerTime(serverTime);
    return { status: response.status, body: await response.text() };
  }

  async function attempt(name: RouteName, input: AnyInput & Options, accessToken?: string): Promise<unknown> {
    const abort = new AbortController();
    const timeoutMs = input.timeoutMs ?? (name === UPLOAD ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    const cancel = ports.later(() => abort.abort(), timeoutMs);
    const reply = await exchange(name, input, abort.signal, accessToken)
      .then(parse)
      .catch(() => null);
    cancel();
    // A link too weak for a photo may still carry everything else.
    if (name !== UPLOAD) onReach(reply !== null && reply.status !== 503);
    if (!reply) throw noReply();
    if (reply.status >= 400) throw new RequestError(reply.status, reply.json as ErrorBody);
    return reply.json;
  }

  return (accessToken) =>
    ((name: RouteName, input: AnyInput = {}) => attempt(name, input, accessToken)) as Api;
}

/** Null for what a proxy or a Wi-Fi sign-in page said in our server's place: that is no verdict on the call. */
function parse({ status, body }: RawReply): { status: number; json: unknown } | null {
  const json: unknown = status === 204 ? {} : JSON.parse(body);
  const explained = typeof json === 'object' && json !== null && 'message' in json;
  return status < 400 || explained ? { status, json } : null;
}
