import { ROUTES } from '@smart-home/domain/api/routes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew, TASKS } from '../testing/crew';
import { dumpDatabase } from '../testing/dump';
import { everyRoute } from '../testing/everyRoute';
import { startTestServer } from '../testing/server';

let server, crew, strangers, routes, recordIds;
beforeAll(async () => {
  server = await startTestServer();
  [crew, strangers] = await Promise.all([createCrew(server), createCrew(server)]);
  await strangers.link();
  const all = await everyRoute(server, crew);
  routes = all.routes.filter(({ access }) => access !== 'public');
  recordIds = all.recordIds;
});
afterAll(() => server.stop());

async function expectRefused(client, refused, status, headers?) {
  const before = await dumpDatabase(server);
  expect(refused.length).toBeGreaterThan(0);
  for (const route of refused) {
    const reply = await client.send(route.name, { ...route, headers });
    expect(reply.status, route.name).toBe(status);
    expect(Object.keys(reply.body), route.name).toEqual(['code', 'message']);
    if (status === 403) expect(reply.body.message).toBe('Not allowed');
  }
  expect(await dumpDatabase(server)).toEqual(before);
}

async function expectToSeeNothing(client) {
  const reads = routes.filter(({ name, namesRecord }) => !namesRecord && /^GET|\/sync/.test(name));
  const { id: projectId, propertyId } = crew.project;
  const filters = [
    {},
    { projectId },
    { propertyId },
    { view: 'past' },
    { view: 'today' },
    { status: 'submitted' },
  ];
  for (const route of reads) {
    for (const query of filters) {
      const { body } = await client.send(route.name, { ...route, query });
      expect(
        recordIds.filter((id) => JSON.stringify(body).includes(id)),
        route.name,
      ).toEqual([]);
      if (/jobs|qa/.test(route.name)) expect(body.total ?? 0, route.name).toBe(0);
    }
  }
}

test('the server has the table’s routes, and only signing in and the health check are public', async () => {
  const { paths } = (await server.api.raw('GET', '/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => [
      `${verb.toUpperCase()} ${path.replace('/api', '').replace('{id}', ':id')}`,
      operation['x-access'],
    ]),
  );
  expect(served.sort()).toEqual(
    Object.entries(ROUTES)
      .map(([name, { access }]) => [name, access])
      .sort(),
  );
  const open = served.filter(([name, access]) => access === 'public' && !name.includes(' /auth/'));
  expect(open).toEqual([['GET /health', 'public']]);
});

test('with no token, or an altered one, every other route gives 401', async () => {
  await expectRefused(server.api, routes, 401);
  for (const { path } of routes.filter(({ method }) => method === 'GET')) {
    expect((await fetch(`${server.url}/api${path}`, { method: 'HEAD' })).status, path).toBe(401);
  }
  const [head, , signature] = crew.installer.session.accessToken.split('.');
  const claims = crew.admin.session.accessToken.split('.')[1];
  await expectRefused(server.api, routes, 401, { authorization: `Bearer ${head}.${claims}.${signature}` });
});

test('a role that is too low gives 403', async () => {
  await expectRefused(
    crew.installer,
    routes.filter(({ access }) => access !== 'installer'),
    403,
  );
  await expectRefused(
    crew.manager,
    routes.filter(({ access }) => access === 'admin'),
    403,
  );
});

test('another installer can read and change nothing', async () => {
  const other = await crew.addMember('installer');
  await expectRefused(
    other,
    routes.filter(({ namesRecord }) => namesRecord),
    403,
  );
  await expectToSeeNothing(other);
});

test('another organization can read and change nothing', async () => {
  await expectRefused(
    strangers.admin,
    routes.filter(({ namesRecord }) => namesRecord),
    404,
  );
  await expectToSeeNothing(strangers.admin);
});

test('one foreign record among the caller’s own fails the whole request', async () => {
  const [own, foreign] = [await strangers.addJob(), await crew.addJob()];
  const template = await strangers.manager.call('POST /templates', {
    body: { name: 'Own', tasks: [TASKS.note] },
  });
  const assignment = { assigneeId: strangers.manager.id, scheduledDate: strangers.date(3) };
  const mixed = [
    { name: 'POST /jobs/assign', body: { ...assignment, jobIds: [own.id, foreign.id] } },
    { name: 'POST /jobs/assign', body: { ...assignment, jobIds: [own.id], assigneeId: crew.installer.id } },
    { name: 'POST /templates/:id/apply', id: template.id, body: { jobIds: [own.id, foreign.id] } },
    { name: 'PATCH /jobs/:id', id: own.id, body: { assigneeId: crew.installer.id } },
    { name: 'PATCH /jobs/:id', id: own.id, body: { tasks: [{ ...TASKS.note, id: foreign.tasks[0].id }] } },
  ];
  await expectRefused(strangers.manager, mixed, 404);
});

test('the same requests reach their records when the organization’s own admin sends them', async () => {
  for (const route of routes.filter(({ namesRecord }) => namesRecord)) {
    expect([200, 409], route.name).toContain((await crew.admin.send(route.name, route)).status);
  }
});
