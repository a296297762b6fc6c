import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createCrew, PASSWORD } from '../../testing/crew';
import { listen } from '../../testing/events';
import { startTestServer } from '../../testing/server';

let server, crew;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-07-14T20:00:00Z' });
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const setZone = (timeZone) => crew.admin.send('PATCH /organization', { body: { timeZone } });
const datesToday = async () =>
  (await crew.installer.call('GET /jobs', { query: { view: 'today' } })).items.map(
    (job) => job.scheduledDate,
  );

test('a new zone moves today and no job’s date, and every phone hears of it', async () => {
  for (const scheduledDate of ['2027-07-14', '2027-07-15']) await crew.addJob({ scheduledDate });
  const { events, close } = await listen(server.url, crew.installer.session.accessToken);
  onTestFinished(close);
  expect(await datesToday()).toEqual(['2027-07-14']);
  expect((await setZone('Asia/Tokyo')).body).toMatchObject({ timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540 });
  expect(await datesToday()).toEqual(['2027-07-15']);
  await expect.poll(() => events).toEqual([{ name: 'organization:updated' }]);
});

test.each(['BST', 'EST', 'ist', '+01:00', 'Z', 'Europe/Atlantis', 'constructor'])(
  '%s is refused',
  async (timeZone) => {
    const founder = { organizationName: 'A', displayName: 'A', email: 'a@example.com', password: PASSWORD };
    const founding = await server.api.send('POST /auth/register', { body: { ...founder, timeZone } });
    for (const { body } of [founding, await setZone(timeZone)])
      expect(body.fields).toEqual({ timeZone: 'Choose a time zone such as America/Chicago' });
  },
);

test.each([
  ['BST', 360],
  ['+01:00', 60],
])(
  'an organization that was stored with %s opens as it did, and can be corrected',
  async (timeZone, utcOffsetMinutes) => {
    await server.context.db.updateTable('organizations').set({ timeZone }).execute();
    const { organization } = await crew.installer.call('POST /sync', { body: {} });
    expect(organization).toMatchObject({ timeZone, utcOffsetMinutes });
    expect((await setZone('Europe/London')).body.utcOffsetMinutes).toBe(60);
  },
);
