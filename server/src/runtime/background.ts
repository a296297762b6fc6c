import type { FastifyBaseLogger } from 'fastify';

type Work = () => Promise<unknown>;

/** Work outside any request. A failure is logged, and shutdown waits for what is running. */
export interface Background {
  /** Runs at start-up and then at each interval, never overlapping itself. Every process runs it. */
  every(name: string, intervalMs: number, work: Work): void;
  /** Runs once, without holding up the caller. */
  spawn(name: string, work: Work): void;
  start(): void;
  /** Runs all periodic work now and waits until nothing is running. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function createBackground(log: FastifyBaseLogger): Background {
  const periodic: { intervalMs: number; tick: () => void }[] = [];
  const running = new Set<Promise<unknown>>();
  let timers: NodeJS.Timeout[] = [];

  function spawn(name: string, work: Work): void {
    const run = Promise.resolve()
      .then(work)
      .catch((err: unknown) => log.error({ err }, `${name} failed`))
      .finally(() => running.delete(run));
    running.add(run);
  }

  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    spawn,
    every(name, intervalMs, work) {
      let busy = false;
      const tick = (): void => {
        if (busy) return;
        busy = true;
        spawn(name, () => work().finally(() => (busy = false)));
      };
      periodic.push({ intervalMs, tick });
    },
    start() {
      timers = periodic.map(({ tick, intervalMs }) => setInterval(tick, intervalMs));
      for (const { tick } of periodic) tick();
    },
    async runAll() {
      await idle();
      for (const { tick } of periodic) tick();
      await idle();
    },
    async stop() {
      timers.forEach(clearInterval);
      await idle();
    },
  };
}
