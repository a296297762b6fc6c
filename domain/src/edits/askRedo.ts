import { isInHistory, latestEntry, withHistory } from '../rules/history';
import { findTask, residentRefusal, withTask } from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { omit } from '../rules/omit';
import { notAfter } from '../rules/tasks';
import { type EditKind, type InputOf, schema } from './kind';

const input = schema(({ z, id, round, stamp, text }) =>
  z.object({
    id,
    reviewRound: round,
    updatedAt: stamp,
    reason: text(LIMITS.comment).trim().min(1, 'Say why it needs redoing'),
  }),
);
type AskRedoEdit = { kind: 'askRedo'; taskId: string } & InputOf<typeof input>;

/** Marks a done task for managers. If one has reopened it meanwhile, the reason goes to the history alone. */
export const askRedo: EditKind<AskRedoEdit, typeof input> = {
  input,
  stamp: (intent, { reviewRound }, now) => ({
    ...intent,
    reviewRound,
    updatedAt: new Date(now).toISOString(),
  }),
  apply(job, edit, actor) {
    if (isInHistory(job, edit)) return job;
    const task = findTask(job, edit.taskId);
    const refusal = residentRefusal(job);
    if (refusal) throw refusal;
    const { id, reason } = edit;
    const at = notAfter(edit.updatedAt, actor.now);
    const granted = (latestEntry(job, 'sent_back', task.id)?.round ?? 0) > edit.reviewRound;
    const stands = task.status === 'done' && !granted;
    const marked = stands ? withTask(job, { ...task, redoRequest: { reason, at } }) : job;
    return withHistory(marked, { kind: 'redo_asked', id, task, reason, at }, actor);
  },
  send: (edit, { call }) =>
    call('POST /tasks/:id/ask-redo', { id: edit.taskId, body: omit(edit, 'kind', 'taskId') }),
  isAlreadySo: isInHistory,
  describe: ({ reason }) => ({ words: ['Asked to redo'], texts: [reason] }),
};
