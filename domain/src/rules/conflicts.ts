import isEqual from 'fast-deep-equal';
import type { TaskDefinition } from '../schemas/taskDefinition';

/** A field's value, or a whole task. Null is an empty field, or a deleted task. */
export type Version = string | number | null | TaskDefinition;

/** One thing that two people changed in different ways. */
export interface Conflict {
  /** A field's name, or a path that begins with `tasks.`. */
  key: string;
  subject: string;
  mine: Version;
  theirs: Version;
}

export type Side = 'mine' | 'theirs';

/** Is told of each conflict, and says whose version stands. */
export type Settle = (conflict: Conflict) => Side;

/** Whose version to take, of something that both began with as `base`. Undefined is a conflict. */
export function changedSide<Value>(base: Value, mine: Value, theirs: Value): Side | undefined {
  if (isEqual(mine, base)) return 'theirs';
  return isEqual(theirs, base) || isEqual(theirs, mine) ? 'mine' : undefined;
}
