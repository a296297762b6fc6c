import * as z from 'zod';
import { guideSteps, line } from './fields';
import { deviceCategory } from './taskDefinition';

export const guideSchema = z.object({
  id: z.string(),
  /** Null for the general guide. */
  deviceCategory: z.string().nullable(),
  title: z.string(),
  steps: z.array(z.string()),
});
export type Guide = z.infer<typeof guideSchema>;

export const guideInput = z.object({
  deviceCategory: deviceCategory.nullable().default(null),
  title: line('Give the guide a title'),
  steps: guideSteps.min(1, 'Add at least one step'),
});
export type GuideInput = z.infer<typeof guideInput>;

export const troubleshootLogSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  guideId: z.string(),
  /** The steps' own words, so the log still reads right after the guide is edited. */
  stepsTried: z.array(z.string()),
  outcome: z.enum(['resolved', 'unresolved']),
  note: z.string(),
  createdAt: z.string(),
});
export type TroubleshootLog = z.infer<typeof troubleshootLogSchema>;
