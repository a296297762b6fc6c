import { resolve } from 'node:path';
import * as z from 'zod';
import { readSettings, readVariables, type Settings } from '../settings';

export interface BridgeSettings extends Settings {
  bridgeKey: string;
  hubsFile: string;
}

const KEY = 'must be set to at least 32 characters, such as the output of: openssl rand -hex 24';
const variables = z.object({
  BRIDGE_KEY: z.string(KEY).min(32, KEY),
  HUBS_FILE: z.string('must name a JSON file like {"HUB-0001": "ws://10.0.4.17:3000"}'),
});

export function readBridgeSettings(env: Record<string, string | undefined>): BridgeSettings {
  const { BRIDGE_KEY, HUBS_FILE } = readVariables(variables, env);
  return { ...readSettings(env), bridgeKey: BRIDGE_KEY, hubsFile: resolve(HUBS_FILE) };
}
