import { expect, onTestFinished, test } from 'vitest';
import { runChecks } from '../platform/checkPlatform';
import { simulateDevice } from './testing/devices';
import { BRIDGE_KEY, startSite } from './testing/site';

test('the bridge passes every check of the protocol', { timeout: 180_000 }, async () => {
  const site = await startSite();
  onTestFinished(site.stop);
  const hub = await site.addHub('HUB-0001');
  const lock = await simulateDevice('lock');
  const plan = {
    property: { id: 'alder', name: 'Alder Court', addressLine: '12 Alder Street', city: 'Tacoma' },
    unitLabels: ['101', '102'],
    devices: [
      { category: 'hub', code: 'HUB-0001' },
      { category: 'lock', code: lock.s2Qr },
    ],
    email: 'noor@example.com',
  };
  const assist = () => hub.mode() === (lock.node ? 'removing' : 'adding') && hub.pressButton(lock);
  const lines = [];
  await runChecks({ url: site.url, apiKey: BRIDGE_KEY }, plan, assist, (line) => lines.push(line));
  expect(lines).toEqual(Array(13).fill(expect.stringMatching(/^ok /)));
  expect(hub.isArmed()).toBe(false);
});
