import { expect, onTestFinished, test } from 'vitest';
import { editTask } from '../client/actions';
import { ApiClient, MemberClient } from '../client/apiClient';
import { createCrew } from '../testing/crew';
import { listen } from '../testing/events';
import { POSTGRES_BIN, startCluster } from '../testing/postgres';
import { SOURCE_COMMAND, spawnServer } from '../testing/process';
import { startTestServer } from '../testing/server';

const soon = (read) => expect.poll(read, { timeout: 20_000 });

test.runIf(POSTGRES_BIN)(
  'two processes recover from every restart of PostgreSQL, and stop while it is down',
  { timeout: 180_000 },
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const first = await startTestServer({ settings: { databaseUrl: cluster.url } });
    onTestFinished(() => first.stop());
    const env = { DATABASE_URL: cluster.url, DATA_DIR: first.settings.dataDir };
    const second = await spawnServer([...SOURCE_COMMAND, 'start'], env);
    onTestFinished(() => second.stop('SIGKILL'));
    const crew = await createCrew(first);
    const [task] = (await crew.addJob()).tasks;
    const { session, password } = crew.installer;
    const urls = [first.url, second.url];
    const listeners = await Promise.all(urls.map((url) => listen(url, session.accessToken)));
    onTestFinished(() => listeners.forEach(({ close }) => close()));
    const health = () => new ApiClient(second.url).send('GET /health');

    for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
      await cluster.stop(mode);
      await soon(health).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      for (const { events } of listeners) events.length = 0;
      await cluster.start();
      await soon(health).toMatchObject({ status: 200 });
      for (const { events } of listeners)
        await soon(() => events).toEqual([{ name: 'organization:updated' }]);

      for (const url of urls) {
        for (const { events } of listeners) events.length = 0;
        const installer = new MemberClient(url, session, password);
        await editTask(installer, task, { result: { text: `Through ${url}` } });
        const { version } = await installer.call('GET /jobs/:id', { id: task.jobId });
        for (const { events } of listeners)
          await soon(() => events).toMatchObject([{ name: 'job:updated', version }]);
      }
    }

    await cluster.stop('fast');
    expect(await second.stop()).toBe(0);
    await cluster.start();
  },
);
