import { readFile } from 'node:fs/promises';
import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod';
import { deviceKey, readLabel } from '../labels/readLabel';
import { using } from '../settings';

export interface HubList {
  addressOf(hubId: string): Promise<string | undefined>;
  /** The listed serial that a scanned or typed label stands for. */
  find(code: string): Promise<string | undefined>;
}

const hubsFile = z.record(
  z.string().regex(/^\P{Cc}{4,64}$/u),
  z
    .url({ protocol: /^wss?$/, error: 'Each hub needs an address like ws://10.0.4.17:3000' })
    .regex(/^[^#]*$/, 'An address cannot have a #'),
  'Give a JSON object from hub serial (4–64 characters) to address',
);

async function read(path: string): Promise<Map<string, string>> {
  const { data, error } = hubsFile.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (error) throw new Error(z.prettifyError(error));
  return new Map(Object.entries(data));
}

async function identityOf(text: string): Promise<string> {
  const label = await readLabel(text, 'hub');
  return ('refusal' in label ? null : deviceKey(label)) ?? text.trim();
}

/** The file is read at each use. While it is broken, as in the middle of an edit, the last good list holds. */
export async function openHubList(path: string, log: FastifyBaseLogger): Promise<HubList> {
  let hubs = await using('HUBS_FILE', () => read(path));
  let lastFault = '';

  async function current(): Promise<Map<string, string>> {
    try {
      hubs = await read(path);
      lastFault = '';
    } catch (error) {
      const { message } = error as Error;
      if (message !== lastFault) log.error(`Check HUBS_FILE: ${message}`);
      lastFault = message;
    }
    return hubs;
  }

  return {
    addressOf: async (hubId) => (await current()).get(hubId),
    async find(code) {
      const wanted = await identityOf(code);
      for (const serial of (await current()).keys()) if ((await identityOf(serial)) === wanted) return serial;
      return undefined;
    },
  };
}
