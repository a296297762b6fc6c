import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  createCrew,
  editTask,
  gtin,
  installCode,
  matterDigits,
  pairDevice,
  TASKS,
  testJpeg,
  zWaveQr,
} from './release.mjs';

/** Made-up labels that the release did not understand, and so stored whole. */
const MISREAD_LABELS = [
  `MAC: 84BA20FFFE6D31 CODE: ${installCode('3A9C5E7102D4B6F8E1C3A5970B2D4F68')}`,
  `Matter ${matterDigits(61_843_207).replace(/(.{4})(.{3})/, '$1-$2-')}`,
  '{"sn":"TH-58213","pop":"k4r9x2mq"}',
  '58203914',
  'S/N:QD47B2269F',
  `(01)${gtin('0085001234567')}(21)SN5118`,
  '[)>\u001e06\u001d1PLK-310\u001dS8852C0417\u001d4LCN\u001e\u0004',
  `|84BA20FFFE6D31C7|${installCode('D15B7F930E2A4C68')}|`,
];

/** Fills a server through its API. Unit 101 is the richest job. */
export async function makeOrganization(server) {
  const crew = await createCrew(server);
  const { admin, manager, installer } = crew;
  const phoneOwner = await crew.addMember('installer', 'Zoë O’Neill');
  const add = (unitLabel, tasks, more) => crew.addJob({ unitLabel, tasks, ...more });
  const pair = (task, serial, ms = 1000) =>
    pairDevice(installer, task, serial, () => server.clock.advance(ms));
  const moveIn = (job, resident) =>
    installer.post('/move-ins', { jobId: job.id, moveInDate: crew.date(2), ...resident });
  const approve = async (job) => crew.review(await crew.submit(job));
  await crew.link();
  await manager.post('/templates', { name: 'Standard unit', tasks: Object.values(TASKS) });
  const guide = await manager.post('/guides', {
    deviceCategory: 'dimmer',
    title: 'Flicker',
    steps: ['Check the neutral'],
  });

  const reworked = await add('101', Object.values(TASKS), {
    notes: 'Gate code at the office.\nDog’s name is "Señor" 🐕',
  });
  const [, photo, lock, note] = reworked.tasks;
  const blurred = await addPhoto(installer, photo, await testJpeg(64, 48, 'gray'));
  await pair(lock, zWaveQr([48213, 1102, 39954, 20871, 5530, 61207, 14498, 33019]));
  await crew.submit(reworked);
  await crew.review(reworked, { [photo.id]: 'Photo is unclear', [note.id]: 'Say where the hub is' });
  await installer.delete(`/photos/${blurred}?reviewRound=1`);
  await addPhoto(installer, photo, await testJpeg(64, 48, 'orange'), { reviewRound: 1 });
  await editTask(installer, note, { reviewRound: 1, status: 'done', result: { text: 'In the hall closet' } });
  await approve(reworked);
  const movedIn = await moveIn(reworked, {
    firstName: 'Noor',
    lastName: 'Haddad',
    email: 'noor@example.com',
    phone: '+1 312 555 0142',
  });

  const troubled = await add('102', [
    TASKS.checklist,
    TASKS.pairing,
    TASKS.pairing,
    TASKS.pairing,
    TASKS.photo,
  ]);
  const [ticked, paired, failed, silent, pictured] = troubled.tasks;
  await editTask(installer, ticked, { result: { checked: [true, false] } });
  await pair(paired, 'LK-2040-7731');
  await pair(failed, 'FAIL-0007');
  await pair(silent, 'SILENT-0008', 45_000);
  await installer.post('/troubleshoot-logs', {
    id: randomUUID(),
    taskId: failed.id,
    guideId: guide.id,
    stepsTried: guide.steps,
    outcome: 'unresolved',
    note: 'The motor is dead',
  });
  await editTask(installer, failed, { status: 'blocked', blockReason: 'Needs a new lock' });
  await addPhoto(installer, pictured, await testJpeg(48, 64, 'navy'));
  await installer.post('/photos', {
    id: randomUUID(),
    taskId: pictured.id,
    takenAt: troubled.updatedAt,
    reviewRound: 0,
  });

  const submitted = await crew.submit(await add('103', [TASKS.checklist, TASKS.note]));
  const rejected = await crew.submit(
    await add('104', [TASKS.checklist, TASKS.note], { scheduledDate: crew.date(-1) }),
  );
  await crew.review(rejected, { [rejected.tasks[1].id]: 'Which closet?' });
  const awaitingResident = await approve(await add('105', [TASKS.note, TASKS.moveIn]));
  const scheduled = await add('106', [TASKS.pairing], { scheduledDate: crew.date(3) });
  const unassigned = await add('PH 2', [TASKS.note], { assignee: null, scheduledDate: null });

  const leaver = await crew.addMember('installer', 'Lee Leaver');
  const abandoned = await add('107', [TASKS.note, TASKS.checklist], { assignee: leaver });
  await editTask(leaver, abandoned.tasks[0], { status: 'done', result: { text: 'Hub is mounted' } });
  await admin.delete(`/members/${leaver.id}`);

  const finishedProject = await crew.addProject('Birch House');
  const finished = await approve(await add('1A', [TASKS.note], { project: finishedProject }));

  // Reviewed and sent back, so that its serials are also in a review's evidence and in a phone's cache.
  const misread = await add(
    '108',
    MISREAD_LABELS.map(() => TASKS.pairing),
    { assignee: phoneOwner },
  );
  for (const [at, serial] of MISREAD_LABELS.entries()) {
    await phoneOwner.post('/pairings', {
      taskId: misread.tasks[at].id,
      serial,
      deviceCategory: 'lock',
      confirmed: true,
    });
  }
  server.clock.advance(1000);
  await server.context.background.runAll();
  await phoneOwner.post(`/jobs/${misread.id}/submit`, { reviewRound: 0 });
  await crew.review(misread, { [misread.tasks[0].id]: 'The lock does not answer' });

  const invite = await admin.post('/invites', { email: 'newcomer@example.com', role: 'manager' });
  const keyed = {
    key: randomUUID(),
    path: '/properties',
    body: { name: 'Elm Row', addressLine: '1 Elm Street', city: 'Salem', unitCount: 3 },
  };
  const keyedReply = await manager.post(keyed.path, keyed.body, { 'idempotency-key': keyed.key });

  server.standIn.intercept(() => ({ status: 503, body: {} }));
  const pending = await moveIn(awaitingResident, {
    firstName: 'Ana',
    lastName: 'Lee',
    email: 'ana@example.com',
  });

  return {
    crew,
    phoneOwner,
    jobs: {
      reworked,
      troubled,
      submitted,
      rejected,
      awaitingResident,
      scheduled,
      unassigned,
      abandoned,
      finished,
      misread,
    },
    facts: {
      removedEmail: leaver.email,
      inviteToken: invite.token,
      keyedRequest: { ...keyed, replyId: keyedReply.id },
      moveIns: { done: movedIn.id, pending: pending.id },
    },
  };
}
