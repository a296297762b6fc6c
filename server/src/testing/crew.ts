import { randomBytes, randomUUID } from 'node:crypto';
import { shiftDate, todayIn } from '@smart-home/domain/rules/dates';
import { openTasks } from '@smart-home/domain/rules/jobs';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { hasFile } from '@smart-home/domain/rules/tasks';
import type { Role } from '@smart-home/domain/schemas/account';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import sharp from 'sharp';
import {
  addUnit,
  type Evidence,
  finishTask,
  inviteMember,
  registerAdmin,
  reviewUnit,
} from '../client/actions';
import type { MemberClient } from '../client/apiClient';
import { STAND_IN_JOIN_MS, STAND_IN_KEY } from '../platform/standIn';
import type { TestServer } from './server';

export const PASSWORD = 'a test password';

export const TASKS = {
  checklist: {
    title: 'Check the unit',
    type: 'checklist',
    config: { items: ['Power is on', 'Door closes'] },
  },
  photo: { title: 'Photograph the lock', type: 'photo', config: { minPhotos: 1, maxPhotos: 3 } },
  pairing: { title: 'Pair the lock', type: 'pairing', config: { deviceCategory: 'lock' } },
  note: { title: 'Leave a note', type: 'note', config: {} },
  moveIn: { title: 'Move the resident in', type: 'move_in', config: {} },
} satisfies Record<string, TaskDefinition>;

/** As many tasks as a job may have, each with all the text that it may hold: over a megabyte. */
export const LONGEST_TASKS = Array<TaskDefinition>(LIMITS.tasksPerJob).fill({
  title: 'T'.repeat(LIMITS.name),
  instructions: 'i'.repeat(LIMITS.comment),
  type: 'checklist',
  config: { items: Array(LIMITS.checklistItems).fill('x'.repeat(LIMITS.checklistItem)) },
});

/** No two are the same picture. */
export function testJpeg(width = 64, height = 48, background = 'teal'): Promise<Buffer> {
  const speck = { input: randomBytes(8 * 8 * 3), raw: { width: 8, height: 8, channels: 3 } } as const;
  return sharp({ create: { width, height, channels: 3, background } })
    .composite([speck])
    .jpeg()
    .toBuffer();
}

export interface JobOptions {
  unitLabel?: string;
  /** One note task by default. */
  tasks?: TaskDefinition[];
  /** The crew's installer by default; null for none. */
  assignee?: MemberClient | null;
  /** Today by default; null for none. */
  scheduledDate?: string | null;
  notes?: string;
  /** The crew's project by default. */
  project?: Pick<Project, 'id'>;
}

/** An organization made through the API: three members, and one project at one property. */
export interface Crew {
  admin: MemberClient;
  manager: MemberClient;
  installer: MemberClient;
  project: Project;
  /** The organization's date, `days` from today. */
  date(days?: number): string;
  addMember(role: Role, displayName?: string): Promise<MemberClient>;
  /** At a new property of the same name. */
  addProject(name?: string): Promise<Project>;
  addJob(options?: JobOptions): Promise<JobDetail>;
  /** Links the organization to the stand-in platform. */
  link(): Promise<void>;
  /** Does every open task but move-in. Pairing tasks need `link` first, and move the clock on. */
  finishTasks(job: Pick<Job, 'id'>, worker?: MemberClient): Promise<JobDetail>;
  /** `finishTasks`, then Submit. */
  submit(job: Pick<Job, 'id'>, worker?: MemberClient): Promise<JobDetail>;
  /** The manager's decision on a submitted job, with a comment for each task to reject, by task id. */
  review(job: Pick<Job, 'id'>, rejections?: Record<string, string>): Promise<JobDetail>;
}

export async function createCrew(
  server: Pick<TestServer, 'url' | 'clock'>,
  { timeZone = 'America/Chicago' }: { timeZone?: string } = {},
): Promise<Crew> {
  const emailFor = (role: Role): string => `${role}-${randomUUID().slice(0, 8)}@example.com`;
  const admin = await registerAdmin(server.url, {
    organizationName: 'Test Installs',
    timeZone,
    displayName: 'Ada Admin',
    email: emailFor('admin'),
    password: PASSWORD,
  });
  const addMember: Crew['addMember'] = (role, displayName = `Another ${role}`) =>
    inviteMember(admin, { email: emailFor(role), role, displayName });
  const [manager, installer] = await Promise.all([
    addMember('manager', 'Mia Manager'),
    addMember('installer', 'Ian Installer'),
  ]);
  const date = (days = 0): string => shiftDate(todayIn({ timeZone }, server.clock.now()), days);

  async function addProject(name = 'Maple Court'): Promise<Project> {
    const place = { name, addressLine: '12 Maple Street', city: 'Springfield', unitCount: 40 };
    const property = await manager.call('POST /properties', { body: place });
    return manager.call('POST /projects', {
      body: { name: `${name} rollout`, propertyId: property.id, deadline: date(30) },
    });
  }
  const project = await addProject();
  let lastUnit = 100;

  async function addJob(options: JobOptions = {}): Promise<JobDetail> {
    const { tasks = [TASKS.note], assignee = installer, scheduledDate = date(), notes } = options;
    const id = await addUnit(
      manager,
      (options.project ?? project).id,
      options.unitLabel ?? String(++lastUnit),
    );
    const body = { tasks, assigneeId: assignee?.id, scheduledDate, notes };
    return manager.call('PATCH /jobs/:id', { id, body });
  }

  const evidence: Evidence = {
    serial: () => `SN-${randomUUID().slice(0, 8)}`,
    whilePairing: () => server.clock.advance(STAND_IN_JOIN_MS),
    photos(task) {
      const missing = task.config.minPhotos - task.photos.filter(hasFile).length;
      return Promise.all(Array.from({ length: missing }, () => testJpeg()));
    },
    text: 'All in order',
  };

  const finishTasks: Crew['finishTasks'] = async ({ id }, worker = installer) => {
    const job = await worker.call('GET /jobs/:id', { id });
    for (const task of openTasks(job)) await finishTask(worker, task, evidence, job.reviewRound);
    return worker.call('GET /jobs/:id', { id });
  };

  return {
    admin,
    manager,
    installer,
    project,
    date,
    addMember,
    addProject,
    addJob,
    finishTasks,
    link: async () => void (await admin.call('PUT /integration', { body: { apiKey: STAND_IN_KEY } })),
    async submit(job, worker = installer) {
      const { reviewRound } = await finishTasks(job, worker);
      return worker.call('POST /jobs/:id/submit', { id: job.id, body: { reviewRound } });
    },
    review: ({ id }, rejections) => reviewUnit(manager, id, rejections),
  };
}
