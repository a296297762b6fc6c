import type * as z from 'zod';
import type { Call } from '../api/call';
import type { Actor } from '../rules/tasks';
import type * as fields from '../schemas/fields';
import type { JobDetail } from '../schemas/job';
import type { Edit } from './edit';

/** A kind's schema is handed zod and the shared fields, so that the phone can run the rest without them. */
export function schema<Input extends Schema>(make: Input): Input {
  return make;
}
type Schema = (shared: typeof fields) => z.ZodType;
export type InputOf<Input extends Schema> = z.output<ReturnType<Input>>;

/** An edit as a screen asks for it, before the phone has given it a stamp and a round. */
export type Unstamped<Each> = Each extends unknown ? Omit<Each, 'reviewRound' | 'updatedAt'> : never;

/** How one queued edit reaches the server. */
export interface Delivery {
  jobId: string;
  /** The phone's copy of the job, whose revision `call` names. */
  held?: JobDetail;
  /** Sends under the edit's idempotency key. */
  call: Call;
  /** Sends the file that the phone keeps for an announced photo. */
  upload: (photoId: string) => Promise<JobDetail>;
}

/** Work as an installer would know it again. */
export interface Content {
  /** What was typed. */
  texts?: string[];
  /** Checklist items and troubleshooting steps. */
  items?: { label: string; ticked: boolean }[];
}

export interface Description extends Content {
  /** What was done, such as "Ticks" and "Done". */
  words: string[];
}

/** All that one kind of edit means. */
export interface EditKind<Own, Input extends Schema = Schema> {
  input: Input;
  /** Adds what the phone had seen when the edit was made. */
  stamp(intent: Unstamped<Own>, job: JobDetail, now: number): Own;
  /** Throws a Refusal, or gives the job. A repeat of an edit that the job holds changes nothing. */
  apply(job: JobDetail, edit: Own, actor: Actor): JobDetail;
  /** Gives the job as the server then has it. */
  send(edit: Own, delivery: Delivery): Promise<JobDetail | null>;
  /** Whether the server's copy leaves a refused edit nothing to do, so that nobody need hear of it. */
  isAlreadySo(job: JobDetail, edit: Own): boolean;
  /** Whether a later edit of the job must be set aside when this one is. */
  isNeededBy?(edit: Own, later: Edit): boolean;
  /** The job's own work, if sending this set-aside edit again would replace some of it. */
  replaces?(job: JobDetail, edit: Own): Content | undefined;
  /** The job is absent when it has left the phone. */
  describe(edit: Own, job?: JobDetail): Description;
}

export function withRound<Intent>(
  intent: Intent,
  { reviewRound }: JobDetail,
): Intent & { reviewRound: number } {
  return { ...intent, reviewRound };
}
