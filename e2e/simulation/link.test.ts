import { expect, test, vi } from 'vitest';
import { TASKS } from '../../server/src/testing/crew';
import type { Packet, Phone } from './phone';
import { kinds, record, useField } from './setUp';

const field = useField();

/** Lets everything through but uploads, each of which waits until the test finishes it. */
function holdUploads(phone: Phone) {
  const uploads: (Packet & { finish: () => void })[] = [];
  phone.network = (packet) => {
    if (packet.method !== 'PUT') return phone.direct(packet);
    return new Promise((resolve, reject) => {
      packet.signal.addEventListener('abort', reject);
      uploads.push({ ...packet, finish: () => resolve(phone.direct(packet)) });
    });
  };
  return uploads;
}

const until = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });

test('photos go one at a time, today’s first, and a small edit waits for none of them', async () => {
  const { crew } = field;
  const jobs = [];
  for (const days of [2, 1, 0])
    jobs.push(await crew.addJob({ tasks: [TASKS.photo], scheduledDate: crew.date(days) }));
  const { job, taskId, phone } = await field.working(TASKS.note);
  const uploads = holdUploads(phone);
  for (const { id, tasks } of jobs) {
    await phone.member.addPhoto(id, tasks[0]!.id, 'camera');
    const { version } = phone.state.jobs[id]!;
    void phone.member.sendAll();
    await until(async () => expect((await field.onServer({ id })).version).toBeGreaterThan(version));
  }
  const ids = [...phone.files.keys()];
  phone.member.editTask(job.id, taskId, { result: { text: 'Small' } });
  void phone.member.sendAll();
  await until(() => expect(kinds(phone)).toEqual(['addPhoto', 'addPhoto', 'addPhoto']));

  for (const count of [1, 2, 3]) {
    await until(() => expect(uploads).toHaveLength(count));
    uploads.at(-1)!.finish();
  }
  await phone.member.sendAll();
  expect(uploads.map(({ path }) => path)).toEqual([0, 2, 1].map((index) => `/photos/${ids[index]}/file`));
  expect(kinds(phone)).toEqual([]);
});

test('an upload ends only when it stalls, and the next try is more patient', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  const uploads = holdUploads(phone);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  const sending = phone.member.sendAll();
  await until(() => expect(uploads).toHaveLength(1));
  for (const sent of [300_000, 900_000]) {
    const before = new Set(phone.timers);
    uploads[0]!.onProgress!(sent, 900_000);
    expect([...phone.timers].filter((timer) => before.has(timer))).toEqual([]);
    expect(phone.state.upload!.percent).toBe(Math.floor(sent / 9_000));
  }
  expect([...phone.timers]).toMatchObject([{ delayMs: 180_000 }]);
  phone.fireTimers(() => true);
  await sending;
  expect([kinds(phone), phone.state.upload]).toEqual([['addPhoto'], null]);

  const again = phone.member.sendAll();
  await until(() => expect(uploads).toHaveLength(2));
  uploads[1]!.onProgress!(900_000, 900_000);
  expect([...phone.timers]).toMatchObject([{ delayMs: 270_000 }]);
  uploads[1]!.finish();
  await again;
  expect(kinds(phone)).toEqual([]);
});

test('jobs come in pages, today’s and sent-back ones first, and then only what has changed', async () => {
  const { crew } = field;
  const phone = await field.phoneOf();
  const rejected = await crew.addJob({ scheduledDate: crew.date(-40) });
  await crew.submit(rejected);
  await crew.review(rejected, { [rejected.tasks[0]!.id]: 'Say more' });
  await field.assignMany(110, [TASKS.note], crew.date(30));
  const today = await crew.addJob();
  const replies = [];
  phone.network = async (packet) => {
    const answer = await phone.direct(packet);
    replies.push(JSON.parse(answer.body));
    return answer;
  };
  await phone.runSync();
  expect(replies.map(({ jobs }) => jobs.length)).toEqual([0, 50, 50, 12]);
  expect(replies[0].jobIds.slice(0, 2).sort()).toEqual([rejected.id, today.id].sort());
  expect(replies[1].jobs.map(({ id }) => id)).toEqual(expect.arrayContaining([rejected.id, today.id]));
  expect(replies[0].guides).toBeUndefined();

  phone.member.startJob(today.id);
  await phone.member.sendAll();
  await phone.restart();
  replies.length = 0;
  await phone.runSync();
  expect(replies.at(-1)).toMatchObject({ jobs: [], forgotten: [] });
  expect(replies.at(-1).jobIds).toBeUndefined();

  await crew.manager.call('POST /guides', {
    body: { deviceCategory: 'hub', title: 'Hub is dark', steps: ['Plug it in'] },
  });
  const packets = record(phone);
  await phone.runSync();
  expect(packets).toHaveLength(1);
  expect(phone.state.guides.map(({ title }) => title)).toContain('Hub is dark');
});
