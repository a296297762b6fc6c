import type { AnyInput, Call, RouteName } from '@smart-home/domain/api/call';
import { kindOf } from '@smart-home/domain/edits/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import type { Puller } from './pull';
import { isAlreadySo, PHOTO_LOST } from './refusals';
import { hasStatus, RequestError } from './requestError';
import { type QueuedEdit, isWaiting } from './state';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 60_000;
/** The server's verdicts on an edit. Anything else says nothing about it, so it is sent again. */
const REFUSALS = [400, 403, 404, 409, 410, 413, 415, 422];

export interface Sender {
  /** Sends a job's edits after a delay, unless it has a turn coming already. */
  schedule: (jobId: string, delayMs: number) => void;
  /** Sends every job's edits now. Resolves when each queue is empty or stalled. */
  sendAll: () => Promise<void>;
  stop: () => void;
}

/** Each job's edits go out one at a time, in order. Jobs do not wait for each other. */
export function createSender(context: Context, { refresh }: Puller): Sender {
  const { api, records, store, ports } = context;
  const running = new Map<string, Promise<void>>();
  const timers = new Map<string, () => void>();
  const failures = new Map<string, number>();
  const waiting = (jobId: string): QueuedEdit[] =>
    context.isOpen() ? records.queueOf(jobId).filter(isWaiting) : [];

  async function setAside(queued: QueuedEdit, { code, message }: RequestError): Promise<void> {
    await refresh(queued.jobId).catch((error: unknown) => {
      if (!hasStatus(error, 403, 404)) throw error;
    });
    const [first, ...later] = waiting(queued.jobId);
    if (first?.id !== queued.id) return;
    const copy = records.cache.get(queued.jobId);
    if (code === 'already_submitted' || (copy && isAlreadySo(copy, queued))) {
      return records.change({ dropEdits: [queued] });
    }
    const refused = [
      queued,
      ...later.filter(({ edit }) => kindOf(queued.edit).isNeededBy?.(queued.edit, edit)),
    ];
    records.change({ queue: refused.map((each) => ({ ...each, setAside: { code, message } })) });
  }

  async function upload(id: string): Promise<JobDetail> {
    if (!(await ports.photoFiles.has(id))) throw new RequestError(410, PHOTO_LOST);
    return (await api('PUT /photos/:id/file', { id, body: id })).job;
  }

  async function sendOne(queued: QueuedEdit): Promise<void> {
    context.unsent.delete(queued.id);
    try {
      const { edit, jobId, id: idempotencyKey } = queued;
      const call = ((name: RouteName, input: AnyInput) => api(name, { ...input, idempotencyKey })) as Call;
      const job = await kindOf(edit).send(edit, { jobId, call, upload });
      records.change({ jobs: job ? [job] : [], dropEdits: [queued] });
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
    schedule(jobId, Math.min(FIRST_RETRY_MS * 2 ** count, LAST_RETRY_MS));
  }

  async function drain(jobId: string): Promise<void> {
    for (let [queued] = waiting(jobId); queued; [queued] = waiting(jobId)) {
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

  function schedule(jobId: string, delayMs: number): void {
    if (timers.has(jobId)) return;
    const cancel = ports.later(() => void send(jobId), delayMs);
    timers.set(jobId, cancel);
  }

  return {
    schedule,
    async sendAll() {
      const jobIds = new Set(
        store
          .getState()
          .queue.filter(isWaiting)
          .map(({ jobId }) => jobId),
      );
      await Promise.all([...jobIds].map(send));
    },
    stop: () => timers.forEach((cancel) => cancel()),
  };
}
