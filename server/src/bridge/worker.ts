import type { FastifyBaseLogger } from 'fastify';

const TICK_MS = 250;
const REST_AFTER_ERROR_MS = 10_000;

/** Does what a hub or unit needs now, and says how long to rest: Infinity when nothing is left to do. */
export type Visit = (id: string, signal: AbortSignal) => Promise<number>;

/** Visits each id at its own pace, never twice at once, so that one that hangs holds up no other. */
export interface Worker {
  wake(id: string): void;
  stop(): Promise<void>;
}

export function startWorker(
  { now, log }: { now: () => number; log: FastifyBaseLogger },
  visit: Visit,
  mostAtOnce = Infinity,
): Worker {
  const dueAt = new Map<string, number>();
  const running = new Map<string, { stopping: AbortController; done: Promise<void> }>();

  async function run(id: string, signal: AbortSignal): Promise<void> {
    const restMs = await visit(id, signal).catch((err: unknown) => {
      log.error({ err, id }, 'The bridge’s own work failed');
      return REST_AFTER_ERROR_MS;
    });
    running.delete(id);
    if (restMs < Infinity && !dueAt.has(id)) dueAt.set(id, now() + restMs);
  }

  const timer = setInterval(() => {
    for (const [id, time] of dueAt) {
      if (running.size >= mostAtOnce) return;
      if (time > now() || running.has(id)) continue;
      dueAt.delete(id);
      const stopping = new AbortController();
      running.set(id, { stopping, done: run(id, stopping.signal) });
    }
  }, TICK_MS);

  return {
    wake: (id) => void dueAt.set(id, 0),
    async stop() {
      clearInterval(timer);
      for (const { stopping } of running.values()) stopping.abort();
      await Promise.all([...running.values()].map(({ done }) => done));
    },
  };
}
