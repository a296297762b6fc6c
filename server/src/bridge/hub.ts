import { WebSocket } from 'ws';
import * as z from 'zod';

/** The first with `node.dsk`. */
const API_SCHEMA = 47;
const GREETING_MS = 8_000;
/** A command to a dead device is answered only after the driver has tried every route. */
const COMMAND_MS = 60_000;
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;

const MESSAGES = {
  unreachable: 'The hub cannot be reached. Check its power and network.',
  nonsense: 'The hub’s reply could not be read. Ask an admin to check its address.',
  outdated: 'The hub’s Z-Wave JS server is too old. Ask an admin to update it.',
  refused: 'The hub refused the command. Try again, and restart the hub if it keeps happening.',
  swapped: 'A different Z-Wave controller answers at this hub’s address. Ask an admin to check it.',
  unlisted: 'This hub is no longer on the bridge’s list. Ask an admin to add it.',
};

/** It never carries the hub's own words, which can quote a PIN or a door code. */
export class HubError extends Error {
  constructor(readonly fault: keyof typeof MESSAGES) {
    super(MESSAGES[fault]);
  }
}

/** One connection to a Z-Wave JS server. Its calls reject only with a HubError. */
export interface Hub {
  homeId: number;
  ask<Result>(command: string, args: object, result: z.ZodType<Result>): Promise<Result>;
  tell(command: string, args?: object): Promise<unknown>;
  /** By node id, why its security failed. Only an event says so, and only while we are connected. */
  securityFailures: ReadonlyMap<number, number>;
  close(): void;
}

const incoming = z.discriminatedUnion('type', [
  z.object({ type: z.literal('version'), homeId: z.int(), maxSchemaVersion: z.int() }),
  z.object({
    type: z.literal('result'),
    messageId: z.string(),
    success: z.boolean(),
    result: z.unknown().optional(),
  }),
  z.object({ type: z.literal('event'), event: z.unknown() }),
]);
const joinedBadly = z.object({
  event: z.literal('node added'),
  node: z.object({ nodeId: z.int() }),
  result: z.object({ lowSecurityReason: z.int() }),
});

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function connectHub(address: string | undefined, signal: AbortSignal): Promise<Hub> {
  if (!address) throw new HubError('unlisted');
  const socket = new WebSocket(address, { maxPayload: MAX_MESSAGE_BYTES });
  const waiting = new Map<string, (outcome: unknown) => void>();
  const securityFailures = new Map<number, number>();
  let ended: HubError | undefined;
  let sent = 0;

  function end(fault: HubError['fault']): void {
    ended ??= new HubError(fault);
    signal.removeEventListener('abort', close);
    socket.terminate();
    for (const settle of waiting.values()) settle(ended);
  }
  const close = (): void => end('unreachable');

  async function reply<Result>(id: string, schema: z.ZodType<Result>, patienceMs: number): Promise<Result> {
    const timer = setTimeout(close, patienceMs);
    const outcome = ended ?? (await new Promise<unknown>((settle) => waiting.set(id, settle)));
    clearTimeout(timer);
    waiting.delete(id);
    if (outcome instanceof HubError) throw outcome;
    const { data, error } = schema.safeParse(outcome);
    if (error) throw new HubError('nonsense');
    return data;
  }

  const ask: Hub['ask'] = (command, args, result) => {
    const messageId = String((sent += 1));
    if (!ended) socket.send(JSON.stringify({ ...args, command, messageId }));
    return reply(messageId, result, COMMAND_MS);
  };

  signal.addEventListener('abort', close);
  socket.on('error', close).on('close', close);
  socket.on('message', (text) => {
    const { data: message } = incoming.safeParse(readJson(String(text)));
    if (!message) return end('nonsense');
    if (message.type === 'version') {
      return message.maxSchemaVersion < API_SCHEMA
        ? end('outdated')
        : waiting.get('version')?.(message.homeId);
    }
    if (message.type === 'result') {
      return waiting.get(message.messageId)?.(message.success ? message.result : new HubError('refused'));
    }
    const { data: event } = joinedBadly.safeParse(message.event);
    if (event) securityFailures.set(event.node.nodeId, event.result.lowSecurityReason);
  });

  try {
    const homeId = await reply('version', z.int(), GREETING_MS);
    const tell: Hub['tell'] = (command, args = {}) => ask(command, args, z.unknown());
    await tell('set_api_schema', { schemaVersion: API_SCHEMA });
    return { homeId, ask, tell, securityFailures, close };
  } catch (error) {
    close();
    throw error;
  }
}
