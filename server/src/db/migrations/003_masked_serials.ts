import type { Kysely } from 'kysely';
import { hideCodes } from '../../labels/hideCodes';
import { type Label, MASK } from '../../labels/label';
import { deviceKey, readLabel } from '../../labels/readLabel';
import { unknownCode } from '../../labels/serial';
import { batches } from '../rows';
import type { Step } from './step';

interface Shown {
  serial: string;
  message: string | null;
  deviceName: string | null;
}

/** The columns as they were at this step. */
type Db = Kysely<{
  pairings: Shown & { id: string; jobId: string; deviceKey: string | null; hasSecret: number };
  reviews: { jobId: string; round: number; evidence: string };
  jobs: { id: string; version: number };
  idempotencyKeys: { outcome: string };
}>;

const DSK_WITHOUT_PIN = /^\d{5}(-\d{5}){6}$/;

/** 0.1.0 stored any label that it did not recognize whole, secrets included. */
export const maskedSerials: Step = async (untyped) => {
  const db = untyped as Db;
  const changed = new Set([...(await maskPairings(db)), ...(await maskEvidence(db))]);
  // Phones replace their copies when the version rises.
  for (const ids of batches([...changed])) {
    await db
      .updateTable('jobs')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', 'in', ids)
      .execute();
  }
};

/** How a stored serial reads today, or undefined when it reads the same. */
async function reread({ serial }: Shown): Promise<Label | undefined> {
  if (serial.includes(MASK) || DSK_WITHOUT_PIN.test(serial)) return undefined;
  const reading = await readLabel(serial, '');
  const label = 'refusal' in reading ? unknownCode(serial) : reading;
  return label.serial === serial ? undefined : label;
}

// The platform's words may quote the label.
function shownAs(label: Label, { serial, message, deviceName }: Shown): Shown {
  const hidden = (words: string | null): string | null =>
    words && label.hasSecret ? hideCodes(words.replaceAll(serial, MASK)) : words;
  return { serial: label.serial, message: hidden(message), deviceName: hidden(deviceName) };
}

async function maskPairings(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('pairings').selectAll().where('hasSecret', '=', 0).execute();
  const masked: typeof rows = [];
  for (const row of rows) {
    const label = await reread(row);
    if (!label) continue;
    const change = {
      ...shownAs(label, row),
      deviceKey: deviceKey(label),
      hasSecret: Number(label.hasSecret),
    };
    await db.updateTable('pairings').set(change).where('id', '=', row.id).execute();
    masked.push(row);
  }
  // A request's fingerprint was made from its serial, and a short secret could be guessed from it.
  for (const outcomes of batches(masked.map(({ id }) => JSON.stringify({ value: id })))) {
    await db.deleteFrom('idempotencyKeys').where('outcome', 'in', outcomes).execute();
  }
  return masked.map(({ jobId }) => jobId);
}

async function maskEvidence(db: Db): Promise<string[]> {
  const jobIds: string[] = [];
  const keys = db.selectFrom('reviews').select(['jobId', 'round']).where('evidence', 'like', '%"serial":%');
  for (const key of await keys.execute()) {
    const review = db
      .selectFrom('reviews')
      .select('evidence')
      .where((eb) => eb.and(key));
    const stored = (await review.executeTakeFirstOrThrow()).evidence;
    const tasks: { pairings: Shown[] }[] = JSON.parse(stored);
    for (const pairing of tasks.flatMap(({ pairings }) => pairings)) {
      const label = await reread(pairing);
      if (label) Object.assign(pairing, shownAs(label, pairing));
    }
    const evidence = JSON.stringify(tasks);
    if (evidence === stored) continue;
    await db
      .updateTable('reviews')
      .set({ evidence })
      .where((eb) => eb.and(key))
      .execute();
    jobIds.push(key.jobId);
  }
  return jobIds;
}
