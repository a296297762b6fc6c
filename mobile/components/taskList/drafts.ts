import { DEFAULT_MAX_PHOTOS, DEFAULT_MIN_PHOTOS } from '@smart-home/domain/rules/limits';
import { countOf } from '@smart-home/domain/rules/wording';
import {
  type TaskDefinition,
  taskDefinitionInput,
  type TaskType,
} from '@smart-home/domain/schemas/taskDefinition';
import * as z from 'zod';
import { wholeNumber } from '@/components/editing/wholeNumber';
import { TASK_TYPE } from '@/constants/taskTypes';
import { capitalized } from '@/services/format';
import { newId } from '@/services/ids';

/** A task in an editor. `key` follows it through reordering; only a saved task has an `id`. */
export type TaskDraft = TaskDefinition & { key: string };

/** A job's or a template's fields, as its form holds them. */
export function withDrafts<Fields extends { tasks: TaskDefinition[] }>(fields: Fields): Fields {
  return { ...fields, tasks: fields.tasks.map((task): TaskDraft => ({ ...task, key: task.id ?? newId() })) };
}

export function taskSummary({ type, config }: TaskDefinition): string {
  const { label } = TASK_TYPE[type];
  switch (type) {
    case 'checklist':
      return `${label} · ${countOf(config.items.length, 'item')}`;
    case 'photo': {
      const { minPhotos: min, maxPhotos: max } = config;
      return `${label} · ${min === max ? min : `${min} to ${max}`}`;
    }
    case 'pairing':
      return `${label} · ${capitalized(config.deviceCategory)}`;
    case 'note':
    case 'move_in':
      return label;
  }
}

/** The task sheet's fields. It keeps those of every type, so trying another type loses nothing. */
export interface TaskFields {
  title: string;
  instructions: string;
  type: TaskType;
  config: Record<'items' | 'minPhotos' | 'maxPhotos' | 'deviceCategory', string>;
}

const BLANK_CONFIG = {
  items: [],
  minPhotos: DEFAULT_MIN_PHOTOS,
  maxPhotos: DEFAULT_MAX_PHOTOS,
  deviceCategory: '',
};

export function fieldsOf(task: TaskDefinition | undefined): TaskFields {
  const { items, minPhotos, maxPhotos, deviceCategory } = { ...BLANK_CONFIG, ...task?.config };
  return {
    title: task?.title ?? '',
    instructions: task?.instructions ?? '',
    type: task?.type ?? 'checklist',
    config: {
      items: items.join('\n'),
      minPhotos: String(minPhotos),
      maxPhotos: String(maxPhotos),
      deviceCategory,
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
