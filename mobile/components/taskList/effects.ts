import { effectOf } from '@smart-home/domain/rules/taskList';
import { hasWork } from '@smart-home/domain/rules/tasks';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import { type StatusLook, taskLook } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';

// What saving a job will do to one of its tasks.

export function effectTag(definition: TaskDefinition, saved: Task | undefined): StatusLook | undefined {
  if (!saved || !hasWork(saved)) return undefined;
  const effect = effectOf(definition, saved);
  if (effect === 'replaced') return { label: 'Will be replaced', tone: 'failed' };
  if (effect === 'reopened') return { label: 'Will open again', tone: 'pending' };
  return saved.status === 'todo' ? { label: 'Begun', tone: 'progress' } : taskLook(saved);
}

export function effectNotice(definition: TaskDefinition, saved: Task): { tone: Tone; message: string } {
  const ticks = saved.type === 'checklist' ? ' A tick stays with its item’s text.' : '';
  switch (effectOf(definition, saved)) {
    case 'replaced':
      return {
        tone: 'pending',
        message: hasWork(saved)
          ? 'Another type replaces this task, and its work is discarded. Saving the job asks why.'
          : 'Another type replaces this task. Work on it that a phone has not sent yet cannot follow.',
      };
    case 'reopened':
      return {
        tone: 'pending',
        message: `Its work does not meet these settings, so this done task opens again. The work is kept.${ticks}`,
      };
    case 'kept':
      return { tone: 'waiting', message: `The task keeps its work, sent or still on a phone.${ticks}` };
  }
}
