import * as z from 'zod';

export const photoSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  storageKey: z.string(),
  /** Only on the phone that holds the file and has yet to send it. */
  localUri: z.string().optional(),
  /** For a library photo this is its own date, where it has one. */
  takenAt: z.string(),
  /** This and `addedAt` are missing from photos that 0.1.0 added. */
  source: z.enum(['camera', 'library']).optional(),
  addedAt: z.string().optional(),
  /** The MD5 of the file as it was sent, by which the same picture is known again. */
  digest: z.string().optional(),
  /** Another task, of this unit or another, that holds the same picture. */
  alsoIn: z.object({ unitLabel: z.string(), title: z.string() }).optional(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Photo = z.infer<typeof photoSchema>;
