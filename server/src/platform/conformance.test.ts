import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { movableClock } from '../clock';
import { SOURCE_COMMAND } from '../testing/process';
import { runChecks } from './checkPlatform';
import { STAND_IN_JOIN_MS, STAND_IN_KEY, startStandIn } from './standIn';

const PLAN = {
  property: { id: 'alder', name: 'Alder Court', addressLine: '12 Alder Street', city: 'Tacoma' },
  unitLabels: ['101', '102'],
  devices: [
    { category: 'hub', code: 'HUB-0001' },
    { category: 'lock', code: 'LK-0001' },
  ],
  email: 'noor@example.com',
};

async function check(prepare) {
  const clock = movableClock();
  const standIn = await startStandIn(clock);
  onTestFinished(standIn.stop);
  prepare(standIn);
  const lines = [];
  const link = { url: standIn.url, apiKey: STAND_IN_KEY };
  const passed = await runChecks(
    link,
    PLAN,
    () => clock.advance(STAND_IN_JOIN_MS),
    (line) => lines.push(line),
  );
  return { passed, notOk: lines.filter((line) => !line.startsWith('ok')) };
}

test('the stand-in passes every check of the command', { timeout: 120_000 }, async () => {
  const clock = movableClock();
  const standIn = await startStandIn(clock);
  const folder = await mkdtemp(join(tmpdir(), 'smart-home-plan-'));
  onTestFinished(() => standIn.stop().then(() => rm(folder, { recursive: true })));
  standIn.intercept((_, answer) => {
    clock.advance(STAND_IN_JOIN_MS);
    return answer();
  });
  await writeFile(join(folder, 'plan.json'), JSON.stringify(PLAN));
  const args = [...SOURCE_COMMAND, 'check-platform', join(folder, 'plan.json')];
  const env = { PLATFORM_URL: standIn.url, PLATFORM_KEY: STAND_IN_KEY };
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  expect(stdout.match(/^\w+/gm)).toEqual(Array(13).fill('ok'));
  expect(stdout).toContain('lock: Press the button');
});

test('a five-call platform passes, with the features’ checks left out', async () => {
  const { passed, notOk } = await check((standIn) => standIn.setFeatures([]));
  expect(passed).toBe(true);
  expect(notOk).toEqual(Array(7).fill(expect.stringMatching(/^skip .* \(needs [a-z-]+\)$/)));
});

test('a platform that announces `move` but moves devices silently fails', async () => {
  const { passed, notOk } = await check((standIn) => {
    standIn.setFeatures([]);
    standIn.intercept(({ path }, answer) => {
      const { status, body } = answer();
      return { status, body: path === '/v1/account' ? { ...body, features: ['move'] } : body };
    });
  });
  expect(passed).toBe(false);
  expect(notOk.at(-1)).toMatch(/^FAIL {2}A device in another unit is refused/);
});
