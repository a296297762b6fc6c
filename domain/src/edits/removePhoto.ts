import { assertCanWork, findTask, startJob, taskIn, withTask } from '../rules/jobs';
import { assertRound } from '../rules/rounds';
import { type EditKind, schema, withRound } from './kind';

/** A query, since DELETE has no body. With no round, the current one is meant. */
const input = schema(({ z, round }) => z.object({ reviewRound: z.coerce.number().pipe(round).optional() }));
type RemovePhotoEdit = { kind: 'removePhoto'; id: string; taskId: string; reviewRound: number };

export const removePhoto: EditKind<RemovePhotoEdit, typeof input> = {
  input,
  stamp: withRound,
  apply(job, edit) {
    const task = findTask(job, edit.taskId);
    const photos = task.photos.filter(({ id }) => id !== edit.id);
    if (photos.length === task.photos.length) return job;
    assertRound(job, edit.reviewRound, edit.taskId);
    assertCanWork(job, task);
    return withTask(startJob(job), { ...task, photos });
  },
  send: async ({ id, reviewRound }, { call }) =>
    (await call('DELETE /photos/:id', { id, query: { reviewRound } })).job,
  isAlreadySo: (job, edit) => !taskIn(job, edit.taskId)?.photos.some(({ id }) => id === edit.id),
  describe: () => ({ words: ['Photo removed'] }),
};
