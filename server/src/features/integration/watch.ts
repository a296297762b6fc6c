import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from '../../context';

const INTERVAL_MS = 1_000;
const LONGEST_REST_MS = 5 * 60_000;

/** The longer something has waited for the platform, the less often it is asked about. */
export function restAfter(waitedMs: number, leastMs: number): number {
  return Math.min(Math.max(waitedMs / 20, leastMs), LONGEST_REST_MS);
}

/** Less than the phone's polling interval, so a platform that hangs holds up no screen. */
const PATIENCE_MS = 2_000;

/** Waits a moment for a call to the platform, and then lets it go on in the background. */
export async function waitBriefly(context: Context, asking: Promise<unknown>): Promise<void> {
  context.background.spawn('Asking the platform', () => asking);
  await Promise.race([asking, delay(PATIENCE_MS, undefined, { ref: false })]);
}

interface Watch {
  name: string;
  /** The records that wait for the platform. One whose `stage` has changed is asked about at once. */
  pending: () => Promise<{ id: string; stage: string | null }[]>;
  /** Asks the platform about one, and says how long to leave it alone afterwards. */
  follow: (id: string) => Promise<number>;
}

/**
 * Follows what the platform has yet to answer, with no phone asking. The database holds the list, so it
 * survives a restart. Each record goes at its own pace, so a call that hangs holds up no other.
 */
export function watchPending(context: Context, { name, pending, follow }: Watch): void {
  let restingUntil = new Map<string, number>();
  context.background.every(name, INTERVAL_MS, async () => {
    const records = (await pending()).map(({ id, stage }) => ({ id, key: `${id} ${stage}` }));
    restingUntil = new Map(records.map(({ key }) => [key, restingUntil.get(key) ?? 0]));
    for (const { id, key } of records) {
      if ((restingUntil.get(key) ?? 0) > context.now()) continue;
      restingUntil.set(key, Infinity);
      context.background.spawn(name, async () => {
        let restMs = 0;
        try {
          restMs = await follow(id);
        } finally {
          restingUntil.set(key, context.now() + restMs);
        }
      });
    }
  });
}
