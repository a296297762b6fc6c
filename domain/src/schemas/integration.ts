import * as z from 'zod';

export const integrationInput = z.object({
  apiKey: z
    .string('Enter the API key')
    .trim()
    .min(1, { error: 'Enter the API key', abort: true })
    .max(2000, { error: 'Use at most 2000 characters', abort: true })
    .regex(/^[!-~]+$/, 'An API key has no spaces or accented letters. Copy it again.'),
});

export const connectionSchema = z.object({ ok: z.literal(true), platformDemo: z.boolean() });
export type Connection = z.infer<typeof connectionSchema>;
