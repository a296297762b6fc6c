import { isInHistory, withHistory } from '../rules/history';
import { canHold } from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { notAfter } from '../rules/tasks';
import type { EditKind, Fields, InputOf } from './kind';

const input = ({ z, id, stamp, text, calendarDate }: Fields) =>
  z.object({
    id,
    updatedAt: stamp,
    reason: text(LIMITS.comment).trim().min(1, 'Say why the unit cannot be done'),
    /** The date that the phone showed. */
    scheduledDate: calendarDate.nullable(),
  });
type HoldEdit = { kind: 'hold' } & InputOf<typeof input>;

/** "Can't do this unit". One that a new date or a Submit has overtaken goes to the history alone. */
export const hold: EditKind<HoldEdit, typeof input> = {
  input,
  stamp: (intent, _job, now) => ({ ...intent, updatedAt: new Date(now).toISOString() }),
  apply(job, edit, actor) {
    if (isInHistory(job, edit)) return job;
    const { id, reason } = edit;
    const at = notAfter(edit.updatedAt, actor.now);
    const stands = canHold(job) && job.scheduledDate === edit.scheduledDate;
    return withHistory(
      stands ? { ...job, hold: { reason, at } } : job,
      { kind: 'held', id, reason, at },
      actor,
    );
  },
  send: ({ kind, ...body }, { call, jobId }) => call('POST /jobs/:id/hold', { id: jobId, body }),
  isAlreadySo: isInHistory,
  describe: ({ reason }) => ({ words: ['Can’t do this unit'], texts: [reason] }),
};
