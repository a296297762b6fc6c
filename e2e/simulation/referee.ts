import assert from 'node:assert/strict';
import type { Edit } from '@smart-home/domain/edits/edit';
import { wholeJobOf } from '@smart-home/domain/edits/task';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { QueuedEdit, SyncState } from '../../mobile/services/sync/state';
import type { Answer, Packet, Phone } from './phone';
import { contentOf, meaning, shows, supersedes, taskOf } from './shows';
import type { Fate } from './tally';
import { isRead } from './wire';

interface Tap {
  phone: Phone;
  queued: QueuedEdit;
  /** The first of the server's states that may vouch for it: none before the tap, or before an edit ahead of it. */
  since: number;
  /** The round and the task's text on the installer's screen. */
  roundSeen: number;
  textSeen: string | undefined;
  /** For a retry: the first tap of the same edit. */
  original?: Tap;
  withdrawn?: 'discarded' | 'undone';
}

/** What the referee has seen of the server. A restore puts an earlier one back. */
interface Seen {
  /** All but the deleted ones. */
  jobs: Map<string, JobDetail>;
  /** The writes that the server has accepted. */
  accepted: Set<string>;
  /** By task: when its status, result or reason was last set, and the round of a manager's last word on it. */
  writtenAt: Map<string, number>;
  judgedIn: Map<string, number>;
}

/** Sees every state of the server's jobs and every edit that a phone queued, and fails at the first broken promise. */
export class Referee {
  private seen: Seen = {
    jobs: new Map(),
    accepted: new Set(),
    writtenAt: new Map(),
    judgedIn: new Map(),
  };
  private readonly states: { job: JobDetail; lost?: boolean }[] = [];
  private readonly taps: Tap[] = [];
  private readonly everAccepted = new Set<string>();
  /** Texts that an installer was shown, and chose to replace. */
  readonly replaced = new Set<string>();
  /** What a store's listener found, where a throw would reach the app and not the test. */
  private fault?: string;

  latest(jobId: string): JobDetail | undefined {
    return this.seen.jobs.get(jobId);
  }

  seeDeletion(jobId: string) {
    this.states.push({ job: { ...this.latest(jobId)!, tasks: [] } });
    this.seen.jobs.delete(jobId);
  }

  /** `at` is when the change was made, by the referee's own account and not the server's stamp. */
  see(job: JobDetail, at: number, isWrite = true) {
    const before = this.seen.jobs.get(job.id);
    for (const task of job.tasks) {
      const old = before?.tasks.find(({ id }) => id === task.id);
      const changed = old && (isWrite ? contentOf(old) !== contentOf(task) : old.status !== task.status);
      if (changed) this.seen.writtenAt.set(task.id, at);
      const isJudged = job.reviews.length > (before?.reviews.length ?? 0);
      const isSentBack = job.reviewRound !== before?.reviewRound && changed;
      if (isJudged || isSentBack) this.seen.judgedIn.set(task.id, job.reviewRound);
    }
    this.seen.jobs.set(job.id, job);
    this.states.push({ job });
  }

  /** Gives the function to call when this backup is put back. */
  seeBackup(): () => void {
    const kept = structuredClone(this.seen);
    const count = this.states.length;
    return () => {
      for (const state of this.states.slice(count)) state.lost = true;
      this.seen = kept;
      for (const job of kept.jobs.values()) this.states.push({ job });
    };
  }

  /** Notes each edit as it enters a phone's queue. */
  seeState(phone: Phone, { queue }: SyncState, before: SyncState) {
    for (const queued of queue) {
      const { jobId, edit, id } = queued;
      if (queued.setAside || this.taps.some((tap) => tap.queued.id === id)) continue;
      const seen = before.jobs[jobId]!;
      const textSeen = taskOf(seen, edit)?.result?.text;
      const since = this.states.findLastIndex(({ job }) => job.id === jobId);
      const isRetry = setAsideLike(queued, queue) < setAsideLike(queued, before.queue);
      const original = this.taps.find((tap) => isRetry && tap.phone === phone && same(tap.queued, queued));
      const tap = { phone, queued, since, roundSeen: seen.reviewRound, textSeen, original };
      if (original) this.checkRetry(tap);
      this.taps.push(tap);
    }
  }

  private checkRetry({ phone, queued, textSeen: text, original }: Tap) {
    const { edit } = queued;
    if (!text || edit.kind !== 'task' || (edit.result?.text ?? text) === text || this.replaced.has(text))
      return;
    const own = this.taps.filter((tap) => tap.phone === phone);
    const wasSeen = own.some((tap) => same(tap.queued, queued) && tap.textSeen === text);
    // A Retry sends a task's edits in the order in which they were made, so each replaces the one before.
    const isOlderRetry = own.some(
      (tap) =>
        tap.original &&
        textOf(tap.queued.edit) === text &&
        tap.original.queued.order < original!.queued.order,
    );
    if (!wasSeen && !isOlderRetry)
      this.fault ??= `Retry replaced “${text}” unseen with ${JSON.stringify(edit)}`;
  }

  /** Runs a Discard or an Undo, and notes the edits that it took away. */
  seeWithdrawal(phone: Phone, how: Tap['withdrawn'], withdraw: () => unknown) {
    const before = phone.state.queue;
    withdraw();
    const gone = before.filter(({ id }) => !phone.state.queue.some((queued) => queued.id === id));
    assert.ok(how === 'undone' || gone.every(({ setAside }) => setAside), 'Discard took waiting work');
    for (const tap of this.taps) {
      const isGone = how === 'undone' ? gone.some(({ id }) => id === tap.queued.id) : holds(gone, tap.queued);
      if (tap.phone === phone && isGone) tap.withdrawn ??= how;
    }
  }

  seeExchange(packet: Packet, answer: Answer, arrivedAt: number) {
    const { method, path, headers, body } = packet;
    assert.ok(answer.status < 500, `${method} ${path} failed: ${answer.body}`);
    if (isRead(packet)) return;
    const key = headers['Idempotency-Key'];
    const write = key ?? `${method} ${path} ${typeof body === 'string' ? body : ''}`;
    const isRepeat = this.seen.accepted.has(write);
    if (answer.status !== 200) {
      const isRefused = answer.status === 409 && method !== 'PUT';
      return assert.ok(!(isRepeat && isRefused), `A repeat of ${method} ${path} was refused: ${answer.body}`);
    }
    const reply = JSON.parse(answer.body);
    const job: JobDetail | null =
      method === 'PATCH' ? wholeJobOf(reply, this.latest(reply.jobId)) : 'job' in reply ? reply.job : reply;
    if (!job) return;
    this.seen.accepted.add(write);
    this.everAccepted.add(write);
    const before = this.latest(job.id)!;
    if (job.version === before.version) return;
    assert.ok(!isRepeat, `${method} ${path} was applied twice`);

    const tap = this.taps.find(({ queued }) => queued.id === key);
    const edit = tap?.queued.edit;
    const madeAt = edit?.kind === 'task' ? Date.parse(edit.updatedAt) : arrivedAt;
    if (tap && edit) this.checkOrder(tap, edit, before, madeAt);
    if (tap) this.moveUpBehind(tap);
    this.see(job, Math.min(madeAt, arrivedAt));
  }

  /** An edit that was just applied may have undone what made those behind it look applied already. */
  private moveUpBehind(applied: Tap) {
    const { phone, queued } = applied;
    for (const tap of this.taps.slice(this.taps.indexOf(applied))) {
      const { id, jobId } = tap.queued;
      const isBehind = jobId === queued.jobId && !this.everAccepted.has(id);
      if (isBehind && phone.state.queue.some((other) => other.id === id)) tap.since = this.states.length;
    }
  }

  private checkOrder({ roundSeen }: Tap, edit: Edit, before: JobDetail, madeAt: number) {
    const what = JSON.stringify(edit);
    if (edit.kind === 'submit') assert.equal(roundSeen, before.reviewRound, `${what} overrode a manager`);
    if (edit.kind !== 'task' && edit.kind !== 'addPhoto' && edit.kind !== 'removePhoto') return;
    assert.ok(roundSeen >= (this.seen.judgedIn.get(edit.taskId) ?? 0), `${what} overrode a manager`);
    if (edit.kind !== 'task') return;
    assert.ok(madeAt >= (this.seen.writtenAt.get(edit.taskId) ?? 0), `${what} overwrote a later write`);
  }

  /** What became of each queued edit, once every queue has drained. */
  fates(): { kind: Edit['kind']; fate: Fate }[] {
    const fates = this.taps.map((tap, index) => ({
      kind: tap.queued.edit.kind,
      fate: this.fateOf(tap, index),
    }));
    assert.ok(!this.fault, this.fault);
    return fates;
  }

  private fateOf({ phone, queued, since, withdrawn }: Tap, index: number): Fate {
    const { edit, jobId, id } = queued;
    if (withdrawn === 'undone') {
      assert.ok(!this.everAccepted.has(id), `An edit that was undone was sent: ${JSON.stringify(edit)}`);
      return 'undone';
    }
    const showing = this.states.slice(since).filter(({ job }) => job.id === jobId && shows(job, edit));
    if (showing.some(({ lost }) => !lost)) return 'applied';
    const later = this.taps.slice(index + 1).filter((other) => other.phone === phone);
    if (later.some((other) => other.queued.jobId === jobId && supersedes(other.queued.edit, edit)))
      return 'superseded';
    // The installer tapped the same again, and then took that back.
    if (later.some((other) => other.withdrawn === 'undone' && same(other.queued, queued)))
      return 'superseded';
    // Someone else had done the same, and that is what a restore lost.
    if (showing.length > 0 && !this.everAccepted.has(id)) return 'superseded';
    if (withdrawn) return 'set aside';
    assert.ok(holds(phone.state.queue, queued), `Lost: ${JSON.stringify(edit)}`);
    // A photo that the server had before a restore may have left the phone.
    const needsFile = edit.kind === 'addPhoto' && !this.states.some(({ job }) => shows(job, edit));
    assert.ok(!needsFile || phone.files.has(edit.id), 'A set-aside photo lost its file');
    return 'set aside';
  }
}

const same = (one: QueuedEdit, other: QueuedEdit) =>
  one.jobId === other.jobId && meaning(one.edit) === meaning(other.edit);

const textOf = (edit: Edit) => (edit.kind === 'task' ? edit.result?.text : undefined);

const setAsideLike = (queued: QueuedEdit, queue: QueuedEdit[]) =>
  queue.filter((other) => other.setAside && same(other, queued)).length;

const holds = (queue: QueuedEdit[], queued: QueuedEdit) => queue.some((other) => same(other, queued));
