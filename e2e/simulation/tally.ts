export const FATES = ['applied', 'superseded', 'set aside', 'undone'] as const;

/** All that a day can hold. Each is counted only when it changed something. */
const HAPPENINGS = [
  ...['start', 'task', 'addPhoto', 'removePhoto', 'troubleshoot', 'hold', 'askRedo', 'submit'],
  ...['undo', 'retry', 'replace', 'discard', 'move photos', 'pocket', 'sign out', 'restart', 'kill'],
  ...['pair', 'review', 'send back', 'waive', 'decline a redo', 'change the reason'],
  ...['manager types', 'manager finishes', 'manager submits'],
  ...['reassign', 'unassign', 'reschedule', 'clear the date', 'edit the list', 'clear the tasks'],
  ...['delete the job', 'full storage', 'slow uploads', 'restore'],
] as const;

export type Fate = (typeof FATES)[number];
export type Happening = (typeof HAPPENINGS)[number];
export type Tally = Record<Fate | Happening, number>;

export const emptyTally = () =>
  Object.fromEntries([...FATES, ...HAPPENINGS].map((name) => [name, 0])) as Tally;
