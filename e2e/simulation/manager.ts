import { randomUUID } from 'node:crypto';
import { isWorkable, openTasks } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import { editTask, finishTask } from '../../server/src/client/actions';
import { STAND_IN_JOIN_MS } from '../../server/src/platform/standIn';
import { TASKS } from '../../server/src/testing/crew';
import type { Random } from './random';
import type { World } from './world';

interface Act {
  run: () => Promise<unknown>;
  /** It changes what tasks ask for, and not the work in them. */
  editsList?: boolean;
}

/** One thing that happens to a job online: a manager's act, or a device that pairs. `words` are never used twice. */
export function managerAct(
  { crew, server, members, jpegs }: World,
  job: JobDetail,
  random: Random,
  words: string,
): Act {
  const { manager } = crew;
  const { id, reviewRound } = job;
  const open = isWorkable(job) ? openTasks(job) : [];
  const done = job.tasks.filter(({ status }) => status === 'done');
  const evidence = {
    serial: () => `SN-${randomUUID().slice(0, 8)}`,
    whilePairing: () => server.clock.advance(STAND_IN_JOIN_MS),
    photos: async (task) => (task.photos.length < task.config.maxPhotos ? [jpegs.next()] : []),
    text: words,
  };
  const on = (tasks: Task[], weight: number, run: (task: Task) => Promise<unknown>): [number, Act] => [
    tasks.length > 0 ? weight : 0,
    { run: () => run(random.pick(tasks)) },
  ];
  const patch = (body) => manager.send('PATCH /jobs/:id', { id, body });
  const comment = { comment: words, reviewRound };
  const canFinish = (task: Task) => task.type !== 'photo' || task.photos.length < task.config.maxPhotos;
  const takesText = (task: Task) =>
    task.type === 'note' || task.pairings.some(({ state }) => state === 'paired');

  function review() {
    const verdict = () => (random.chance(0.6) ? ('rejected' as const) : ('approved' as const));
    const verdicts = job.tasks.map((task) => ({ taskId: task.id, verdict: verdict(), comment: words }));
    return manager.call('POST /jobs/:id/review', { id, body: { reviewRound, verdicts } });
  }

  return random.weighted<Act>([
    [job.status === 'submitted' ? 30 : 0, { run: review }],
    [1.5, { run: () => patch({ assigneeId: random.pick(members).id }) }],
    [job.hold ? 2 : 0.2, { run: () => patch({ scheduledDate: crew.date(random.pick([0, 1])) }) }],
    [
      isWorkable(job) ? 2 : 0,
      { editsList: true, run: () => patch({ tasks: changedList(job, random, words), confirmed: true }) },
    ],
    [
      isWorkable(job) && open.length === 0 ? 3 : 0,
      { run: () => manager.call('POST /jobs/:id/submit', { id, body: { reviewRound } }) },
    ],
    on(open.filter(canFinish), 2, (task) => finishTask(manager, task, evidence, reviewRound)),
    on(
      open.filter(({ type, pairings }) => type === 'pairing' && pairings.length === 0),
      10,
      (task) => finishTask(manager, task, evidence, reviewRound),
    ),
    on(open.filter(takesText), 4, (task) =>
      editTask(manager, task, {
        reviewRound,
        result: { text: words },
        status: random.pick(['done', undefined]),
      }),
    ),
    on(
      open.filter(({ status }) => status === 'blocked'),
      5,
      (task) => editTask(manager, task, { reviewRound, status: 'blocked', blockReason: words }),
    ),
    on(open, 0.7, (task) =>
      manager.call('POST /tasks/:id/waive', { id: task.id, body: { reason: words, reviewRound } }),
    ),
    on(done, 4, (task) => manager.call('POST /tasks/:id/send-back', { id: task.id, body: comment })),
    on(
      done.filter(({ redoRequest }) => redoRequest),
      2,
      (task) => manager.call('POST /tasks/:id/decline-redo', { id: task.id, body: comment }),
    ),
  ]);
}

function changedList({ tasks }: JobDetail, random: Random, words: string): TaskDefinition[] {
  const chosen = random.pick(tasks);
  const withConfig = (config) => tasks.map((task) => (task === chosen ? { ...task, config } : task));
  if (tasks.length > 1 && random.chance(0.25)) return tasks.filter((task) => task !== chosen);
  if (chosen.type === 'photo')
    return withConfig({ ...chosen.config, maxPhotos: chosen.config.maxPhotos + 1 });
  if (chosen.type !== 'checklist') return [...tasks.toReversed(), ...(tasks.length < 3 ? [TASKS.note] : [])];
  const { items } = chosen.config;
  return withConfig({ items: random.pick([items.toReversed(), [words, ...items.slice(-2)]]) });
}
