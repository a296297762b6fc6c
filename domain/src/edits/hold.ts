import { isInHistory, withHistory } from '../rules/history';
import { canHold } from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { omit } from '../rules/omit';
import { notAfter } from '../rules/tasks';
import { type EditKind, type InputOf, schema } from './kind';

const input = schema(({ z, id, stamp, text, calendarDate }) =>
  z.object({
    id,
    updatedAt: stamp,
    reason: text(LIMITS.comment).trim().min(1, 'Say why the unit cannot be done'),
    /** The date that the phone showed. */
    scheduledDate: calendarDate.nullable(),
  }),
);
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
  send: (edit, { call, jobId }) => call('POST /jobs/:id/hold', { id: jobId, body: omit(edit, 'kind') }),
  isAlreadySo: isInHistory,
  describe: ({ reason }) => ({ words: ['Can’t do this unit'], texts: [reason] }),
};
