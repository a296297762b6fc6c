export const REFUSAL_CODES = [
  'invalid_input',
  'not_found',
  'wrong_state',
  'stale_write',
  'stale_round',
  'task_read_only',
  'task_incomplete',
  'too_many_photos',
  'tasks_open',
  'already_submitted',
  'already_reviewed',
  'move_in_locked',
  'needs_confirmation',
  'edit_conflict',
  'verdict_needed',
  'not_supported',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A rule saying no. The message is written for the person who tapped. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    /** The form field that the message belongs under. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
