import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { canEditTaskList, hasStarted, isWorkable, openTasks } from '@smart-home/domain/rules/jobs';
import { pairedDevice } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import { editTask, finishTask } from '../../server/src/client/actions';
import { STAND_IN_JOIN_MS } from '../../server/src/platform/standIn';
import { TASKS } from '../../server/src/testing/crew';
import type { Day } from './day';
import type { Random } from './random';
import { keptWorkOf } from './shows';
import type { Happening } from './tally';

type Act = [name: Happening, run: () => Promise<unknown>];

/** One thing that happens to a job online: a manager's act, or a device that pairs. `words` are never used twice. */
export async function actOnline(day: Day, job: JobDetail, words: string) {
  const { server, manager, referee, random } = day;
  const at = server.clock.now();
  const [name, run] = random.weighted([...plans(day, job, words), ...work(day, job, words)]);
  await run();
  const { status, body } = await manager.send('GET /jobs/:id', { id: job.id });
  if (status === 404) referee.seeDeletion(job.id);
  else referee.see(body, at, name !== 'edit the list');
  if (body.version !== job.version) day.count(name);
}

/** These may be refused, as a delete is for a paired device. */
function plans({ crew, manager, members, random }: Day, job: JobDetail, words: string): [number, Act][] {
  const { id } = job;
  const jobIds = [id];
  const patch = (body) => manager.send('PATCH /jobs/:id', { id, body });
  const reschedule = (scheduledDate: string | null) =>
    manager.call('POST /jobs/reschedule', { body: { jobIds, scheduledDate } });
  const beforeStart = hasStarted(job) ? 0 : 0.3;

  async function editList() {
    const tasks = changedList(job, random, words);
    const body = { tasks, base: { tasks: job.tasks }, confirmed: true };
    const saved = await manager.call('PATCH /jobs/:id', { id, body });
    for (const [position, changed] of saved.tasks.entries()) {
      const old = job.tasks.find((task) => task.id === tasks[position]!.id && task.type === changed.type);
      if (old) assert.deepEqual(keptWorkOf(changed, changed), keptWorkOf(old, changed), 'A save lost work');
    }
  }

  return [
    [job.assigneeId ? 1.5 : 15, ['reassign', () => patch({ assigneeId: random.pick(members).id })]],
    [0.2, ['unassign', () => patch({ assigneeId: null })]],
    [beforeStart, ['unassign', () => manager.call('POST /jobs/unassign', { body: { jobIds } })]],
    [
      job.scheduledDate ? (job.hold ? 2 : 0.2) : 15,
      ['reschedule', () => reschedule(crew.date(random.pick([0, 1])))],
    ],
    [0.2, ['clear the date', () => reschedule(null)]],
    [beforeStart, ['clear the tasks', () => manager.call('POST /jobs/clear-tasks', { body: { jobIds } })]],
    [0.2, ['delete the job', () => manager.send('DELETE /jobs/:id', { id, query: { confirmed: true } })]],
    [canEditTaskList(job) ? (job.tasks.length > 0 ? 2.5 : 15) : 0, ['edit the list', editList]],
  ];
}

function work(day: Day, job: JobDetail, words: string): [number, Act][] {
  const { server, manager, members, jpegs, random } = day;
  const { id, reviewRound } = job;
  const open = isWorkable(job) ? openTasks(job) : [];
  const done = job.tasks.filter(({ status }) => status === 'done');
  const evidence = {
    serial: () => `SN-${randomUUID().slice(0, 8)}`,
    whilePairing: () => server.clock.advance(STAND_IN_JOIN_MS),
    photos: async () => [jpegs.next()],
    text: words,
  };
  const on = (
    name: Happening,
    tasks: Task[],
    weight: number,
    run: (task: Task) => Promise<unknown>,
  ): [number, Act] => [tasks.length > 0 ? weight : 0, [name, () => run(random.pick(tasks))]];
  const comment = { comment: words, reviewRound };
  const isPairing = ({ type }: Task) => type === 'pairing';
  const canFinish = (task: Task) =>
    !isPairing(task) && (task.type !== 'photo' || task.photos.length < task.config.maxPhotos);
  const takesText = (task: Task) => task.type === 'note' || pairedDevice(task);
  const isBlocked = ({ status }: Task) => status === 'blocked';
  const awaitsAnswer = ({ redoRequest }: Task) => redoRequest;
  const pairers = [manager, members.find((member) => member.id === job.assigneeId) ?? manager];
  const canSubmit = isWorkable(job) && open.length === 0 && done.length > 0;
  const submit = () => manager.call('POST /jobs/:id/submit', { id, body: { reviewRound } });

  function review() {
    const verdict = () => (random.chance(0.6) ? ('rejected' as const) : ('approved' as const));
    const verdicts = job.tasks.map((task) => ({ taskId: task.id, verdict: verdict(), comment: words }));
    return manager.call('POST /jobs/:id/review', { id, body: { reviewRound, verdicts } });
  }

  return [
    [job.status === 'submitted' ? 30 : 0, ['review', review]],
    [canSubmit ? 3 : 0, ['manager submits', submit]],
    on('manager finishes', open.filter(canFinish), 2, (task) =>
      finishTask(manager, task, evidence, reviewRound),
    ),
    on('pair', open.filter(isPairing), open.some(pairedDevice) ? 3 : 15, (task) =>
      finishTask(random.pick(pairers), task, evidence),
    ),
    on('manager types', open.filter(takesText), 4, (task) =>
      editTask(manager, task, {
        reviewRound,
        result: { text: words },
        status: random.pick(['done', undefined]),
      }),
    ),
    on('change the reason', open.filter(isBlocked), 5, (task) =>
      editTask(manager, task, { reviewRound, status: 'blocked', blockReason: words }),
    ),
    on('waive', open, 0.7, (task) =>
      manager.call('POST /tasks/:id/waive', { id: task.id, body: { reason: words, reviewRound } }),
    ),
    on('send back', done, 4, (task) =>
      manager.call('POST /tasks/:id/send-back', { id: task.id, body: comment }),
    ),
    on('decline a redo', done.filter(awaitsAnswer), 25, (task) =>
      manager.call('POST /tasks/:id/decline-redo', { id: task.id, body: comment }),
    ),
  ];
}

function changedList({ tasks }: JobDetail, random: Random, words: string): TaskDefinition[] {
  if (tasks.length === 0) return [TASKS.photo, TASKS.note];
  const chosen = random.pick(tasks);
  const instead = (changed) => tasks.map((task) => (task === chosen ? changed : task));
  const withConfig = (config) => instead({ ...chosen, config });
  if (tasks.length > 1 && random.chance(0.15)) return tasks.filter((task) => task !== chosen);
  if (random.chance(0.1)) return instead({ ...TASKS.checklist, id: chosen.id });
  if (chosen.type === 'photo') {
    if (random.chance(0.5)) return instead(TASKS.photo);
    return withConfig({ ...chosen.config, maxPhotos: chosen.config.maxPhotos + 1 });
  }
  if (chosen.type !== 'checklist') return [...tasks.toReversed(), ...(tasks.length < 3 ? [TASKS.note] : [])];
  const { items } = chosen.config;
  return withConfig({ items: random.pick([items.toReversed(), [words, ...items.slice(-2)]]) });
}
