import * as z from 'zod';
import { type Platform, PlatformError, type PlatformFault } from './platform';

export const PLATFORM_TIMEOUT_MS = 8_000;
const MAX_REPLY_BYTES = 64 * 1024;
const MAX_MESSAGE_LENGTH = 500;

/** The platform's words are shown and stored, so they become one short line. A cut falls between words. */
const words = z.string().transform((text) => {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (line.length <= MAX_MESSAGE_LENGTH) return line;
  return `${line.slice(0, MAX_MESSAGE_LENGTH).replace(/ \S*$/, '')}…`;
});
const message = words.pipe(z.string().min(1)).catch('The platform gave no reason');
const platformId = z.string().regex(/^\P{Cc}{1,200}$/u);
const failed = z.object({ state: z.literal('failed'), message });

const accountReply = z.object({ ok: z.literal(true), demo: z.boolean().default(false) });
const unitReply = z.object({ propertyId: platformId, unitId: platformId });
const pairingReply = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('paired'), deviceId: platformId, deviceName: words.catch('') }),
  failed,
]);
const moveInReply = z.discriminatedUnion('state', [z.object({ state: z.literal('done') }), failed]);
const refusalReply = z.object({ message: words.pipe(z.string().min(1)) });

export interface PlatformLink {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

/** The HTTP client for the protocol in docs/platform.md. */
export function connectPlatform({ url, apiKey, timeoutMs = PLATFORM_TIMEOUT_MS }: PlatformLink): Platform {
  async function call<Reply>(
    path: string,
    reply: z.ZodType<Reply>,
    body?: object,
    key?: string,
  ): Promise<Reply> {
    const { status, text } = await exchange(`${url.replace(/\/+$/, '')}${path}`, {
      method: body ? 'POST' : 'GET',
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
    if (status < 200 || status > 299) throw new PlatformError(faultOf(status));
    const answer = parse(text, reply);
    if (answer === undefined) throw new PlatformError('malformed');
    return answer;
  }

  return {
    testCredentials: () => call('/v1/account', accountReply),
    resolveUnit: (address) => call('/v1/units/resolve', unitReply, address),
    startPairing: (key, request) => call('/v1/pairings', pairingReply, request, key),
    readPairing: (key) =>
      call(`/v1/pairings/${encodeURIComponent(key)}`, pairingReply).catch((error: unknown) => {
        if (error instanceof PlatformError && error.fault === 'not_found') return null;
        throw error;
      }),
    moveIn: (key, request) => call('/v1/move-ins', moveInReply, request, key),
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
  } catch {
    // The cause is dropped because it can quote the request's headers.
    throw new PlatformError(init.signal?.aborted ? 'timeout' : 'unreachable');
  }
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
