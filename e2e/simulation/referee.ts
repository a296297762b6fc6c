import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { Edit } from '@smart-home/domain/edits/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { QueuedEdit } from '../../mobile/services/sync/state';
import type { Answer, Packet, Phone } from './phone';

interface Saved {
  phone: Phone;
  queued: QueuedEdit;
  /** The first version that may vouch for it: the server's at that moment, or any that the phone had yet to see. */
  since: number;
  /** The QA round on the installer's screen at that moment. */
  roundSeen: number;
  discarded?: boolean;
}

const taskOf = (job: JobDetail, edit: Edit) =>
  job.tasks.find(({ id }) => 'taskId' in edit && id === edit.taskId)!;

/** What an edit means, whichever stamp and round it was sent with. */
const meaning = (edit: Edit) => JSON.stringify({ ...edit, updatedAt: undefined, reviewRound: undefined });

/** Whether the server's job shows an edit. Written apart from the app's rules, so that it can catch them out. */
function shows(job: JobDetail, edit: Edit): boolean {
  const task = taskOf(job, edit);
  switch (edit.kind) {
    case 'start':
      return job.status !== 'scheduled';
    case 'submit':
      return job.status === 'submitted' || job.reviewRound > edit.reviewRound;
    case 'addPhoto':
      return task.photos.some(({ id, uploadState }) => id === edit.id && uploadState === 'uploaded');
    case 'removePhoto':
      return task.photos.every(({ id }) => id !== edit.id);
    case 'troubleshoot':
      return task.troubleshootLogs.some(({ id, note }) => id === edit.id && note === edit.note);
    case 'task':
      return (
        (!edit.status || edit.status === (task.status === 'rejected' ? 'todo' : task.status)) &&
        (!edit.result || isDeepStrictEqual(edit.result, task.result)) &&
        (!edit.blockReason || edit.blockReason === task.blockReason)
      );
  }
}

function supersedes(later: Edit, edit: Edit): boolean {
  if (edit.kind === 'addPhoto') return later.kind === 'removePhoto' && later.id === edit.id;
  if (edit.kind !== 'task' || later.kind !== 'task') return false;
  return !edit.status && later.taskId === edit.taskId && later.result !== undefined;
}

export type Fate = 'applied' | 'superseded' | 'setAside';

/** Sees every state of the server's jobs and every edit that a phone saved, and fails at the first broken promise. */
export class Referee {
  private readonly history = new Map<string, JobDetail[]>();
  private readonly saved: Saved[] = [];
  private readonly accepted = new Set<string>();

  latest(jobId: string): JobDetail {
    return this.history.get(jobId)!.at(-1)!;
  }

  see(job: JobDetail) {
    this.history.set(job.id, [...(this.history.get(job.id) ?? []), job]);
  }

  /** Notes the edits that a phone has queued since the last look. */
  seeQueue(phone: Phone) {
    for (const queued of phone.state.queue) {
      if (this.saved.some((known) => known.queued.id === queued.id)) continue;
      const { reviewRound: roundSeen, version } = phone.state.jobs[queued.jobId]!;
      const since = Math.min(version + 1, this.latest(queued.jobId).version);
      this.saved.push({ phone, queued, roundSeen, since });
    }
  }

  seeDiscard(phone: Phone, jobId: string) {
    const discarded = phone.state.queue.filter((queued) => queued.jobId === jobId && queued.setAside);
    for (const saved of this.saved) {
      saved.discarded ||= saved.phone === phone && holds(discarded, saved.queued);
    }
  }

  seeExchange({ method, path, headers, body }: Packet, answer: Answer) {
    if (method === 'GET' || path === '/sync' || path.startsWith('/auth')) return;
    assert.ok(answer.status < 500, `${method} ${path} failed: ${answer.body}`);
    const key = headers['Idempotency-Key'];
    const write = key ?? `${method} ${path} ${typeof body === 'string' ? body : ''}`;
    const isRepeat = this.accepted.has(write);
    if (answer.status !== 200) {
      const isRefused = answer.status === 409 && method !== 'PUT';
      return assert.ok(!(isRepeat && isRefused), `A repeat of ${method} ${path} was refused: ${answer.body}`);
    }
    const reply = JSON.parse(answer.body);
    const job: JobDetail | null = 'job' in reply ? reply.job : reply;
    if (!job) return;
    this.accepted.add(write);
    const before = this.latest(job.id);
    if (job.version === before.version) return;
    this.see(job);

    assert.ok(!isRepeat, `${method} ${path} was applied twice`);
    const saved = this.saved.find(({ queued }) => queued.id === key);
    const edit = saved?.queued.edit;
    if (!saved || !edit || edit.kind === 'troubleshoot' || edit.kind === 'start') return;
    assert.equal(saved.roundSeen, before.reviewRound, `${method} ${path} overrode a QA decision`);
    if (edit.kind !== 'task') return;
    assert.ok(edit.updatedAt >= taskOf(before, edit).updatedAt, `${method} ${path} overwrote a later write`);
  }

  /** What became of each saved edit, once every queue has drained. */
  fates(): Fate[] {
    return this.saved.map(({ phone, queued, since, discarded }, index) => {
      const { edit, jobId } = queued;
      if (this.history.get(jobId)!.some((job) => job.version >= since && shows(job, edit))) return 'applied';
      const later = this.saved.slice(index + 1).filter((other) => other.phone === phone);
      if (later.some((other) => supersedes(other.queued.edit, edit))) return 'superseded';
      if (discarded) return 'setAside';
      assert.ok(holds(phone.state.queue, queued), `Lost: ${JSON.stringify(edit)}`);
      assert.ok(edit.kind !== 'addPhoto' || phone.files.has(edit.id), 'A set-aside photo lost its file');
      return 'setAside';
    });
  }
}

function holds(queue: QueuedEdit[], { jobId, edit }: QueuedEdit): boolean {
  return queue.some((other) => other.jobId === jobId && meaning(other.edit) === meaning(edit));
}
