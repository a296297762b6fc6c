import type * as z from 'zod';
import { type Platform, PlatformError, type PlatformFault } from './platform';
import { accountReply, moveInReply, pairingReply, refusalReply, removalReply, unitReply } from './replies';

export const PLATFORM_TIMEOUT_MS = 8_000;
const MAX_REPLY_BYTES = 64 * 1024;

export interface PlatformLink {
  url: string;
  apiKey: string;
  timeoutMs?: number;
  /** Hears of each reply that shows whether the key works. */
  onKeyChecked?: (works: boolean) => Promise<void>;
}

/** The HTTP client for the protocol in docs/platform.md. */
export function connectPlatform({
  url,
  apiKey,
  timeoutMs = PLATFORM_TIMEOUT_MS,
  onKeyChecked,
}: PlatformLink): Platform {
  async function call<Reply>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    reply: z.ZodType<Reply>,
    body?: object,
    key?: string,
  ): Promise<Reply> {
    const { status, text } = await exchange(`${url.replace(/\/+$/, '')}${path}`, {
      method,
      headers: {
        accept: 'application/json',
        authorization: `Bearer ${apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
      },
      body: body && JSON.stringify(body),
      // A redirect would carry setup codes and resident details to an address that nobody chose.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (status === 422) throw new PlatformError('refused', parse(text, refusalReply)?.message);
    const fault = status < 200 || status > 299 ? faultOf(status) : undefined;
    if (!fault || fault === 'unauthorized') await onKeyChecked?.(!fault);
    if (fault) throw new PlatformError(fault);
    const answer = parse(text, reply);
    if (answer === undefined) throw new PlatformError('malformed');
    return answer;
  }

  const pairing = (key: string): string => `/v1/pairings/${encodeURIComponent(key)}`;
  const moveIn = (key: string): string => `/v1/move-ins/${encodeURIComponent(key)}`;
  return {
    testCredentials: () => call('GET', '/v1/account', accountReply),
    resolveUnit: (address) => call('POST', '/v1/units/resolve', unitReply, address),
    startPairing: (key, request) => call('POST', '/v1/pairings', pairingReply, request, key),
    readPairing: (key) =>
      call('GET', pairing(key), pairingReply).catch((error: unknown) => {
        if (error instanceof PlatformError && error.fault === 'not_found') return null;
        throw error;
      }),
    moveIn: (key, request) => call('POST', '/v1/move-ins', moveInReply, request, key),
    cancelPairing: (key) => call('DELETE', pairing(key), pairingReply),
    removeDevice: (key, device) => call('POST', '/v1/removals', removalReply, device, key),
    correctMoveIn: (key, correction) => call('PUT', moveIn(key), moveInReply, correction),
    withdrawMoveIn: (key) => call('DELETE', moveIn(key), moveInReply),
  };
}

/** `text` is empty when the reply is over the cap. */
async function exchange(url: string, init: RequestInit): Promise<{ status: number; text: string }> {
  try {
    const { status, body } = await fetch(url, init);
    const chunks: Uint8Array[] = [];
    let bytes = 0;
    for await (const chunk of body ?? []) {
      bytes += chunk.length;
      if (bytes > MAX_REPLY_BYTES) return { status, text: '' };
      chunks.push(chunk);
    }
    return { status, text: Buffer.concat(chunks).toString() };
  } catch (error) {
    // The cause is dropped because it can quote the request's headers.
    if (init.signal?.aborted) throw new PlatformError('timeout');
    throw new PlatformError(neverConnected((error as Error).cause) ? 'unreachable' : 'cut_off');
  }
}

/** A name with several addresses fails once for each of them. */
function neverConnected(cause: unknown): boolean {
  if (cause instanceof AggregateError) return cause.errors.every(neverConnected);
  const { syscall, code = '' } = (cause ?? {}) as NodeJS.ErrnoException;
  return syscall === 'connect' || syscall === 'getaddrinfo' || code.includes('CERT');
}

function faultOf(status: number): PlatformFault {
  if (status === 401 || status === 403) return 'unauthorized';
  if (status === 404) return 'not_found';
  if (status === 429) return 'busy';
  return status >= 500 ? 'down' : 'malformed';
}

function parse<Reply>(text: string, reply: z.ZodType<Reply>): Reply | undefined {
  try {
    return reply.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
