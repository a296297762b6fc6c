import { expect, test } from 'vitest';
import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import type { Phone } from './phone';
import { kinds, useField } from './setUp';
import { takeBackup } from './world';

const field = useField();
const HOUR_MS = 3_600_000;

async function finishAndSubmit(phone: Phone, jobId: string) {
  const [note, checklist] = phone.state.jobs[jobId]!.tasks;
  phone.member.editTask(jobId, note!.id, { result: { text: 'Fit' } });
  await phone.runSync();
  phone.member.editTask(jobId, note!.id, { status: 'done', result: { text: 'Fitted' } });
  await phone.runSync();
  phone.member.editTask(jobId, checklist!.id, { status: 'done', result: { checked: [true, true] } });
  phone.member.submitJob(jobId);
  await phone.runSync();
}

const LOST = ['task: server_restored', 'task: server_restored', 'submit: server_restored'];
const RESENT = { status: 'submitted', tasks: [{ result: { text: 'Fitted' } }, { status: 'done' }] };

test.each([0, 8])(
  'after a restore and %i later changes, the phone takes the server’s job and resends',
  async (changes) => {
    const kept = await field.crew.addJob();
    const { job, phone } = await field.working(TASKS.note, TASKS.checklist);
    phone.member.startJob(kept.id);
    await phone.runSync();
    const putBack = await takeBackup(field.server);
    await finishAndSubmit(phone, job.id);
    await putBack();
    for (let change = 0; change < changes; change += 1) {
      await field.crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { notes: `Note ${change}` } });
    }
    // An edit that the restored server takes must not hide the gap before it.
    phone.member.editTask(kept.id, kept.tasks[0]!.id, { result: { text: 'Afterwards' } });
    await phone.runSync();
    await phone.restart();

    expect(phone.state.jobs[job.id]).toEqual(await field.onServer(job));
    expect(phone.state.jobs[job.id]!.status).toBe('scheduled');
    expect(kinds(phone)).toEqual(LOST);
    await phone.member.retry(job.id);
    await phone.runSync();
    expect(await field.onServer(job)).toMatchObject(RESENT);
    expect(kinds(phone)).toEqual([]);
  },
);

test('work is kept though the backup knows neither the phone’s token nor the job’s installer', async () => {
  const { crew } = field;
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.checklist], assignee: null });
  const assign = () =>
    crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: crew.installer.id } });
  const putBack = await takeBackup(field.server);
  await assign();
  const phone = await field.phoneOf();
  await finishAndSubmit(phone, job.id);
  await putBack();
  await phone.runSync();
  expect(phone.sync.session.getState().state).toBe('signedOut');

  await phone.restart();
  await phone.signIn(crew.installer);
  await phone.runSync();
  expect(kinds(phone)).toEqual(LOST);
  expect(phone.state.queue[0]!.unitLabel).toBe(job.unitLabel);
  await assign();
  await phone.member.retry(job.id);
  await phone.runSync();
  expect(await field.onServer(job)).toMatchObject(RESENT);
});

test('a unit that lost only a pairing is named, and others’ lost work just leaves the phone', async () => {
  const { crew } = field;
  await crew.link();
  const other = await crew.addJob();
  const { job, phone } = await field.working(TASKS.pairing);
  const putBack = await takeBackup(field.server);
  await crew.finishTasks(job);
  await editTask(crew.manager, other.tasks[0]!, { result: { text: 'The manager’s' } });
  await phone.runSync();
  await putBack();
  await phone.runSync();

  expect(phone.state.jobs).toEqual({ [job.id]: job, [other.id]: other });
  expect(phone.state.queue).toMatchObject([
    { taskTitle: TASKS.pairing.title, setAside: { code: 'server_restored' } },
  ]);
  await crew.finishTasks(job);
  await phone.runSync();
  expect(kinds(phone)).toEqual([]);
});

test.each([false, true])(
  'a photo whose file came after the backup is set aside (task deleted since: %s)',
  async (isDeleted) => {
    const { job, taskId, phone } = await field.working(TASKS.photo);
    let putBack;
    phone.network = async (packet) => {
      if (packet.method === 'PUT') putBack = await takeBackup(field.server);
      return phone.direct(packet);
    };
    await phone.member.addPhoto(job.id, taskId, 'camera');
    await phone.runSync();
    await putBack();
    if (isDeleted)
      await field.crew.manager.call('PATCH /jobs/:id', {
        id: job.id,
        body: { tasks: [TASKS.note], confirmed: true },
      });
    await phone.runSync();
    expect(kinds(phone)).toEqual(['addPhoto: server_restored']);
  },
);

test('a server that has forgotten month-old edits, as it should, was not restored', async () => {
  const { job, phone } = await field.working(TASKS.note, TASKS.checklist);
  await finishAndSubmit(phone, job.id);
  await field.crew.review(job, { [job.tasks[0]!.id]: 'Say more' });
  field.server.clock.advance(31 * 24 * HOUR_MS);
  await field.server.context.background.runAll();
  await phone.runSync();
  expect(kinds(phone)).toEqual([]);
  expect([...phone.stored.keys()].filter((key) => key.includes('/sent/'))).toEqual([]);
});
