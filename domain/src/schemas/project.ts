import * as z from 'zod';
import { calendarDate, id, line } from './fields';

export const propertySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  addressLine: z.string(),
  city: z.string(),
  unitCount: z.int(),
  platformPropertyId: z.string().nullable(),
});
export type Property = z.infer<typeof propertySchema>;

const UNIT_COUNT = 'Enter a whole number from 1 to 100,000';
export const propertyInput = z.object({
  name: line('Enter the property’s name'),
  addressLine: line('Enter the street address', 200),
  city: line('Enter the city'),
  unitCount: z.int(UNIT_COUNT).min(1, UNIT_COUNT).max(100_000, UNIT_COUNT),
});
export type PropertyInput = z.infer<typeof propertyInput>;

export const propertyChanges = propertyInput.extend({ base: propertyInput.partial() }).partial();

export const projectSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  propertyUnitCount: z.int(),
  name: z.string(),
  deadline: z.string(),
  status: z.enum(['active', 'completed', 'archived']),
  createdAt: z.string(),
  jobsTotal: z.int(),
  jobsCompleted: z.int(),
  /** Through QA: approved or completed. */
  jobsInstalled: z.int(),
  jobsNeedingInstaller: z.int(),
  percentComplete: z.int(),
  overdue: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];

export const projectInput = z.object({
  name: line('Enter the project’s name'),
  propertyId: id,
  deadline: calendarDate,
});

export const projectFieldsInput = projectInput.pick({ name: true, deadline: true });
export const projectChanges = projectFieldsInput
  .extend({ archived: z.boolean(), base: projectFieldsInput.partial() })
  .partial();
