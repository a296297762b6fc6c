import { hasRole } from '@smart-home/domain/rules/roles';
import type { Member } from '@smart-home/domain/schemas/account';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import { fromJson } from '../../db/rows';
import { errors } from '../../http/errors';
import {
  differences,
  type Held,
  isUnsent,
  isWaiting,
  noted,
  recordCorrected,
  recordWithdrawn,
  saveMoveIn,
  type StoredMoveIn,
} from './record';

// A change to a move-in that the platform may have is stored first. That stops the resends, and the record
// follows once the platform, or a manager who has looked there, says that the change is made.

export async function correctMoveIn(held: Held, resident: Resident, caller: Member): Promise<void> {
  const { tx, job, moveIn } = held;
  if (moveIn.state === 'failed') throw errors.wrongState('This move-in has ended. Send a new one.');
  const changed = differences(fromJson<Resident>(moveIn.correction) ?? moveIn, resident);
  if (moveIn.change === 'withdrawal') throw errors.wrongState('This move-in is being withdrawn');
  if (changed.length === 0) return;
  if (isUnsent(moveIn)) {
    const reason = `Changed before it was sent: ${changed.join(', ')}.`;
    return saveMoveIn(held, resident, await noted(tx, job, 'move_in_corrected', caller.id, reason));
  }
  // Were a second correction refused, nobody would know whether the first had arrived.
  if (moveIn.change)
    throw errors.wrongState('An earlier correction is still waiting. Settle that one first.');
  await ask(held, caller, {
    change: 'correction',
    correction: JSON.stringify(resident),
    revision: moveIn.revision + 1,
  });
}

export async function withdrawMoveIn(held: Held, caller: Member): Promise<void> {
  const { moveIn } = held;
  if (moveIn.state === 'failed' || moveIn.change === 'withdrawal') return;
  await (isUnsent(moveIn) ? recordWithdrawn(held, caller.id) : ask(held, caller, { change: 'withdrawal' }));
}

async function ask(held: Held, caller: Member, change: Partial<StoredMoveIn>): Promise<void> {
  if (!hasRole(caller.role, 'manager')) {
    throw errors.wrongState('The platform may have this move-in, so only a manager can change it');
  }
  await saveMoveIn(held, {
    ...change,
    changedBy: caller.id,
    changedAt: held.tx.now,
    message: null,
    refusal: null,
  });
}

/** A manager's word on whether the waiting change is made on the platform. */
export async function settleByHand(
  held: Held,
  { change, made }: { change: StoredMoveIn['change']; made: boolean },
  caller: Member,
): Promise<void> {
  const { moveIn } = held;
  if (moveIn.change !== change) throw errors.wrongState(`That ${change} is no longer waiting`);
  const correction = fromJson<Resident>(moveIn.correction);
  if (!made) return saveMoveIn(held, withoutChange(moveIn));
  if (change === 'correction' && correction) return recordCorrected(held, correction, caller.id, true);
  await recordWithdrawn(held, caller.id, true);
}

/** Drops the waiting change. A correction that a withdrawal had overtaken is still unanswered, and waits again. */
export function withoutChange({ change, correction }: StoredMoveIn): Partial<StoredMoveIn> {
  const resumes = change === 'withdrawal' && correction !== null;
  return { message: null, ...(resumes ? { change: 'correction' } : { change: null, correction: null }) };
}

/** Earlier tries hold the same person's details, so they go too. */
export async function eraseResident(held: Held, caller: Member): Promise<void> {
  const { tx, job, moveIn } = held;
  if (isWaiting(moveIn)) {
    throw errors.wrongState('This move-in is waiting for the platform. Erase it once that is settled.');
  }
  if (moveIn.firstName === '') return;
  const erased = { firstName: '', lastName: '', email: null, phone: null, refusal: null };
  await tx.db
    .updateTable('moveIns')
    .set(erased)
    .where('jobId', '=', job.id)
    .where('attempt', '<', moveIn.attempt)
    .execute();
  await saveMoveIn(held, erased, await noted(tx, job, 'resident_erased', caller.id));
}
