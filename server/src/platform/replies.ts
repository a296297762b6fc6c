import * as z from 'zod';
import { PLATFORM_FEATURES } from './platform';

const MAX_MESSAGE_LENGTH = 500;

/** The platform's words are shown and stored, so they become one short line. A cut falls between words. */
const words = z.string().transform((text) => {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (line.length <= MAX_MESSAGE_LENGTH) return line;
  return `${line.slice(0, MAX_MESSAGE_LENGTH).replace(/ \S*$/, '')}…`;
});
const message = words.pipe(z.string().min(1)).catch('The platform gave no reason');
export const platformId = z.string().regex(/^\P{Cc}{1,200}$/u);

/** Many JSON writers send null for a field that has no value. */
const optional = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();

const device = z.object({ deviceId: platformId, deviceName: words.catch('') });
const pending = z.object({
  state: z.literal('pending'),
  message: words.pipe(z.string().min(1)).optional().catch(undefined),
});
const failed = z.object({ state: z.literal('failed'), message });

export const accountReply = z.object({
  ok: z.literal(true),
  demo: z.boolean().default(false),
  features: z
    .array(z.unknown())
    .catch([])
    .transform((announced) => PLATFORM_FEATURES.filter((feature) => announced.includes(feature))),
});
export const unitReply = z.object({ propertyId: platformId, unitId: platformId });
export const deviceInUnit = unitReply.extend({ deviceId: platformId });
export const pairingReply = z.discriminatedUnion('state', [
  pending,
  device.extend({ state: z.literal('paired'), movedFrom: optional(unitReply), left: optional(z.boolean()) }),
  failed.extend({ elsewhere: optional(deviceInUnit), stray: optional(device) }),
]);
export const removalReply = z.discriminatedUnion('state', [
  pending,
  z.object({ state: z.literal('removed') }),
  failed,
]);
export const moveInReply = z.discriminatedUnion('state', [z.object({ state: z.literal('done') }), failed]);
export const refusalReply = z.object({ message: words.pipe(z.string().min(1)) });
