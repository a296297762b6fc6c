import type { ErrorBody } from '@smart-home/domain/schemas/fields';
import type { Ports, RawReply } from './ports';
import { noReply, RequestError } from './requestError';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Without `/api`. */
  path: string;
  body?: unknown;
  /** Sends this photo's file as the body. */
  photoId?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export type Send = <Reply>(call: Call, accessToken?: string) => Promise<Reply>;

interface Observer {
  onReach: (reached: boolean) => void;
  onServerTime: (time: number) => void;
}

/** One attempt at one call. Throws only RequestError. */
export function createTransport(ports: Ports, { onReach, onServerTime }: Observer): Send {
  async function exchange(call: Call, signal: AbortSignal, accessToken?: string): Promise<RawReply> {
    const url = `${ports.baseUrl}/api${call.path}`;
    const headers = { ...ports.tokenStore.headers };
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    if (call.idempotencyKey) headers['Idempotency-Key'] = call.idempotencyKey;
    if (call.photoId) {
      headers['Content-Type'] = 'image/jpeg';
      return ports.photoFiles.upload(call.photoId, url, { headers, signal });
    }
    const body = call.body === undefined ? undefined : JSON.stringify(call.body);
    if (body) headers['Content-Type'] = 'application/json';
    const response = await ports.fetch(url, { method: call.method, headers, body, signal });
    const serverTime = Number(response.headers.get('X-Server-Time'));
    if (serverTime) onServerTime(serverTime);
    return { status: response.status, body: await response.text() };
  }

  return async <Reply>(call: Call, accessToken?: string): Promise<Reply> => {
    const abort = new AbortController();
    const timeoutMs = call.timeoutMs ?? (call.photoId ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    const cancel = ports.later(() => abort.abort(), timeoutMs);
    const reply = await exchange(call, abort.signal, accessToken)
      .then(parse)
      .catch(() => null);
    cancel();
    // A link too weak for a photo may still carry everything else.
    if (!call.photoId) onReach(reply !== null && reply.status !== 503);
    if (!reply) throw noReply();
    if (reply.status >= 400) throw new RequestError(reply.status, reply.json as ErrorBody);
    return reply.json as Reply;
  };
}

/** Null for what a proxy or a Wi-Fi sign-in page said in our server's place: that is no verdict on the call. */
function parse({ status, body }: RawReply): { status: number; json: unknown } | null {
  const json: unknown = status === 204 ? {} : JSON.parse(body);
  const explained = typeof json === 'object' && json !== null && 'message' in json;
  return status < 400 || explained ? { status, json } : null;
}
