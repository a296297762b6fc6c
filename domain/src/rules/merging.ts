import isEqual from 'fast-deep-equal';
import type { JobDetail } from '../schemas/job';
import type { TaskDefinition } from '../schemas/taskDefinition';
import type { Template } from '../schemas/template';
import { changedSide, type Conflict, type Settle } from './conflicts';
import { definitionOf, mergeTasks } from './mergingTasks';
import { Refusal } from './refusal';

// How two managers' changes to one job, template, project or property are put together.

const FIELD_NAMES = {
  unitLabel: 'Unit',
  assigneeId: 'Installer',
  scheduledDate: 'Date',
  notes: 'Notes',
  name: 'Name',
  deadline: 'Deadline',
  addressLine: 'Street address',
  city: 'City',
  unitCount: 'Number of units',
};
type Field = keyof typeof FIELD_NAMES;
const FIELDS = Object.keys(FIELD_NAMES) as Field[];

export type Editable = { [Name in Field]?: string | number | null } & { tasks?: TaskDefinition[] };

/** The fields that changed, and in `base` what each was when the editor opened. With no base, a field is simply set. */
export type Changes<Values> = Partial<Values> & { base?: Partial<Values> };

export type JobFields = Pick<JobDetail, 'unitLabel' | 'assigneeId' | 'scheduledDate' | 'notes'> & {
  tasks: TaskDefinition[];
};

/** An installer's work is no part of these, so it never conflicts with a manager's save. */
export function jobFields({ unitLabel, assigneeId, scheduledDate, notes, tasks }: JobDetail): JobFields {
  return { unitLabel, assigneeId, scheduledDate, notes, tasks: tasks.map(definitionOf) };
}

export function templateFields({ name, tasks }: Template): { name: string; tasks: TaskDefinition[] } {
  return { name, tasks: tasks.map(definitionOf) };
}

export function changesOf<Values extends Editable>(opened: Values, values: Values): Changes<Values> {
  const changed = (Object.keys(values) as (keyof Values)[]).filter(
    (name) => !isEqual(values[name], opened[name]),
  );
  const changedIn = (from: Values): Partial<Values> =>
    Object.fromEntries(changed.map((name) => [name, from[name]])) as Partial<Values>;
  return { ...changedIn(values), base: changedIn(opened) };
}

/** The record as it now stands, with the changes made to it. */
export function merge<Values extends Editable>(
  current: Values,
  changes: Changes<Values>,
  settle: Settle,
): Values {
  const { base = {}, ...given }: Changes<Editable> = changes;
  const values: Editable = { ...current };
  for (const key of FIELDS) {
    const [was, mine, theirs] = [base[key], given[key], current[key]];
    if (mine === undefined || theirs === undefined) continue;
    const side =
      changedSide(was === undefined ? theirs : was, mine, theirs) ??
      settle({ key, subject: FIELD_NAMES[key], mine, theirs });
    if (side === 'mine') values[key] = mine;
  }
  if (given.tasks && current.tasks) {
    values.tasks = base.tasks ? mergeTasks(base.tasks, given.tasks, current.tasks, settle) : given.tasks;
  }
  return values as Values;
}

export function conflictsOf<Values extends Editable>(current: Values, changes: Changes<Values>): Conflict[] {
  const conflicts: Conflict[] = [];
  merge(current, changes, (conflict) => {
    conflicts.push(conflict);
    return 'mine';
  });
  return conflicts;
}

/** The server's merge, which settles no conflict itself. */
export function mergeOrRefuse<Values extends Editable>(
  current: Values,
  changes: NoInfer<Changes<Values>>,
): Values {
  return merge(current, changes, () => {
    const subjects = conflictsOf(current, changes).map(({ subject }) => subject);
    throw new Refusal('edit_conflict', `Someone else changed this meanwhile: ${subjects.join('; ')}`);
  });
}
