import { withTasks } from '../rules/jobs';
import type { Actor } from '../rules/tasks';
import type { JobDetail } from '../schemas/job';
import type { Task, TaskOf } from '../schemas/task';
import type { TaskType } from '../schemas/taskDefinition';

export const CREATED = '2027-03-14T08:00:00.000Z';

export const installer: Actor = {
  memberId: 'installer',
  memberName: 'Ivy Chen',
  now: '2027-03-14T10:00:00.000Z',
};
export const manager: Actor = { ...installer, memberId: 'manager', memberName: 'Max Adler' };

const CONFIG: { [Type in TaskType]: TaskOf<Type>['config'] } = {
  checklist: { items: ['Door closes', 'Bolt throws'] },
  photo: { minPhotos: 1, maxPhotos: 2 },
  pairing: { deviceCategory: 'lock' },
  note: {},
  move_in: {},
};

export function aTask(type: TaskType, changes: Partial<Task> = {}): Task {
  return {
    id: type,
    jobId: 'job',
    position: 0,
    title: `The ${type} task`,
    instructions: '',
    type,
    config: CONFIG[type],
    status: 'todo',
    result: null,
    blockReason: null,
    verdict: null,
    qaComment: null,
    waiver: null,
    redoRequest: null,
    completedBy: null,
    completedByName: null,
    completedAt: null,
    updatedAt: CREATED,
    photos: [],
    pairings: [],
    troubleshootLogs: [],
    ...changes,
  } as Task;
}

export function aJob(tasks: Task[], changes: Partial<JobDetail> = {}): JobDetail {
  const job: JobDetail = {
    id: 'job',
    projectId: 'project',
    propertyId: 'property',
    propertyName: 'Maple Court',
    addressLine: '12 Maple Street',
    city: 'Portland',
    unitLabel: '101',
    platformUnitId: null,
    assigneeId: installer.memberId,
    assigneeName: installer.memberName,
    needsReassigning: false,
    scheduledDate: '2027-03-14',
    status: 'scheduled',
    notes: '',
    reviewRound: 0,
    tasksDone: 0,
    tasksTotal: 0,
    tasksBlocked: 0,
    hold: null,
    submittedAt: null,
    completedAt: null,
    updatedAt: CREATED,
    version: 1,
    tasks: [],
    reviews: [],
    history: [],
    deviceAlerts: [],
    moveIn: null,
    ...changes,
  };
  return withTasks(
    job,
    tasks.map((task, position) => ({ ...task, jobId: job.id, position })),
  );
}
