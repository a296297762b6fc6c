import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Review } from '@smart-home/domain/schemas/review';
import { batches, groupBy } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import { errors } from '../../http/errors';
import { type NameOf, readNames } from '../organizations/queries';
import { selectJobs, type TaskLists, toJob, toTask } from './rows';

/** Checks no access: see `access.ts`. */
export async function loadJob(db: Db, jobId: string): Promise<JobDetail> {
  const [job] = await loadBatch(db, [jobId]);
  if (!job) throw errors.notFound('job');
  return job;
}

export async function loadJobs(db: Db, jobIds: string[]): Promise<JobDetail[]> {
  const jobs: JobDetail[] = [];
  for (const batch of batches(jobIds)) jobs.push(...(await loadBatch(db, batch)));
  return jobs;
}

async function loadBatch(db: Db, jobIds: string[]): Promise<JobDetail[]> {
  // The job's row is read first. If a write lands meanwhile, the version is the older one and the phone asks again.
  const jobs = await selectJobs(db)
    .innerJoin('properties as place', 'place.id', 'jobs.propertyId')
    .select(['addressLine', 'city'])
    .where('jobs.id', 'in', jobIds)
    .execute();
  const tasks = await db
    .selectFrom('tasks')
    .selectAll()
    .where('jobId', 'in', jobIds)
    .orderBy('position')
    .execute();
  const reviews = await db
    .selectFrom('reviews')
    .select(['jobId', 'round', 'outcome', 'reviewerId', 'ownJob', 'decidedAt', 'verdicts'])
    .where('jobId', 'in', jobIds)
    .orderBy('round')
    .execute();
  const moveIns = await db
    .selectFrom('moveIns')
    .select(['jobId', 'id', 'state', 'moveInDate', 'message'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const listsOf = await loadTaskLists(db, jobIds);
  const nameOf = await readNames(db, [
    ...tasks.map(({ completedBy }) => completedBy),
    ...reviews.map(({ reviewerId }) => reviewerId),
  ]);

  const tasksOf = groupBy(tasks, ({ jobId }) => jobId);
  const reviewsOf = groupBy(reviews, ({ jobId }) => jobId);
  const moveInOf = new Map(moveIns.map(({ jobId, ...moveIn }) => [jobId, moveIn]));
  return jobs.map((row) => ({
    ...toJob(row),
    addressLine: row.addressLine,
    city: row.city,
    tasks: tasksOf(row.id).map((task) => toTask(task, listsOf(task.id), nameOf)),
    reviews: reviewsOf(row.id).map((review) => toReview(review, nameOf)),
    moveIn: moveInOf.get(row.id) ?? null,
  }));
}

async function loadTaskLists(db: Db, jobIds: string[]): Promise<(taskId: string) => TaskLists> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'taskId', 'id as storageKey', 'takenAt', 'uploadState'])
    .where('jobId', 'in', jobIds)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  const pairings = await db
    .selectFrom('pairings')
    .select(['id', 'taskId', 'serial', 'deviceCategory', 'state'])
    .select(['platformDeviceId', 'deviceName', 'message', 'requestedAt'])
    .where('jobId', 'in', jobIds)
    .orderBy('attempt')
    .execute();
  const logs = await db
    .selectFrom('troubleshootLogs')
    .select(['id', 'taskId', 'guideId', 'stepsTried', 'outcome', 'note', 'createdAt'])
    .where('jobId', 'in', jobIds)
    .orderBy('position')
    .execute();

  const photosOf = groupBy(photos, ({ taskId }) => taskId);
  const pairingsOf = groupBy(pairings, ({ taskId }) => taskId);
  const logsOf = groupBy(logs, ({ taskId }) => taskId);
  return (taskId) => ({
    photos: photosOf(taskId),
    pairings: pairingsOf(taskId),
    troubleshootLogs: logsOf(taskId).map((log) => ({ ...log, stepsTried: JSON.parse(log.stepsTried) })),
  });
}

export function toReview(row: Omit<Tables['reviews'], 'evidence'>, nameOf: NameOf): Review {
  return {
    round: row.round,
    outcome: row.outcome,
    reviewerId: row.reviewerId,
    reviewerName: nameOf(row.reviewerId),
    ownJob: row.ownJob === 1,
    decidedAt: row.decidedAt,
    verdicts: JSON.parse(row.verdicts),
  };
}
