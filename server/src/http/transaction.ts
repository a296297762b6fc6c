import type { Actor } from '@smart-home/domain/rules/tasks';
import { type Tx, write } from '../db/write';
import type { MemberRequest } from './handler';
import { type Storable, once } from './idempotency';

/** A request inside its transaction. It has no `context`, which keeps mail and the platform out of reach. */
export type InTransaction<Request = MemberRequest> = Omit<Request, 'context' | 'http'> & {
  tx: Tx;
  actor: Actor;
};

interface Steps<Request, Loaded, Outcome, Result> {
  /** Locks what the write needs, and checks that the caller may touch it. */
  load?(request: InTransaction<Request>): Promise<Loaded>;
  /** Makes the change. A repeat under the same Idempotency-Key skips this, and gets the first outcome. */
  act(request: InTransaction<Request>, loaded: Loaded): Promise<Outcome>;
  /** Reads the record as it now stands. */
  reply(request: InTransaction<Request>, outcome: Outcome, loaded: Loaded): Result | Promise<Result>;
}

/** The handler of a route that is one write. */
export function transaction<Request extends MemberRequest, Loaded, Outcome extends Storable, Result>(
  steps: Steps<Request, Loaded, Outcome, Result>,
): (request: Request) => Promise<Result> {
  return (request) => transact(request, steps);
}

/** For a handler that also has slow work to do, such as a call to the platform, before or after its write. */
export function transact<Request extends MemberRequest, Loaded, Outcome extends Storable, Result>(
  request: Request,
  { load, act, reply }: Steps<Request, Loaded, Outcome, Result>,
): Promise<Result> {
  const { context, caller } = request;
  return write(context, async (tx) => {
    const actor = { memberId: caller.id, memberName: caller.displayName, now: tx.now };
    const inside = { ...request, db: tx.db, tx, actor };
    const loaded = (await load?.(inside)) as Loaded;
    return reply(inside, await once(tx, request, () => act(inside, loaded)), loaded);
  });
}
