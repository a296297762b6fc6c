import * as z from 'zod';
import { calendarDate, email, id, line } from './fields';

/** What a job says of its latest move-in. It holds no resident details, because phones cache it. */
export const moveInStatusSchema = z.object({
  id: z.string(),
  state: z.enum(['pending', 'done', 'failed']),
  moveInDate: z.string(),
  message: z.string().nullable(),
  /** A manager's change that the platform has yet to make. */
  change: z.enum(['correction', 'withdrawal']).nullish(),
  /** It is `failed` because someone stopped it, and not by the platform's refusal. */
  withdrawn: z.boolean().optional(),
});
export type MoveInStatus = z.infer<typeof moveInStatusSchema>;

const residentSchema = z.object({
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  moveInDate: z.string(),
});

/** Erased details are empty. */
export const moveInSchema = moveInStatusSchema.extend({
  ...residentSchema.shape,
  jobId: z.string(),
  /** It certainly never reached the platform, so the installer may still correct or stop it. */
  unsent: z.boolean(),
  /** The details that a waiting correction would set. */
  correction: residentSchema.nullable(),
  /** Installers cannot read projects, but are told when they have finished one. */
  projectCompleted: z.boolean(),
});
export type MoveIn = z.infer<typeof moveInSchema>;

function personName(missing: string): z.ZodString {
  return line(missing).refine(
    (name) => name === '' || /\p{L}/u.test(name),
    'A name needs at least one letter',
  );
}

const phone = z
  .string()
  .max(40, { error: 'Enter one phone number', abort: true })
  .regex(/^\(?[+＋]?[\p{Nd}\p{Pd}\s()./]+$/u, {
    error: 'Use only digits, with no letters or extension',
    abort: true,
  })
  .regex(/^\P{Nd}*(\p{Nd}\P{Nd}*){7,17}$/u, 'Enter the whole number, with its area code');

/** Blank means left out. Contact apps wrap what they copy in invisible direction marks. */
function optional(field: z.ZodString) {
  return z
    .string()
    .nullish()
    .transform((value) => value?.replace(/\p{Cf}|^\s*(mailto|tel):/giu, '').trim() || null)
    .pipe(field.nullable());
}

export const residentInput = z
  .object({
    firstName: personName('Enter the first name'),
    lastName: personName('Enter the last name'),
    email: optional(email),
    phone: optional(phone),
    moveInDate: calendarDate,
  })
  .refine((resident) => resident.email !== null || resident.phone !== null, {
    path: ['email'],
    error: 'Enter an email address or a phone number',
  });
export type ResidentForm = z.input<typeof residentInput>;
export type Resident = z.output<typeof residentInput>;

/** Allows a date that is far from today. */
const confirmed = z.boolean().optional();

export const moveInInput = residentInput.safeExtend({ jobId: id, confirmed });
export const correctionInput = residentInput.safeExtend({ confirmed });

/** What a manager found on the platform: whether the waiting change is made there. */
export const checkedInput = z.object({
  change: moveInStatusSchema.shape.change.unwrap().unwrap(),
  made: z.boolean(),
});
