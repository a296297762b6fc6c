import { setTimeout as delay } from 'node:timers/promises';
import type { Pending } from './platform';

const POLL_MS = 200;

/** Asks again while a pairing or removal is pending. For checks and tests. */
export async function settled<Answer extends { state: string }>(
  ask: () => Promise<Answer | Pending | null>,
  patienceMs: number,
  onPending?: (answer: Pending) => unknown,
): Promise<Answer> {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    const answer = await ask();
    if (!answer) throw new Error('The platform does not know the key');
    if (answer.state !== 'pending') return answer as Answer;
    if (Date.now() > deadline)
      throw new Error(`Still pending: ${(answer as Pending).message ?? 'no message'}`);
    await onPending?.(answer as Pending);
    await delay(POLL_MS);
  }
}
