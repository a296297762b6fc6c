import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Review } from '@smart-home/domain/schemas/review';
import { batches, groupBy } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import { errors } from '../../http/errors';
import { type NameOf, readNames } from '../organizations/queries';
import { loadPlatformRecords } from './platformRecords';
import { selectJobs, type TaskLists, toJob, toTask } from './rows';
import { loadPhotos } from './taskPhotos';

const JOBS_AT_ONCE = 5;

/** Checks no access: see `access.ts`. */
export async function loadJob(db: Db, jobId: string): Promise<JobDetail> {
  const [job] = await loadBatch(db, [jobId]);
  if (!job) throw errors.notFound('job');
  return job;
}

/** A few at a time, because one job can weigh a megabyte and a selection can hold thousands. */
export async function* eachJob(db: Db, jobIds: string[]): AsyncGenerator<JobDetail> {
  for (const batch of batches(jobIds, JOBS_AT_ONCE)) yield* await loadBatch(db, batch);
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
  const history = await db
    .selectFrom('history')
    .selectAll()
    .where('jobId', 'in', jobIds)
    .orderBy('position')
    .execute();
  const logs = await db
    .selectFrom('troubleshootLogs')
    .select(['id', 'taskId', 'guideId', 'stepsTried', 'outcome', 'note', 'createdAt'])
    .where('jobId', 'in', jobIds)
    .orderBy('position')
    .execute();
  const photosOf = await loadPhotos(db, jobIds);
  const { pairingsOf, unitOf } = await loadPlatformRecords(db, jobIds);
  const nameOf = await readNames(db, [
    ...tasks.map(({ completedBy }) => completedBy),
    ...reviews.map(({ reviewerId }) => reviewerId),
    ...history.map(({ memberId }) => memberId),
  ]);

  const tasksOf = groupBy(tasks, ({ jobId }) => jobId);
  const reviewsOf = groupBy(reviews, ({ jobId }) => jobId);
  const historyOf = groupBy(history, ({ jobId }) => jobId);
  const logsOf = groupBy(logs, ({ taskId }) => taskId);
  const listsOf = (taskId: string): TaskLists => ({
    photos: photosOf(taskId),
    pairings: pairingsOf(taskId),
    troubleshootLogs: logsOf(taskId).map((log) => ({ ...log, stepsTried: JSON.parse(log.stepsTried) })),
  });
  return jobs.map((row) => ({
    ...toJob(row),
    ...unitOf(row.id),
    addressLine: row.addressLine,
    city: row.city,
    tasks: tasksOf(row.id).map((task) => toTask(task, listsOf(task.id), nameOf)),
    reviews: reviewsOf(row.id).map((review) => toReview(review, nameOf)),
    history: historyOf(row.id).map((entry) => ({ ...entry, memberName: nameOf(entry.memberId) })),
  }));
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
