import * as z from 'zod';
import type { Bridge } from './context';
import type { Hub } from './hub';
import { type Node, USER_CODE_CLASS } from './network';
import { change, drop, findAll } from './store';

const DIGITS = 6;
const AVAILABLE = 0;
const ENABLED = 1;
const SILENT = 'The lock did not answer';

// A lock that does not answer gives no response, and the driver reports no error.
const slotReply = z.object({
  response: z.object({ userIdStatus: z.int(), userCode: z.unknown().optional() }).optional(),
});
const countReply = z.object({ response: z.int().max(65_535).optional() });

type Slot = z.infer<typeof slotReply>['response'];

/** Some locks report stars. Such a slot stays ours, or each new try would take one more. */
const isHidden = (slot: Slot): boolean =>
  !!slot && slot.userIdStatus !== AVAILABLE && /^\**$/.test(String(slot.userCode ?? ''));

/** Made from a random seed and the bridge's secret, so that the database alone opens no door. */
export function doorCode({ secret }: Bridge, seed: string): string {
  const number = Buffer.from(secret.derive('door code', seed), 'base64url').readUIntBE(0, 6);
  return String(number % 10 ** DIGITS).padStart(DIGITS, '0');
}

/**
 * Leaves the lock with the code of this seed, or with none of ours, and says why if it cannot. A slot is
 * ours only while it holds what we wrote there.
 */
export async function setLockCode(
  bridge: Bridge,
  hub: Hub,
  { nodeId, deviceId }: Node,
  seed: string | undefined,
): Promise<string | undefined> {
  const { db } = bridge;
  const call = <Result>(methodName: string, args: unknown[], result: z.ZodType<Result>): Promise<Result> =>
    hub.ask(
      'endpoint.invoke_cc_api',
      { nodeId, endpoint: 0, commandClass: USER_CODE_CLASS, methodName, args },
      result,
    );
  const read = async (slot: number): Promise<Slot> => (await call('get', [slot], slotReply)).response;
  let confirmed = false;

  for (const row of await findAll(db, 'codes', { deviceId })) {
    const code = doorCode(bridge, row.seed);
    const isOurs = (slot: Slot): boolean => slot?.userCode === code || isHidden(slot);
    let found = await read(row.slot);
    if (isOurs(found) && row.seed !== seed) {
      await call('clear', [row.slot], z.unknown());
      found = await read(row.slot);
      if (isOurs(found)) return 'The lock kept an old code';
    }
    if (!found) return SILENT;
    if (isHidden(found)) return 'The lock hides its codes, so they cannot be read back';
    if (!isOurs(found)) {
      await drop(db, 'codes', row);
      continue;
    }
    if (found.userIdStatus !== ENABLED) return 'The code is switched off in the lock';
    await change(db, 'codes', row, { confirmed: 1 });
    confirmed = true;
  }
  if (!seed || confirmed) return undefined;

  const slots = (await call('getUsersCount', [], countReply)).response;
  if (slots === undefined) return SILENT;
  for (let slot = 1; slot <= slots; slot += 1) {
    const found = await read(slot);
    if (!found) return SILENT;
    if (found.userIdStatus !== AVAILABLE) continue;
    const row = { deviceId, slot, seed };
    const code = doorCode(bridge, seed);
    await db
      .replaceInto('codes')
      .values({ ...row, confirmed: 0 })
      .execute();
    await call('set', [slot, ENABLED, code], z.unknown());
    const written = await read(slot);
    if (written?.userCode !== code || written.userIdStatus !== ENABLED)
      return 'The lock did not take the code';
    await db
      .replaceInto('codes')
      .values({ ...row, confirmed: 1 })
      .execute();
    return undefined;
  }
  return 'The lock has no empty slot';
}
