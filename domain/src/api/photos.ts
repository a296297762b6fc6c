import * as z from 'zod';
import { addPhoto } from '../edits/addPhoto';
import { removePhoto } from '../edits/removePhoto';
import * as fields from '../schemas/fields';
import { jobDetailSchema, withJob } from '../schemas/job';
import { photoSchema } from '../schemas/photo';
import type { Routes } from './route';

const access = 'installer';
const uploadTarget = photoSchema
  .pick({ storageKey: true, uploadState: true })
  .extend({ uploadUrl: z.string(), ...withJob.shape });

export const photoRoutes = {
  'POST /photos': { summary: 'Announce a photo', access, body: addPhoto.input(fields), reply: uploadTarget },
  'PUT /photos/:id/file': {
    summary: 'Upload an announced photo as image/jpeg',
    access,
    body: 'image/jpeg',
    reply: photoSchema.extend(withJob.shape),
  },
  'DELETE /photos/:id': {
    summary: 'Remove a photo',
    access,
    query: removePhoto.input(fields),
    reply: z.object({ job: jobDetailSchema.nullable() }),
  },
  'GET /photos/:id/file': { summary: 'Download a photo’s file as image/jpeg', access, reply: 'image/jpeg' },
  'GET /photos/:id/thumbnail': {
    summary: 'Download a photo’s thumbnail as image/jpeg',
    access,
    reply: 'image/jpeg',
  },
} satisfies Routes;
