import { expect, onTestFinished, test } from 'vitest';
import { dumpDatabase } from '../testing/dump';
import { startTestServer } from '../testing/server';
import { SOURCES, upgrade } from './upgrade';

/** What becomes of the made-up labels that 0.1.0 stored whole, a task each in the job `misread`. */
const SERIALS = [
  'Code •••••', // MAC: 84BA20FFFE6D31 CODE: 3A9C…
  'Matter code •••••', // Matter 1263-753-7744
  'Code •••••', // {"sn":"TH-58213","pop":"k4r9x2mq"}
  'Code •••••', // 58203914
  'QD47B2269F', // S/N:QD47B2269F
  'SN5118',
  'Code •••••', // An ISO/IEC 15434 envelope that had lost its separators
  '84BA20FFFE6D31C7', // |84BA20FFFE6D31C7|D15B…|
];
const SECRETS = /3A9C5E7102|753-?7744|k4r9x2mq|58203914|D15B7F930E/i;

test.each(SOURCES)(
  'labels that 0.1.0 misread keep their pairings, and lose their secrets (%s)',
  async (source) => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const { jobs, members } = await upgrade(server, source);
    const headers = { authorization: `Bearer ${members.manager.accessToken}` };
    const job = await server.api.call('GET /jobs/:id', { id: jobs.misread, headers });
    const reviews = await server.api.call('GET /jobs/:id/reviews', { id: jobs.misread, headers });

    const tasks = SERIALS.map((serial) => ({ pairings: [{ serial, state: 'paired' }] }));
    expect(job.tasks).toMatchObject(tasks);
    expect(reviews.items).toMatchObject([{ evidence: tasks }]);
    expect((await dumpDatabase(server)).join()).not.toMatch(SECRETS);
  },
);
