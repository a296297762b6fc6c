import { DEVICE_CATEGORIES } from '@smart-home/domain/rules/pairing';
import { guideInput } from '@smart-home/domain/schemas/troubleshoot';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a new organization has a valid guide for each category and a general one', async () => {
  const { items } = await (await createCrew(server)).installer.call('GET /guides');
  expect(new Set(items.map(({ deviceCategory }) => deviceCategory))).toEqual(
    new Set([...DEVICE_CATEGORIES, null]),
  );
  for (const guide of items) expect(guide).toMatchObject(guideInput.parse(guide));
});

test('a manager’s changes reach the phones of that organization alone', async () => {
  const [ours, theirs] = [await createCrew(server), await createCrew(server)];
  const titles = async ({ installer }) =>
    (await installer.call('POST /sync', { body: {} })).guides.map(({ title }) => title);
  const starters = await titles(ours);
  const guide = { deviceCategory: 'Shade', title: 'Shade is stuck', steps: ['Charge it'] };
  const { id } = await ours.manager.call('POST /guides', { body: guide });
  const renamed = { ...guide, title: 'Shade will not move' };
  expect(await ours.manager.call('PUT /guides/:id', { id, body: renamed })).toEqual({
    ...renamed,
    id,
    deviceCategory: 'shade',
  });
  expect((await theirs.manager.send('PUT /guides/:id', { id, body: guide })).status).toBe(404);
  expect(await titles(ours)).toContain(renamed.title);
  expect(await titles(theirs)).toEqual(starters);

  await ours.manager.call('DELETE /guides/:id', { id });
  expect(await titles(ours)).toEqual(starters);
});
