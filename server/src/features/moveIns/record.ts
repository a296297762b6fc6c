import { withHistory } from '@smart-home/domain/rules/history';
import { completeMoveIn, undoMoveIn } from '@smart-home/domain/rules/moveIn';
import type { HistoryEntry } from '@smart-home/domain/schemas/history';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { saveJob } from '../jobs/save';
import { readActor } from '../organizations/queries';

export type StoredMoveIn = Tables['moveIns'];

/** A move-in, read after its job was locked. */
export interface Held {
  tx: Tx;
  job: JobDetail;
  moveIn: StoredMoveIn;
}

const DETAILS: Record<keyof Resident, string> = {
  firstName: 'first name',
  lastName: 'last name',
  email: 'email',
  phone: 'phone',
  moveInDate: 'date',
};

const SETTLED = { change: null, correction: null, message: null, refusal: null } as const;
const BY_HAND = 'Checked on the platform by hand.';

/** The names of the details that differ. The history keeps these, and never the details. */
export function differences(a: Resident, b: Resident): string[] {
  return (Object.keys(DETAILS) as (keyof Resident)[]).flatMap((key) =>
    a[key] === b[key] ? [] : DETAILS[key],
  );
}

export const isUnsent = ({ state, sends }: StoredMoveIn): boolean => state === 'pending' && sends === 0;
export const isWaiting = ({ state, change }: StoredMoveIn): boolean => state === 'pending' || change !== null;

export function readMoveIn(db: Db, id: string): Promise<StoredMoveIn> {
  return db
    .selectFrom('moveIns')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('move-in'));
}

export async function saveMoveIn(
  { tx, job, moveIn }: Held,
  change: Partial<StoredMoveIn>,
  jobAfter = job,
): Promise<void> {
  await tx.db.updateTable('moveIns').set(change).where('id', '=', moveIn.id).execute();
  await saveJob(tx, job, jobAfter);
}

export async function recordDone(held: Held): Promise<void> {
  await saveMoveIn(held, { ...SETTLED, state: 'done' }, await withResident(held));
}

export async function recordCorrected(
  held: Held,
  resident: Resident,
  by: string,
  byHand = false,
): Promise<void> {
  const reason = `Changed: ${differences(held.moveIn, resident).join(', ') || 'nothing'}. ${byHand ? BY_HAND : ''}`;
  const job = await noted(held.tx, await withResident(held), 'move_in_corrected', by, reason.trim());
  await saveMoveIn(held, { ...SETTLED, ...resident, state: 'done' }, job);
}

export async function recordWithdrawn(held: Held, by: string, byHand = false): Promise<void> {
  const { tx, job, moveIn } = held;
  const vacated = moveIn.state === 'done' ? undoMoveIn(job, tx.now) : job;
  const reason = isUnsent(moveIn) ? 'It had not reached the platform.' : byHand ? BY_HAND : '';
  const change = { ...SETTLED, state: 'failed', withdrawn: 1, message: 'The move-in was withdrawn' } as const;
  await saveMoveIn(held, change, await noted(tx, vacated, 'move_in_withdrawn', by, reason));
}

export async function noted(
  tx: Tx,
  job: JobDetail,
  kind: HistoryEntry['kind'],
  by: string,
  reason = '',
): Promise<JobDetail> {
  return withHistory(job, { kind, title: 'Move-in', reason }, await readActor(tx, by));
}

async function withResident({ tx, job, moveIn }: Held): Promise<JobDetail> {
  return moveIn.state === 'done' ? job : completeMoveIn(job, await readActor(tx, moveIn.requestedBy));
}
