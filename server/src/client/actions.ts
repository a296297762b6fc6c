import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TaskEditInput } from '@smart-home/domain/edits/task';
import { installTasks } from '@smart-home/domain/rules/jobs';
import { ticks } from '@smart-home/domain/rules/tasks';
import type { RegisterInput, Role } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { Task, TaskOf } from '@smart-home/domain/schemas/task';
import { ApiClient, MemberClient } from './apiClient';

// What people do through the API in more than one call.

export async function registerAdmin(url: string, input: RegisterInput): Promise<MemberClient> {
  const session = await new ApiClient(url).call('POST /auth/register', { body: input });
  return new MemberClient(url, session, input.password);
}

export async function inviteMember(
  admin: MemberClient,
  { email, role, displayName }: { email: string; role: Role; displayName: string },
): Promise<MemberClient> {
  const { url, password } = admin;
  const { token } = await admin.call('POST /invites', { body: { email, role } });
  const session = await new ApiClient(url).call('POST /auth/invite/accept', {
    body: { token, displayName, password },
  });
  return new MemberClient(url, session, password);
}

/** A stamp that the server counts as now, wherever its clock stands. */
export const LATEST = '9999-01-01T00:00:00.000Z';

export function editTask(
  member: MemberClient,
  task: Pick<Task, 'id'>,
  edit: Partial<TaskEditInput>,
): Promise<Task & { job: JobDetail }> {
  return member.call('PATCH /tasks/:id', {
    id: task.id,
    body: { updatedAt: LATEST, reviewRound: 0, ...edit },
  });
}

/** Announces and uploads a photo, and gives its id. */
export async function addPhoto(
  member: MemberClient,
  task: Pick<Task, 'id'>,
  jpeg: Uint8Array,
  { reviewRound = 0, takenAt = new Date().toISOString() }: { reviewRound?: number; takenAt?: string } = {},
): Promise<string> {
  const id = randomUUID();
  await member.call('POST /photos', { body: { id, taskId: task.id, takenAt, reviewRound } });
  await member.call('PUT /photos/:id/file', { id, body: jpeg });
  return id;
}

/** Starts a pairing and polls until it is over. `whilePending` can move a clock on. */
export async function pairDevice(
  member: MemberClient,
  task: Pick<TaskOf<'pairing'>, 'id' | 'config'>,
  serial: string,
  whilePending: () => void,
): Promise<Pairing> {
  const { deviceCategory } = task.config;
  let pairing = await member.call('POST /pairings', { body: { taskId: task.id, serial, deviceCategory } });
  while (pairing.state === 'pending') {
    whilePending();
    await sleep(10);
    pairing = await member.call('GET /pairings/:id', { id: pairing.id });
  }
  return pairing;
}

/** What finishes a task, whatever its type. */
export interface Evidence {
  serial(deviceCategory: string): string;
  whilePairing(): void;
  photos(task: TaskOf<'photo'>): Promise<Uint8Array[]>;
  takenAt?: string;
  text?: string;
}

export async function finishTask(
  member: MemberClient,
  task: Task,
  { serial, whilePairing, photos, takenAt, text }: Evidence,
  reviewRound = 0,
): Promise<Task | Pairing> {
  const done = { reviewRound, status: 'done' } as const;
  switch (task.type) {
    case 'pairing':
      return pairDevice(member, task, serial(task.config.deviceCategory), whilePairing);
    case 'photo':
      for (const jpeg of await photos(task)) await addPhoto(member, task, jpeg, { reviewRound, takenAt });
      return editTask(member, task, done);
    case 'checklist':
      return editTask(member, task, { ...done, result: { checked: ticks(task).map(() => true) } });
    case 'note':
      return editTask(member, task, { ...done, result: { text } });
    case 'move_in':
      throw new Error('POST /move-ins finishes a move-in task');
  }
}

/** Decides on a submitted job: sends back the tasks in `comments`, by task id, and approves each of the others. */
export async function reviewUnit(
  manager: MemberClient,
  id: string,
  comments: Record<string, string> = {},
): Promise<JobDetail> {
  const job = await manager.call('GET /jobs/:id', { id });
  const verdicts = installTasks(job).map(({ id: taskId }) => {
    const comment = comments[taskId];
    return {
      taskId,
      comment,
      verdict: comment === undefined ? ('approved' as const) : ('rejected' as const),
    };
  });
  return manager.call('POST /jobs/:id/review', { id, body: { reviewRound: job.reviewRound, verdicts } });
}

/** Adds one unit to a project, and gives its job's id. */
export async function addUnit(manager: MemberClient, projectId: string, unitLabel: string): Promise<string> {
  const body = { unitLabels: [unitLabel] };
  const [job] = (await manager.call('POST /projects/:id/jobs', { id: projectId, body })).items;
  if (!job) throw new Error(`Unit ${unitLabel} was not added`);
  return job.id;
}
