import { isWorkable, openTasks } from '@smart-home/domain/rules/jobs';
import { ticks } from '@smart-home/domain/rules/tasks';
import { doneProblem } from '@smart-home/domain/rules/taskTypes';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { Crew } from '../../server/src/testing/crew';
import type { Phone } from './phone';
import type { Random } from './random';

type Act = () => unknown;

/** One tap on a job as the phone shows it, mostly the tap that moves the job on. `words` are never used twice. */
export function installerAct({ member }: Phone, job: JobDetail, random: Random, words: string): Act {
  const log = (task: Task) => () =>
    member.logTroubleshooting(job.id, {
      taskId: task.id,
      guideId: 'general',
      stepsTried: [],
      outcome: 'resolved',
      note: words,
    });
  if (!isWorkable(job)) return log(random.pick(job.tasks));
  if (job.status === 'scheduled' && random.chance(0.3)) return () => member.startJob(job.id);
  if (openTasks(job).length === 0) return () => member.submitJob(job.id);

  const task = random.pick(openTasks(job));
  const edit = (change: Parameters<typeof member.editTask>[2]) => () =>
    member.editTask(job.id, task.id, change);
  const checked = task.type === 'checklist' ? ticks(task) : [];
  const tick = checked.includes(false) ? checked.indexOf(false) : 0;
  const fill: Act =
    task.type === 'photo'
      ? () => member.addPhoto(job.id, task.id, 'camera')
      : edit({
          result: task.type === 'note' ? { text: words } : { checked: checked.with(tick, !checked[tick]) },
        });
  return random.weighted<Act>([
    [doneProblem(task) ? 0 : 12, edit({ status: 'done' })],
    [6, fill],
    [task.photos.length, () => member.removePhoto(job.id, task.id, random.pick(task.photos).id)],
    [1, edit(task.status === 'blocked' ? { status: 'todo' } : { status: 'blocked', blockReason: words })],
    [0.5, log(task)],
  ]);
}

/** Reviews the job if it waits for that, and otherwise finishes it in the installer's place or hands it on. */
export async function managerAct(
  crew: Crew,
  job: JobDetail,
  assignees: string[],
  random: Random,
  see: (job: JobDetail) => void,
) {
  const { manager } = crew;
  const { reviewRound } = job;
  if (job.status === 'submitted') {
    const rejected = job.tasks.filter(() => random.chance(0.6));
    const verdicts = rejected.map(({ id }) => ({
      taskId: id,
      verdict: 'rejected' as const,
      comment: 'Redo it',
    }));
    return see(await manager.call('POST /jobs/:id/review', { id: job.id, body: { reviewRound, verdicts } }));
  }
  if (!isWorkable(job)) return;
  if (random.chance(0.5))
    return see(
      await manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: random.pick(assignees) } }),
    );
  see(await crew.submit(job, manager));
}
