import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { SOURCES, upgrade } from './upgrade';

/**
 * The serials of the job `misread`, a task each. 0.1.0 stored these made-up labels without understanding
 * them, and five hold a secret. No other test looks at these serials.
 */
const SERIALS = [
  'MAC: 84BA20FFFE6D31 CODE: 3A9C5E7102D4B6F8E1C3A5970B2D4F6804F7', // A Zigbee install code
  'Matter 1263-753-7744', // A Matter setup code
  '{"sn":"TH-58213","pop":"k4r9x2mq"}', // A proof of possession
  '58203914', // A HomeKit setup code
  'S/N:QD47B2269F', // No secret: a serial with its caption
  'SN5118', // No secret: a GS1 serial, stored without its product number
  '[)> 06 1PLK-310 S8852C0417 4LCN', // No secret: an ISO/IEC 15434 envelope
  '|84BA20FFFE6D31C7|D15B7F930E2A4C6830F6|', // A Zigbee install code
];

test.each(SOURCES)('labels that 0.1.0 misread keep their pairings (%s)', async (source) => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { jobs, members } = await upgrade(server, source);
  const headers = { authorization: `Bearer ${members.manager.accessToken}` };
  const job = await server.api.call('GET /jobs/:id', { id: jobs.misread, headers });
  const reviews = await server.api.call('GET /jobs/:id/reviews', { id: jobs.misread, headers });

  const tasks = SERIALS.map((serial) => ({ pairings: [{ serial, state: 'paired' }] }));
  expect(job.tasks).toMatchObject(tasks);
  expect(reviews.items).toMatchObject([{ evidence: tasks }]);
});
