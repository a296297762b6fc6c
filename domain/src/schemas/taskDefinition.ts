import * as z from 'zod';
import { DEFAULT_MAX_PHOTOS, DEFAULT_MIN_PHOTOS, LIMITS } from '../rules/limits';
import { id, line, text } from './fields';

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

const noConfig = z.object({}).prefault({});

/** `id` names an existing task of the job or template that is being edited. */
const common = {
  id: id.optional(),
  title: line('Give the task a title'),
  instructions: text(LIMITS.comment).trim().optional(),
};

export const taskDefinitionInput = z.discriminatedUnion('type', [
  z.object({ ...common, type: z.literal('checklist'), config: checklistConfig }),
  z.object({ ...common, type: z.literal('photo'), config: photoConfig.prefault({}) }),
  z.object({ ...common, type: z.literal('pairing'), config: z.object({ deviceCategory }) }),
  z.object({ ...common, type: z.literal('note'), config: noConfig }),
  z.object({ ...common, type: z.literal('move_in'), config: noConfig }),
]);
export type TaskDefinition = z.infer<typeof taskDefinitionInput>;
export type TaskType = TaskDefinition['type'];

/** Configs as replies hold them: checked on the way in, and with their defaults filled in. */
const STORED_CONFIGS = {
  checklist: z.object({ items: z.array(z.string()) }),
  photo: z.object({ minPhotos: z.int(), maxPhotos: z.int() }),
  pairing: z.object({ deviceCategory: z.string() }),
  note: z.object({}),
  move_in: z.object({}),
} satisfies Record<TaskType, z.ZodType>;

export type TypeAndConfig = {
  [Type in TaskType]: { type: Type; config: z.output<(typeof STORED_CONFIGS)[Type]> };
}[TaskType];

/** A stored record with these fields, and a task's type with the config that goes with it. */
export function ofEachType<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>> & TypeAndConfig> {
  const options = Object.entries(STORED_CONFIGS).map(([type, config]) =>
    z.object({ ...shape, type: z.literal(type), config }),
  );
  // `Object.entries` forgets which config goes with which type.
  return z.discriminatedUnion('type', options as never);
}

export const taskListInput = z
  .array(taskDefinitionInput)
  .max(LIMITS.tasksPerJob, `Use at most ${LIMITS.tasksPerJob} tasks`);
