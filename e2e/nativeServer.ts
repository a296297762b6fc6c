// A real server with a crew and one unit, for the app's Jest run, which starts this in a process of its own.
import { createCrew, PASSWORD, TASKS, testJpeg } from '../server/src/testing/crew';
import { startTestServer } from '../server/src/testing/server';

// From midday, the crew's day cannot end during the run.
const server = await startTestServer({ now: '2027-03-10T18:00:00Z' });
const crew = await createCrew(server);
await crew.link();
const job = await crew.addJob({ tasks: Object.values(TASKS) });

process.on('message', async () => process.send!(await crew.manager.call('GET /jobs/:id', { id: job.id })));
process.on('disconnect', () => server.stop().then(() => process.exit()));
process.send!({
  url: server.url,
  installer: crew.installer.email,
  admin: crew.admin.email,
  password: PASSWORD,
  jpeg: (await testJpeg()).toString('base64'),
});
