import { open } from 'node:fs/promises';
import { findTask } from '@smart-home/domain/rules/jobs';
import { photoInput } from '@smart-home/domain/schemas/edit';
import { round } from '@smart-home/domain/schemas/fields';
import { jobDetailSchema } from '@smart-home/domain/schemas/job';
import { photoSchema } from '@smart-home/domain/schemas/task';
import * as z from 'zod';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { errors } from '../../http/errors';
import { assertMaySee, jobIdOfTask, lockJobFor } from '../jobs/access';
import { acceptEdit } from '../tasks/edits';
import { assertWithinLimit, photoFolder, photoPath, RENDITIONS } from './files';
import { findPhoto } from './queries';
import { sweepRemovedPhotos } from './sweep';
import { receivePhoto } from './upload';

const access = 'installer';
const params = idParams;
const withJob = { job: jobDetailSchema };
const uploadTarget = photoSchema
  .pick({ storageKey: true, uploadState: true })
  .extend({ uploadUrl: z.string(), ...withJob });

export function photoRoutes(api: Api, context: Context): void {
  sweepRemovedPhotos(context);

  api.post(
    '/photos',
    { schema: { summary: 'Announce a photo', access, body: photoInput, response: { 200: uploadTarget } } },
    (request) =>
      write(context, async (tx) => {
        const { caller, body } = request;
        const locked = await lockJobFor(tx, caller, await jobIdOfTask(tx.db, caller, body.taskId));
        const known = await findPhoto(tx.db, body.id);
        if (known && known.taskId !== body.taskId) throw errors.duplicate();
        // Evidence that a review judged is never replaced, so announcing it again changes nothing.
        const job = known?.judged
          ? locked
          : await acceptEdit(context, tx, request, locked, { kind: 'addPhoto', ...body });
        const photo = findTask(job, body.taskId).photos.find(({ id }) => id === body.id) ?? known;
        const uploadState = photo?.uploadState ?? 'pending';
        return { storageKey: body.id, uploadUrl: `/api/photos/${body.id}/file`, uploadState, job };
      }),
  );

  api.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Remove a photo',
        access,
        params,
        querystring: z.object({ reviewRound: z.coerce.number().pipe(round).optional() }),
        response: { 200: z.object({ job: jobDetailSchema.nullable() }) },
      },
    },
    (request) =>
      write(context, async (tx) => {
        const photo = await findPhoto(tx.db, request.params.id);
        if (!photo) return { job: null };
        const { id, taskId, jobId } = photo;
        const job = await lockJobFor(tx, request.caller, jobId);
        const reviewRound = request.query.reviewRound ?? job.reviewRound;
        return {
          job: await acceptEdit(context, tx, request, job, { kind: 'removePhoto', id, taskId, reviewRound }),
        };
      }),
  );

  void api.register(async (uploads: Api) => {
    // The body is left unread, to be streamed to disk and judged by its bytes whatever type it claims.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    uploads.put(
      '/photos/:id/file',
      {
        schema: {
          summary: 'Upload an announced photo as image/jpeg',
          access,
          params,
          response: { 200: photoSchema.extend(withJob) },
        },
      },
      (request) => {
        assertWithinLimit(Number(request.headers['content-length'] ?? 0));
        return receivePhoto(context, request.caller, request.params.id, request.raw);
      },
    );
  });

  for (const rendition of RENDITIONS) {
    api.get(
      `/photos/:id/${rendition}`,
      { schema: { summary: `Download a photo’s ${rendition} as image/jpeg`, access, params } },
      async ({ caller, params }, reply) => {
        const photo = await findPhoto(context.db, params.id);
        assertMaySee(caller, photo, 'photo');
        const isShown = photo.uploadState === 'uploaded' && (photo.judged || !photo.removedAt);
        if (!isShown || !photo.file) throw errors.notFound('photo');
        const file = await open(
          photoPath(photoFolder(context.settings.dataDir, caller.orgId), photo.file, rendition),
        );
        return reply
          .type('image/jpeg')
          .header('content-length', (await file.stat()).size)
          .headers({ 'cache-control': 'private, max-age=3600, immutable', vary: 'authorization' })
          .send(file.createReadStream());
      },
    );
  }
}
