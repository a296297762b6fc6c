import * as z from 'zod';

export const photoSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  storageKey: z.string(),
  /** Only on the phone that holds the file and has yet to send it. */
  localUri: z.string().optional(),
  takenAt: z.string(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Photo = z.infer<typeof photoSchema>;
