import type { Context } from '../../context';

const INTERVAL_MS = 1_000;

interface Watch {
  name: string;
  /** The ids of the records that wait for the platform. */
  pending: () => Promise<{ id: string }[]>;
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
    const records = await pending();
    restingUntil = new Map(records.map(({ id }) => [id, restingUntil.get(id) ?? 0]));
    for (const [id, until] of restingUntil) {
      if (until > context.now()) continue;
      restingUntil.set(id, Infinity);
      context.background.spawn(name, async () => {
        let restMs = 0;
        try {
          restMs = await follow(id);
        } finally {
          restingUntil.set(id, context.now() + restMs);
        }
      });
    }
  });
}
