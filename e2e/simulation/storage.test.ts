import { expect, test } from 'vitest';
import { LONGEST_TASKS, TASKS } from '../../server/src/testing/crew';
import { NO_SIGNAL } from './phone';
import { useField } from './setUp';

const field = useField();
const notes = (count: number) => Array.from({ length: count }, () => TASKS.note);

test('the cache keeps to its budget, without the farthest jobs, even when it was stored over it', async () => {
  const near = await field.assignMany(40, notes(30), field.crew.date(1));
  await field.assignMany(200, notes(30), field.crew.date(30));
  const phone = await field.phoneOf();
  const folder = `v1/member/${field.crew.installer.id}`;
  expect(Object.keys(phone.state.jobs)).toHaveLength(240);
  expect(phone.storedSize).toBeLessThan(2_510_000);

  for (const job of Object.values(phone.state.jobs))
    phone.stored.set(`${folder}/job/${job.id}`, JSON.stringify(job));
  expect(phone.storedSize).toBeGreaterThan(3_000_000);
  await phone.restart();
  await phone.runSync();
  expect(phone.storedSize).toBeLessThan(2_510_000);
  await phone.restart();
  expect(Object.keys(phone.state.jobs)).toEqual(expect.arrayContaining(near));
}, 60_000);

test('jobs too long to share a reply all reach the phone in one sync', async () => {
  const jobIds = await field.assignMany(3, LONGEST_TASKS, field.crew.date());
  const phone = await field.phoneOf();
  expect(Object.keys(phone.state.jobs).sort()).toEqual(jobIds.sort());
}, 60_000);

test('with storage full of jobs, all 20 notes finished offline survive a restart', async () => {
  const { crew } = field;
  const today = await crew.addJob({ tasks: notes(19) });
  const near = await field.assignMany(2, notes(10), crew.date(1));
  const far = await field.assignMany(30, notes(10), crew.date(30));
  const phone = await field.phoneOf();
  phone.quota = phone.storedSize;
  phone.network = NO_SIGNAL;
  const text = 'A long note. '.repeat(100);
  const farthest = phone.state.jobs[far.at(-1)!]!;
  for (const task of [...today.tasks, farthest.tasks[0]!]) {
    phone.member.editTask(task.jobId, task.id, { status: 'done', result: { text } });
    await phone.sync.flush();
    expect(phone.sync.device.getState().saveState).toBe('saved');
  }
  await phone.restart();

  const { jobs, guides } = phone.state;
  expect([jobs[today.id]!.tasksDone, jobs[farthest.id]!.tasksDone]).toEqual([19, 1]);
  expect(Object.keys(jobs)).toEqual(expect.arrayContaining(near));
  expect(Object.keys(jobs).length).toBeLessThan(33);
  expect(guides).not.toEqual([]);
});

test('jobs that do not fit are no failure to save', async () => {
  const phone = await field.phoneOf();
  phone.quota = phone.storedSize + 20_000;
  const today = await field.crew.addJob();
  await field.assignMany(20, notes(10), field.crew.date(30));
  await phone.runSync();
  expect(phone.sync.device.getState().saveState).toBe('saved');
  await phone.restart();
  expect(phone.state.jobs[today.id]).toEqual(today);
});
