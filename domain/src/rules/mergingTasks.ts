import isEqual from 'fast-deep-equal';
import type { TaskDefinition, TypeAndConfig } from '../schemas/taskDefinition';
import { changedSide, type Settle, type Side, type Version } from './conflicts';
import { LIMITS } from './limits';
import { Refusal } from './refusal';

/** What a manager sets of a task, without the work on it. */
export function definitionOf(task: TaskDefinition): TaskDefinition {
  return { id: task.id, title: task.title, instructions: task.instructions ?? '', ...settingsOf(task) };
}

const settingsOf = ({ type, config }: TaskDefinition): TypeAndConfig => ({ type, config }) as TypeAndConfig;

const isSame = (a: TaskDefinition, b: TaskDefinition): boolean =>
  isEqual(definitionOf({ ...a, id: undefined }), definitionOf({ ...b, id: undefined }));

/** A list in its order, by task id. A task that has no id yet gets a key of its own. */
type Keyed = Map<string, TaskDefinition>;

const keyed = (tasks: TaskDefinition[]): Keyed =>
  new Map(tasks.map((task, index) => [task.id ?? `new ${index}`, task]));

/** Two people's versions of one task list, task by task. Additions from both stay where they were put. */
export function mergeTasks(
  baseList: TaskDefinition[],
  myList: TaskDefinition[],
  theirList: TaskDefinition[],
  settle: Settle,
): TaskDefinition[] {
  const [base, theirs] = [keyed(baseList.filter(({ id }) => id)), keyed(theirList)];
  const mine = keyed(withTheirIds(myList, base, theirs));
  const kept: Keyed = new Map();
  for (const key of new Set([...mine.keys(), ...theirs.keys()])) {
    const task = mergeTask(base.get(key), mine.get(key), theirs.get(key), settle);
    if (task) kept.set(key, task);
  }
  if (kept.size > LIMITS.tasksPerJob) {
    const message = `With the tasks that someone else added, this list has more than ${LIMITS.tasksPerJob}`;
    throw new Refusal('invalid_input', message, 'tasks');
  }
  return mergeOrder(base, mine, theirs, kept, settle).flatMap((key) => kept.get(key) ?? []);
}

/** A task that both added is one task. So a save that is repeated after a lost reply adds nothing twice. */
function withTheirIds(myList: TaskDefinition[], base: Keyed, theirs: Keyed): TaskDefinition[] {
  const myIds = new Set(myList.map(({ id }) => id));
  const added = [...theirs.values()].filter(({ id = '' }) => !base.has(id) && !myIds.has(id));
  return myList.map((task) => {
    const index = task.id && theirs.has(task.id) ? -1 : added.findIndex((other) => isSame(task, other));
    return index < 0 ? task : (added.splice(index, 1)[0] ?? task);
  });
}

function mergeTask(
  base: TaskDefinition | undefined,
  mine: TaskDefinition | undefined,
  theirs: TaskDefinition | undefined,
  settle: Settle,
): TaskDefinition | undefined {
  if (!base) return mine ?? theirs;
  if (mine && theirs) return mergeParts(base, { instructions: base.instructions, ...mine }, theirs, settle);
  const left = mine ?? theirs;
  if (!left || isSame(left, base)) return undefined;
  const subject = `Task “${base.title}”`;
  const side = settle({ key: `tasks.${base.id}`, subject, mine: mine ?? null, theirs: theirs ?? null });
  // A deleted task comes back as a new one.
  return side === 'mine' ? mine && { ...mine, id: undefined } : theirs;
}

function mergeParts(
  base: TaskDefinition,
  mine: TaskDefinition,
  theirs: TaskDefinition,
  settle: Settle,
): TaskDefinition {
  function part<Value>(
    name: string,
    of: (task: TaskDefinition) => Value,
    shown: (task: TaskDefinition) => Version,
  ): Value {
    const side =
      changedSide(of(base), of(mine), of(theirs)) ??
      settle({
        key: `tasks.${base.id}.${name.toLowerCase()}`,
        subject: `${name} of “${base.title}”`,
        mine: shown(mine),
        theirs: shown(theirs),
      });
    return of({ mine, theirs }[side]);
  }
  const title = (task: TaskDefinition): string => task.title;
  const instructions = (task: TaskDefinition): string => task.instructions ?? '';
  return {
    id: base.id,
    title: part('Title', title, title),
    instructions: part('Instructions', instructions, instructions),
    // As one, since half of each might not fit together: a minimum above the maximum.
    ...part('Settings', settingsOf, (task) => task),
  };
}

function mergeOrder(base: Keyed, mine: Keyed, theirs: Keyed, kept: Keyed, settle: Settle): string[] {
  const shared = (list: Keyed): string[] =>
    [...list.keys()].filter((key) => base.has(key) && mine.has(key) && theirs.has(key));
  const titles = (list: Keyed): string =>
    shared(list)
      .map((key) => kept.get(key)?.title)
      .join(', ');
  const side: Side =
    changedSide(shared(base), shared(mine), shared(theirs)) ??
    settle({ key: 'tasks.order', subject: 'Order of the tasks', mine: titles(mine), theirs: titles(theirs) });

  const [leading, other] = side === 'mine' ? [mine, theirs] : [theirs, mine];
  const order = [...leading.keys()];
  // From the end, so that each of the other's tasks goes before the one that follows it there.
  let place = order.length;
  for (const key of [...other.keys()].reverse()) {
    if (leading.has(key)) place = order.indexOf(key);
    else order.splice(place, 0, key);
  }
  return order;
}
