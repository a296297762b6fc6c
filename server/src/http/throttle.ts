import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { clientAddress } from './address';
import { errors } from './errors';
import { SERVER_LIMITS } from './limits';

const REST_MS = 50;
const HOLD_MS = 1_000;

/** Bounds the hashing and writing that people with no session can ask of this process. */
export interface Throttle {
  /** Runs one piece of work at a time. Addresses take turns, and one that has used up its allowance is refused. */
  inTurn<Result>(address: string, work: () => Promise<Result>): Promise<Result>;
  /** For work that signed no one in. A crew's sign-ins are free, however many share an address. */
  charge(address: string): Promise<void>;
}

export function createThrottle(): Throttle {
  const allowance = new RateLimiterMemory({ points: SERVER_LIMITS.addressAttemptsPerMinute, duration: 60 });
  const queues = new Map<string, LimitFunction>();
  const turns = pLimit(1);
  let rested = Promise.resolve();

  async function takeTurn<Result>(address: string, work: () => Promise<Result>): Promise<Result> {
    const isSpent = (await allowance.get(address))?.remainingPoints === 0;
    if (isSpent || turns.pendingCount >= SERVER_LIMITS.waitingAddresses) throw errors.tooManyAttempts(1);
    return turns(() => rested.then(work));
  }

  return {
    inTurn(address, work) {
      const queue = queues.get(address) ?? pLimit(1);
      queues.set(address, queue);
      return queue(() =>
        takeTurn(address, work).finally(() => queue.pendingCount === 0 && queues.delete(address)),
      );
    },
    async charge(address) {
      rested = sleep(REST_MS);
      await allowance.penalty(address);
    },
  };
}

/** A flood that is answered at once comes straight back, and even cheap replies would then fill the process. */
export function holdFloodReplies(api: FastifyInstance): void {
  const replies = new RateLimiterMemory({ points: SERVER_LIMITS.promptRepliesPerSecond, duration: 1 });
  api.addHook('onSend', (request, reply, payload, done) => {
    if (request.getDecorator('caller')) return done(null, payload);
    void replies.penalty(clientAddress(request)).then(async ({ remainingPoints }) => {
      if (remainingPoints === 0 || reply.statusCode === 429) await sleep(HOLD_MS);
      done(null, payload);
    });
  });
}
