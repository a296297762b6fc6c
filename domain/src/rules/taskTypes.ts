import type { Task, TaskOf, TaskResult } from '../schemas/task';
import type { TaskType } from '../schemas/taskDefinition';
import { Refusal } from './refusal';
import { hasFile, pairedDevice, ticks } from './tasks';
import { countOf } from './wording';

interface TaskRules<Own> {
  /** QA judges the install. The move-in comes after approval. */
  stage: 'install' | 'moveIn';
  needsConnection: boolean;
  /** The part of an edit's ticks and text that the task keeps. Throws a Refusal if they do not fit it. */
  resultFrom(given: TaskResult, task: Own): TaskResult;
  /** What keeps the installer's Done from being accepted, or null when nothing does. */
  doneProblem(task: Own): string | null;
}

const RULES: { [Type in TaskType]: TaskRules<TaskOf<Type>> } = {
  checklist: {
    stage: 'install',
    needsConnection: false,
    resultFrom({ checked }, { config: { items } }) {
      if (checked?.length === items.length) return { checked };
      throw new Refusal(
        'invalid_input',
        `This checklist takes ${countOf(items.length, 'tick')}, one for each item`,
      );
    },
    doneProblem(task) {
      const left = ticks(task).filter((ticked) => !ticked).length;
      return left === 0 ? null : `Tick every item first: ${left} left`;
    },
  },
  photo: {
    stage: 'install',
    needsConnection: false,
    resultFrom: noResult,
    doneProblem({ photos, config: { minPhotos } }) {
      const missing = minPhotos - photos.filter(hasFile).length;
      return missing > 0 ? `Add at least ${countOf(minPhotos, 'photo')}: ${missing} more needed` : null;
    },
  },
  pairing: {
    stage: 'install',
    needsConnection: true,
    resultFrom: textResult,
    doneProblem(task) {
      if (!pairedDevice(task)) return 'Pair the device first';
      return hasText(task) ? null : 'Say what you fixed, or pair the device again';
    },
  },
  note: {
    stage: 'install',
    needsConnection: false,
    resultFrom: textResult,
    doneProblem: (task) => (hasText(task) ? null : 'Write the note first'),
  },
  move_in: {
    stage: 'moveIn',
    needsConnection: true,
    resultFrom: noResult,
    doneProblem: () => 'Move the resident in to finish this task',
  },
};

export function rulesOf({ type }: Pick<Task, 'type'>): TaskRules<Task> {
  return RULES[type];
}

export function doneProblem(task: Task): string | null {
  return rulesOf(task).doneProblem(task);
}

export function isMoveIn(task: Pick<Task, 'type'>): boolean {
  return rulesOf(task).stage === 'moveIn';
}

function hasText(task: Task): boolean {
  return Boolean(task.result?.text?.trim());
}

function textResult({ text }: TaskResult): TaskResult {
  if (text === undefined) throw new Refusal('invalid_input', 'This task takes text');
  return { text };
}

function noResult(): never {
  throw new Refusal('invalid_input', 'This kind of task takes no ticks or text');
}
