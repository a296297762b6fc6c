import * as z from 'zod';

/** What a job says of its latest move-in. It holds no resident details, because phones cache it. */
export const moveInStatusSchema = z.object({
  id: z.string(),
  state: z.enum(['pending', 'done', 'failed']),
  moveInDate: z.string(),
  message: z.string().nullable(),
});
export type MoveInStatus = z.infer<typeof moveInStatusSchema>;
