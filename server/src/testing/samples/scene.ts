import type { Input, RouteName } from '@smart-home/domain/api/call';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { TaskOf } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import { type Crew, TASKS } from '../crew';
import type { TestServer } from '../server';

/** The records that samples share. A resource's file makes any others that it needs. */
export interface Scene extends Crew {
  server: TestServer;
  /** The installer's, with a note, a photo, two pairings and a checklist. */
  job: JobDetail;
  /** Not started. */
  fresh: JobDetail;
  /** Waiting for its move-in. */
  approved: JobDetail;
  /** Records that other installers and other organizations must never see. Add any that a sample makes. */
  recordIds: string[];
}

type Inputs<Routes> = { [Name in keyof Routes & RouteName]: Input<Name> };

/** Makes a well-formed request for each of a resource's routes. */
export type Samples<Routes> = (scene: Scene) => Inputs<Routes> | Promise<Inputs<Routes>>;

export async function makeScene(server: TestServer, crew: Crew): Promise<Scene> {
  await crew.link();
  const job = await crew.addJob({
    tasks: [TASKS.note, TASKS.photo, TASKS.pairing, TASKS.pairing, TASKS.checklist],
  });
  const fresh = await crew.addJob();
  const approved = await approvedJob(crew);
  const records = [job, fresh, approved, ...job.tasks, crew.project, crew.installer];
  const recordIds = [crew.project.propertyId, ...records.map(({ id }) => id)];
  return { ...crew, server, job, fresh, approved, recordIds };
}

export async function approvedJob(crew: Crew): Promise<JobDetail> {
  return crew.review(await crew.submit(await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn] })));
}

export function taskOf<Type extends TaskType>(job: JobDetail, type: Type, index = 0): TaskOf<Type> {
  const task = job.tasks.filter((one): one is TaskOf<Type> => one.type === type)[index];
  if (!task) throw new Error(`The job lacks a ${type} task`);
  return task;
}
