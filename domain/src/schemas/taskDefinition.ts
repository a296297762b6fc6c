import * as z from 'zod';
import { DEFAULT_MAX_PHOTOS, DEFAULT_MIN_PHOTOS, LIMITS } from '../rules/limits';
import { id, line } from './fields';

export const taskTypeSchema = z.enum(['checklist', 'photo', 'pairing', 'note', 'move_in']);
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskConfigSchema = z.object({
  items: z.array(z.string()).optional(),
  minPhotos: z.int().optional(),
  maxPhotos: z.int().optional(),
  deviceCategory: z.string().optional(),
});
export type TaskConfig = z.infer<typeof taskConfigSchema>;

export const deviceCategory = line('Choose a device category', 40).toLowerCase();

const PHOTO_COUNT = `Enter a whole number from 1 to ${LIMITS.photosPerTask}`;
const photoCount = z.int(PHOTO_COUNT).min(1, PHOTO_COUNT).max(LIMITS.photosPerTask, PHOTO_COUNT);

const photoConfig = z
  .object({
    minPhotos: photoCount.default(DEFAULT_MIN_PHOTOS),
    maxPhotos: photoCount.default(DEFAULT_MAX_PHOTOS),
  })
  .refine(({ minPhotos, maxPhotos }) => minPhotos <= maxPhotos, {
    path: ['maxPhotos'],
    error: 'The maximum cannot be below the minimum',
  });

const checklistConfig = z.object({
  items: z
    .array(line('Write the item', LIMITS.checklistItem), 'Add at least one item')
    .min(1, 'Add at least one item')
    .max(LIMITS.checklistItems, `Use at most ${LIMITS.checklistItems} items`),
});

/** `id` names an existing task of the job that is being edited. */
const common = { id: id.optional(), title: line('Give the task a title') };

export const taskDefinitionInput = z.discriminatedUnion('type', [
  z.object({ ...common, type: z.literal('checklist'), config: checklistConfig }),
  z.object({ ...common, type: z.literal('photo'), config: photoConfig.prefault({}) }),
  z.object({ ...common, type: z.literal('pairing'), config: z.object({ deviceCategory }) }),
  z.object({ ...common, type: z.literal(['note', 'move_in']), config: z.object({}).prefault({}) }),
]);
export type TaskDefinition = z.infer<typeof taskDefinitionInput>;

export const taskListInput = z
  .array(taskDefinitionInput)
  .max(LIMITS.tasksPerJob, `Use at most ${LIMITS.tasksPerJob} tasks`);
