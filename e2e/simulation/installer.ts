import { isWorkable, openTasks } from '@smart-home/domain/rules/jobs';
import { ticks } from '@smart-home/domain/rules/tasks';
import { doneProblem } from '@smart-home/domain/rules/taskTypes';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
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
  const done = job.tasks.filter(({ status }) => status === 'done');
  if (done.length > 0 && random.chance(isWorkable(job) ? 0.08 : 0.25))
    return () => member.askRedo(job.id, random.pick(done).id, words);
  if (job.tasks.length === 0) return () => member.holdJob(job.id, words);
  if (!isWorkable(job)) return random.chance(0.15) ? log(random.pick(job.tasks)) : () => undefined;
  if (random.chance(0.03)) return () => member.holdJob(job.id, words);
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
          result:
            task.type === 'checklist' ? { checked: checked.with(tick, !checked[tick]) } : { text: words },
        });
  return random.weighted<Act>([
    [doneProblem(task) ? 0 : 12, edit({ status: 'done' })],
    [task.type === 'pairing' && task.pairings.length === 0 ? 0 : 6, fill],
    [2 * task.photos.length, () => member.removePhoto(job.id, task.id, random.pick(task.photos).id)],
    [task.status === 'blocked' ? 6 : 0, edit({ status: 'todo' })],
    [2, edit({ status: 'blocked', blockReason: words })],
    [0.5, log(task)],
  ]);
}
