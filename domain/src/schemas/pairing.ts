import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { id, text } from './fields';
import { deviceCategory } from './taskDefinition';

export const pairingSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  /** Never holds the secret part of a setup code. */
  serial: z.string(),
  deviceCategory: z.string(),
  state: z.enum(['pending', 'paired', 'failed']),
  platformDeviceId: z.string().nullable(),
  deviceName: z.string().nullable(),
  message: z.string().nullable(),
  requestedAt: z.string(),
  /** Why it is `failed`, where the platform is not the cause. */
  cause: z.enum(['cancelled', 'moved_away', 'removed']).nullish(),
});
export type Pairing = z.infer<typeof pairingSchema>;

/** A difference between a job's tasks and its unit on the platform. Its id is that of the device's pairing. */
export const deviceAlertSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  platformDeviceId: z.string(),
  deviceName: z.string(),
  /** A `stray` is in the unit and satisfies no task. A `taken` one went to another unit with nobody's leave. */
  state: z.enum(['stray', 'removing', 'taken']),
  reason: z.string(),
  /** What the platform says of its removal. */
  message: z.string().nullable(),
});
export type DeviceAlert = z.infer<typeof deviceAlertSchema>;

/** `byHand` is a manager's word that the device is no longer in the unit on the platform. */
export const removalInput = z.object({ byHand: z.boolean().optional() });

export const pairingInput = z.object({
  taskId: id,
  /** What was scanned or typed, secret included. */
  serial: text(LIMITS.setupCode),
  deviceCategory,
  confirmed: z.boolean().optional(),
  /** The installer's word that five or eight bare digits are a serial, and no PIN. */
  isSerial: z.boolean().optional(),
  moved: z.boolean().optional(),
});
export type PairingInput = z.infer<typeof pairingInput>;
