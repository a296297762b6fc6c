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
});
export type Pairing = z.infer<typeof pairingSchema>;

/** A device that is in the unit on the platform, and satisfies no task. */
export const strayDeviceSchema = pairingSchema.pick({ id: true, serial: true, deviceName: true });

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
