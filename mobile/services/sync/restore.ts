import { taskIdOf } from '@smart-home/domain/edits/edit';
import type { Task } from '@smart-home/domain/schemas/task';
import type { Context } from './context';
import { askedIdOf, isCurrent, type Receipt } from './receipts';
import { SERVER_RESTORED } from './refusals';
import { unlessGone } from './requestError';

/**
 * Takes the server's answer about the receipts that it was asked for. Work that it took and no longer knows is
 * set aside, to be sent again. True when there was some: older work may be lost too, so the caller asks again.
 */
export async function setAsideForgotten(
  { records, serverNow }: Context,
  asked: Receipt[],
  forgottenIds: string[],
  refresh: (jobId: string) => Promise<void>,
): Promise<boolean> {
  const taskOf = ({ queued }: Receipt): Task | undefined =>
    records.cache.get(queued.jobId)?.tasks.find(({ id }) => id === taskIdOf(queued.edit));
  const forgotten = records
    .receipts()
    .filter((receipt) => forgottenIds.includes(askedIdOf(receipt)) && isCurrent(receipt, serverNow()));
  // The copies on the phone still show that work, and would pass for proof that it arrived.
  for (const jobId of new Set(forgotten.map(({ queued }) => queued.jobId))) {
    await refresh(jobId).catch(unlessGone);
  }
  const wasRestored = forgotten.some((receipt) => !receipt.online || taskOf(receipt));
  if (wasRestored)
    records.change({ queue: forgotten.map(({ queued }) => ({ ...queued, setAside: SERVER_RESTORED })) });

  const receipts = records
    .receipts()
    .filter((receipt) => !forgotten.includes(receipt) && isCurrent(receipt, serverNow()));
  records.setReceipts(
    receipts.map((receipt) => {
      const checked = !wasRestored && (receipt.checked || asked.includes(receipt));
      return checked === !!receipt.checked ? receipt : { ...receipt, checked };
    }),
  );
  return wasRestored;
}
