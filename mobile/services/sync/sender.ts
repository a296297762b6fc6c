import type { AnyInput, Call, RouteName } from '@smart-home/domain/api/call';
import { kindOf } from '@smart-home/domain/edits/edit';
import { revisionOf } from '@smart-home/domain/rules/digest';
import type { Context } from './context';
import type { Puller } from './pull';
import { isAlreadySo } from './refusals';
import { hasStatus, noReply, RequestError, unlessGone } from './requestError';
import { type QueuedEdit, isWaiting } from './state';
import { createHolds, type Holds } from './undo';
import { createUploads } from './uploads';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 60_000;
/** The server's verdicts on an edit. Anything else says nothing about it, so it is sent again. */
const REFUSALS = [400, 403, 404, 409, 410, 413, 415, 422];

export interface Sender extends Pick<Holds, 'hold' | 'withdraw'> {
  /** Sends a job's edits after a delay, unless it has a turn coming already or there is no connection. */
  schedule: (jobId: string, delayMs: number) => void;
  /** Sends what Undo no longer holds. Resolves when each queue is empty, held or stalled. */
  sendDue: () => Promise<void>;
  /** Ends every Undo hold, and sends. */
  sendAll: () => Promise<void>;
  stop: () => void;
}

/** Each job's edits go out one at a time, in order. Jobs do not wait for each other. */
export function createSender(context: Context, { refresh }: Puller): Sender {
  const { api, device, records, store, ports } = context;
  const running = new Map<string, Promise<void>>();
  const timers = new Map<string, () => void>();
  const failures = new Map<string, number>();
  const holds = createHolds(context, (jobId) => schedule(jobId, 0));
  const uploads = createUploads(context);
  const waiting = (jobId: string): QueuedEdit[] =>
    context.isOpen() ? records.queueOf(jobId).filter(isWaiting) : [];

  async function setAside(queued: QueuedEdit, { code, message }: RequestError): Promise<void> {
    await refresh(queued.jobId).catch(unlessGone);
    const [first, ...later] = waiting(queued.jobId);
    if (first?.id !== queued.id) return;
    const copy = records.cache.get(queued.jobId);
    if (code === 'already_submitted' || (copy && isAlreadySo(copy, queued, records.queueOf(queued.jobId)))) {
      return records.change({ dropEdits: [queued] });
    }
    const refused = [
      queued,
      ...later.filter(({ edit }) => kindOf(queued.edit).isNeededBy?.(queued.edit, edit)),
    ];
    records.change({ queue: refused.map((each) => ({ ...each, setAside: { code, message } })) });
  }

  async function sendOne(queued: QueuedEdit): Promise<void> {
    context.unsent.delete(queued.id);
    try {
      const { edit, jobId, id: idempotencyKey } = queued;
      const held = records.cache.get(jobId);
      const heldRevision = held && revisionOf(held);
      const call = ((name: RouteName, input: AnyInput) =>
        api(name, { ...input, idempotencyKey, heldRevision })) as Call;
      const job = await kindOf(edit).send(edit, { jobId, held, call, upload: (id) => uploads(jobId, id) });
      // The server names no job only for the removal of a photo that it never knew.
      if (job === null) return records.change({ dropEdits: [queued] });
      if (job?.id !== jobId) throw noReply();
      records.change({ jobs: [job], heldBefore: () => held, acknowledged: [queued] });
    } catch (error) {
      if (!hasStatus(error, ...REFUSALS)) throw error;
      await setAside(queued, error);
    }
  }

  function clearStall(jobId: string): void {
    if (!failures.delete(jobId) || !context.isOpen()) return;
    const { [jobId]: _cleared, ...stalled } = store.getState().stalled;
    store.setState({ stalled });
  }

  function stall(jobId: string, error: unknown): void {
    if (!context.isOpen()) return;
    const count = failures.get(jobId) ?? 0;
    failures.set(jobId, count + 1);
    const why = error instanceof RequestError ? error.message : 'This phone could not read the saved work';
    store.setState({ stalled: { ...store.getState().stalled, [jobId]: why } });
    cancelTurn(jobId);
    takeTurnAfter(jobId, Math.min(FIRST_RETRY_MS * 2 ** count, LAST_RETRY_MS));
  }

  async function drain(jobId: string): Promise<void> {
    for (let [queued] = waiting(jobId); queued && !holds.isHeld(queued); [queued] = waiting(jobId)) {
      await sendOne(queued);
      clearStall(jobId);
    }
    clearStall(jobId);
  }

  function cancelTurn(jobId: string): void {
    timers.get(jobId)?.();
    timers.delete(jobId);
  }

  function send(jobId: string): Promise<void> {
    cancelTurn(jobId);
    const turn =
      running.get(jobId) ??
      drain(jobId)
        .catch((error: unknown) => stall(jobId, error))
        .finally(() => running.delete(jobId));
    running.set(jobId, turn);
    return turn;
  }

  function takeTurnAfter(jobId: string, delayMs: number): void {
    if (timers.has(jobId)) return;
    const cancel = ports.later(() => void send(jobId), delayMs);
    timers.set(jobId, cancel);
  }

  function schedule(jobId: string, delayMs: number): void {
    const { online, inBackground } = device.getState();
    if (inBackground) void send(jobId);
    else if (online) takeTurnAfter(jobId, delayMs);
  }

  async function sendDue(): Promise<void> {
    const edits = store.getState().queue.filter(isWaiting);
    await Promise.all([...new Set(edits.map(({ jobId }) => jobId))].map(send));
  }

  return {
    hold: holds.hold,
    withdraw: holds.withdraw,
    schedule,
    sendDue,
    sendAll() {
      holds.releaseAll();
      return sendDue();
    },
    stop() {
      holds.releaseAll();
      timers.forEach((cancel) => cancel());
    },
  };
}
