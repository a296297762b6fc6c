import * as z from 'zod';
import { line } from './fields';
import { ofEachType, taskListInput } from './taskDefinition';

export const templateSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  createdBy: z.string(),
  updatedAt: z.string(),
  tasks: z.array(
    ofEachType({
      id: z.string(),
      templateId: z.string(),
      position: z.int(),
      title: z.string(),
      instructions: z.string(),
    }),
  ),
});
export type Template = z.infer<typeof templateSchema>;

export const templateInput = z.object({
  name: line('Enter the template’s name'),
  tasks: taskListInput.min(1, 'Add at least one task'),
});
export type TemplateInput = z.infer<typeof templateInput>;

export const templateChanges = templateInput.extend({ base: templateInput.partial() }).partial();
