import { pairedDevice } from '@smart-home/domain/rules/tasks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matterDigits } from '../../server/src/labels/testLabels';
import { PLATFORM_FEATURES } from '../../server/src/platform/platform';
import { unitIdsOf } from '../../server/src/platform/unitIds';
import { createCrew, TASKS } from '../../server/src/testing/crew';
import { startTestServer } from '../../server/src/testing/server';
import { ACTIONS, letPass, recover, UNIT_LABELS } from './platformActions';

const SEEDS = Number(process.env.PLATFORM_SEEDS ?? 20);
// The last unit needs no device, so that it soon reaches move-in and can still be relabelled.
const UNITS = [[TASKS.pairing, TASKS.pairing], [TASKS.pairing], [TASKS.note]];

const turn = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
    ),
    unit: fc.nat(UNITS.length - 1),
    roll: fc.nat(2 ** 20),
  }),
);

async function playDay(server, crew, seed) {
  const project = await crew.addProject(`House ${seed}`);
  const jobs = [];
  for (const [index, tasks] of UNITS.entries())
    jobs.push(await crew.addJob({ project, unitLabel: UNIT_LABELS[index], tasks: [...tasks, TASKS.moveIn] }));
  await crew.submit(jobs.at(-1));
  await crew.review(jobs.at(-1));

  const serials = ['LK-A', 'LK-B', 'LATE', 'FAIL', 'STRAY', 'STUCK', 'SILENT'];
  const codes = [matterDigits(20_000_000 + seed), ...serials.map((serial) => `${serial}-${1000 + seed}`)];
  const day = { server, crew, codes };
  const read = ({ id }) => crew.manager.call('GET /jobs/:id', { id });
  for (const { action, unit, roll } of fc.sample(turn, { seed, numRuns: 70 }))
    await ACTIONS[action][1]({ ...day, job: await read(jobs[unit]), roll });

  await recover(day);
  for (let round = 0; round < 4; round += 1) await letPass(day, 6 * 60_000);
  return { project, jobs: await Promise.all(jobs.map(read)) };
}

/** Where the app's record and the platform's differ, with no manager told. */
async function hiddenDifferences(server, crew, { project, jobs }) {
  const query = { propertyId: project.propertyId };
  const { items: listed } = await crew.manager.call('GET /qa/blocked-units', { query });
  const alerts = listed.flatMap(({ deviceAlerts }) => deviceAlerts);
  const differences = [];
  for (const unitLabel of UNIT_LABELS) {
    const { unitId } = unitIdsOf({ property: { id: project.propertyId, platformId: null }, unitLabel });
    const job = jobs.find((each) => each.unitLabel === unitLabel);
    const differs = (what) => differences.push(`Unit ${unitLabel}: ${what}`);

    const there = server.standIn.devicesIn(unitId);
    const tasks = job?.tasks.filter(({ type }) => type === 'pairing') ?? [];
    const shown = tasks.flatMap((task) => pairedDevice(task)?.platformDeviceId ?? []);
    for (const { deviceId, code } of there) {
      const isListed = alerts.some((alert) => alert.platformDeviceId === deviceId && alert.state !== 'taken');
      if (!shown.includes(deviceId) && !isListed) differs(`${code} is there, unmentioned`);
    }
    for (const id of shown) if (!there.some(({ deviceId }) => deviceId === id)) differs(`${id} is not there`);
    for (const task of tasks) {
      const isListed = alerts.some(({ taskId, state }) => taskId === task.id && state === 'taken');
      if (task.status === 'done' && !pairedDevice(task) && !isListed) differs('a done task has no device');
    }

    const moveIn = job?.moveIn && (await crew.manager.call('GET /move-ins/:id', { id: job.moveIn.id }));
    if (moveIn?.change || moveIn?.state === 'pending') {
      if (!listed.some((unit) => unit.job.id === job.id)) differs('a move-in waits, unmentioned');
      continue;
    }
    const ours = moveIn?.state === 'done' ? moveIn.email : undefined;
    const theirs = server.standIn.residentOf(unitId)?.email;
    if (ours !== theirs) differs(`the app has ${ours} living there, and the platform ${theirs}`);
  }
  return differences;
}

test.each([
  ['full', PLATFORM_FEATURES],
  ['five-call', []],
])(
  'at rest, each unit is as a %s platform has it, or the difference is listed for a manager',
  async (_, features) => {
    const server = await startTestServer();
    try {
      server.standIn.setFeatures(features);
      const crew = await createCrew(server);
      await crew.link();
      const reached = new Set();
      for (let seed = 0; seed < SEEDS; seed += 1) {
        const rest = await playDay(server, crew, seed);
        expect(await hiddenDifferences(server, crew, rest), `Seed ${seed}`).toEqual([]);
        for (const { history, deviceAlerts, moveIn } of rest.jobs)
          for (const { kind, state } of [...history, ...deviceAlerts, moveIn ?? {}])
            reached.add(kind ?? state);
      }
      expect([...reached]).toEqual(expect.arrayContaining(['device_moved', 'stray', 'done', 'failed']));
      expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
    } finally {
      await server.stop();
    }
  },
  SEEDS * 15_000,
);
