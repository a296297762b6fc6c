import { findTask, isWorkable, startJob, taskIn, withTask } from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { omit } from '../rules/omit';
import type { JobDetail } from '../schemas/job';
import { type EditKind, type InputOf, schema } from './kind';

const input = schema(({ z, id, line, text, guideSteps }) =>
  z.object({
    id,
    taskId: id,
    guideId: line('Name the guide'),
    stepsTried: guideSteps,
    outcome: z.enum(['resolved', 'unresolved']),
    note: text(LIMITS.comment).default(''),
  }),
);
export type TroubleshootLogInput = InputOf<typeof input>;
type TroubleshootEdit = { kind: 'troubleshoot' } & TroubleshootLogInput;

/** A log records what was tried and changes no outcome, so it is welcome in any state and round. */
export const troubleshoot: EditKind<TroubleshootEdit, typeof input> = {
  input,
  stamp: (intent) => intent,
  apply(job, edit, actor) {
    if (isLogged(job, edit)) return job;
    const task = findTask(job, edit.taskId);
    const troubleshootLogs = [...task.troubleshootLogs, { ...omit(edit, 'kind'), createdAt: actor.now }];
    return withTask(isWorkable(job) ? startJob(job) : job, { ...task, troubleshootLogs });
  },
  send: async (edit, { call }) => (await call('POST /troubleshoot-logs', { body: omit(edit, 'kind') })).job,
  isAlreadySo: isLogged,
  describe: ({ note, stepsTried }) => ({
    words: ['Troubleshooting log'],
    texts: note ? [note] : [],
    items: stepsTried.map((label) => ({ label, ticked: true })),
  }),
};

function isLogged(job: JobDetail, edit: TroubleshootEdit): boolean {
  return taskIn(job, edit.taskId)?.troubleshootLogs.some(({ id }) => id === edit.id) ?? false;
}
