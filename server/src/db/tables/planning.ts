import type { ProjectStatus, Property } from '@smart-home/domain/schemas/project';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { Json } from './values';

export interface PlanningTables {
  properties: Property;
  projects: {
    id: string;
    orgId: string;
    propertyId: string;
    name: string;
    deadline: string;
    status: ProjectStatus;
    jobsTotal: number;
    jobsCompleted: number;
    createdAt: string;
  };
  templates: { id: string; orgId: string; name: string; createdBy: string; updatedAt: string };
  templateTasks: {
    id: string;
    templateId: string;
    position: number;
    title: string;
    instructions: string;
    type: TaskType;
    config: Json;
  };
  /** The files of deleted jobs, until they are swept. */
  deletedPhotos: { file: string; orgId: string; deletedAt: string };
  guides: { id: string; orgId: string; deviceCategory: string | null; title: string; steps: Json };
}
