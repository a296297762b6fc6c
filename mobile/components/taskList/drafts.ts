import { photoRange } from '@smart-home/domain/rules/tasks';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Task } from '@smart-home/domain/schemas/task';
import { type TaskDefinition, taskDefinitionInput } from '@smart-home/domain/schemas/taskDefinition';
import * as z from 'zod';
import { wholeNumber } from '@/components/editing/wholeNumber';
import { TASK_TYPE } from '@/constants/taskTypes';
import { capitalized } from '@/services/format';

type Definition = Pick<Task, 'title' | 'type' | 'config'>;

/** A task in an editor. `key` follows it through reordering; only a job's saved tasks have an `id`. */
export type TaskDraft = TaskDefinition & { key: string };

export function draftOf(task: Definition & { id: string }): TaskDraft {
  return { ...taskDefinitionInput.parse(task), key: task.id };
}

export function taskSummary({ type, config }: Definition): string {
  const { label } = TASK_TYPE[type];
  if (type === 'checklist') return `${label} · ${countOf(config.items?.length ?? 0, 'item')}`;
  if (type === 'pairing') return `${label} · ${capitalized(config.deviceCategory ?? '')}`;
  if (type !== 'photo') return label;
  const { min, max } = photoRange({ config });
  return `${label} · ${min === max ? min : `${min} to ${max}`}`;
}

/** The task sheet's fields. It keeps those of every type, so trying another type loses nothing. */
export interface TaskFields {
  title: string;
  type: Task['type'];
  config: Record<'items' | 'minPhotos' | 'maxPhotos' | 'deviceCategory', string>;
}

export function fieldsOf(
  { title, type, config }: Definition = { title: '', type: 'checklist', config: {} },
): TaskFields {
  const { min, max } = photoRange({ config });
  return {
    title,
    type,
    config: {
      items: config.items?.join('\n') ?? '',
      minPhotos: String(min),
      maxPhotos: String(max),
      deviceCategory: config.deviceCategory ?? '',
    },
  };
}

export const taskFieldsInput: z.ZodType<TaskDefinition, TaskFields> = z
  .custom<TaskFields>()
  .transform(({ config, ...task }): unknown => ({
    ...task,
    config: {
      items: config.items.split(/[\r\n]+/).filter((item) => item.trim()),
      minPhotos: wholeNumber(config.minPhotos),
      maxPhotos: wholeNumber(config.maxPhotos),
      deviceCategory: config.deviceCategory,
    },
  }))
  .pipe(taskDefinitionInput);
