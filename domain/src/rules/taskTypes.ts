import type { Task, TaskOf, TaskResult } from '../schemas/task';
import type { TaskType } from '../schemas/taskDefinition';
import { countPhotos } from './photos';
import { Refusal } from './refusal';
import { carriedTicks, pairedDevice, ticks } from './tasks';
import { countOf } from './wording';

interface TaskRules<Own> {
  /** QA judges the install. The move-in comes after approval. */
  stage: 'install' | 'moveIn';
  needsConnection: boolean;
  /** The part of an edit's ticks and text that the task keeps. Throws a Refusal if they do not fit it. */
  resultFrom(given: TaskResult, task: Own): TaskResult;
  /** What keeps the installer's Done from being accepted, or null when nothing does. */
  doneProblem(task: Own): string | null;
  /** A task whose config a manager changed: its ticks or text now, and whether its work still meets it. */
  reconfigured(task: Own, old: Own): { result: TaskResult | null; isMet: boolean };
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
    reconfigured({ config }, old) {
      const checked = carriedTicks(ticks(old), old.config.items, config.items);
      return { result: old.result && { checked }, isMet: checked.every(Boolean) };
    },
  },
  photo: {
    stage: 'install',
    needsConnection: false,
    resultFrom: noResult,
    doneProblem({ photos, config: { minPhotos } }) {
      const missing = minPhotos - countPhotos(photos);
      return missing > 0 ? `Add at least ${countOf(minPhotos, 'photo')}: ${missing} more needed` : null;
    },
    reconfigured: (task) => ({ result: null, isMet: doneProblem(task) === null }),
  },
  pairing: {
    stage: 'install',
    needsConnection: true,
    resultFrom: textResult,
    doneProblem(task) {
      const device = pairedDevice(task);
      if (!device) return 'Pair the device first';
      const { deviceCategory } = task.config;
      if (device.deviceCategory !== deviceCategory) return `Pair the ${deviceCategory} first`;
      return hasText(task) ? null : 'Say what you fixed, or pair the device again';
    },
    reconfigured: (task) => ({
      result: task.result,
      isMet: pairedDevice(task)?.deviceCategory === task.config.deviceCategory,
    }),
  },
  note: {
    stage: 'install',
    needsConnection: false,
    resultFrom: textResult,
    doneProblem: (task) => (hasText(task) ? null : 'Write the note first'),
    reconfigured: unaffected,
  },
  move_in: {
    stage: 'moveIn',
    needsConnection: true,
    resultFrom: noResult,
    doneProblem: () => 'Move the resident in to finish this task',
    reconfigured: unaffected,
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

function unaffected({ result }: Task): { result: TaskResult | null; isMet: boolean } {
  return { result, isMet: true };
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
