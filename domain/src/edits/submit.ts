import { hasStarted, isWorkable, submitRefusal, withTasks } from '../rules/jobs';
import { omit } from '../rules/omit';
import { assertRound } from '../rules/rounds';
import { hasFile } from '../rules/tasks';
import type { Task } from '../schemas/task';
import { type EditKind, type InputOf, schema, withRound } from './kind';

const input = schema(({ z, round }) => z.object({ reviewRound: round }));
type SubmitEdit = { kind: 'submit' } & InputOf<typeof input>;

export const submit: EditKind<SubmitEdit, typeof input> = {
  input,
  stamp: withRound,
  apply(job, edit, actor) {
    assertRound(job, edit.reviewRound);
    const refusal = submitRefusal(job);
    if (refusal) throw refusal;
    const tasks = job.tasks.map(withoutMissingPhotos);
    return { ...withTasks(job, tasks), status: 'submitted', hold: null, submittedAt: actor.now };
  },
  send: (edit, { call, jobId }) => call('POST /jobs/:id/submit', { id: jobId, body: omit(edit, 'kind') }),
  isAlreadySo: (job) => hasStarted(job) && !isWorkable(job),
  describe: () => ({ words: ['Submit for QA'] }),
};

// The reviewer must never be shown a photo whose file did not arrive.
function withoutMissingPhotos(task: Task): Task {
  return task.photos.every(hasFile) ? task : { ...task, photos: task.photos.filter(hasFile) };
}
