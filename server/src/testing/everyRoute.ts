import { randomUUID } from 'node:crypto';
import type { Guide } from '@smart-home/domain/schemas/troubleshoot';
import type { List } from '@smart-home/domain/schemas/fields';
import { addPhoto, LATEST, pairDevice } from '../client/actions';
import type { Access } from '../http/api';
import { STAND_IN_JOIN_MS, STAND_IN_KEY } from '../platform/standIn';
import { type Crew, PASSWORD, TASKS, testJpeg } from './crew';
import type { TestServer } from './server';

/** A well-formed request. `id` fills the path's parameter. */
interface Sample {
  id?: string;
  body?: unknown;
}

export interface RouteCase extends Sample {
  name: string;
  method: string;
  path: string;
  access: Access;
  queryNames: string[];
  /** It names one of the crew's records, in its path or its body. */
  namesRecord: boolean;
}

interface OpenApi {
  paths: Record<string, Record<string, { 'x-access': Access; parameters?: { in: string; name: string }[] }>>;
}

/** A request for each route in the server's own OpenAPI document. A route with no sample is an error. */
export async function everyRoute(
  server: TestServer,
  crew: Crew,
): Promise<{ routes: RouteCase[]; recordIds: string[] }> {
  const { samples, recordIds } = await makeSamples(server, crew);
  const { paths } = await server.api.get<OpenApi>('/openapi.json');
  const routes = Object.entries(paths).flatMap(([address, operations]) =>
    Object.entries(operations).map(([verb, operation]): RouteCase => {
      const [method, pattern] = [verb.toUpperCase(), address.replace('/api', '')];
      const name = `${method} ${pattern}`;
      const sample = samples[name];
      if (!sample) throw new Error(`Add a sample for ${name} to testing/everyRoute.ts`);
      const text = JSON.stringify(sample);
      return {
        ...sample,
        name,
        method,
        path: pattern.replace('{id}', sample.id ?? ''),
        access: operation['x-access'],
        queryNames: (operation.parameters ?? []).filter((one) => one.in === 'query').map((one) => one.name),
        namesRecord: sample.id !== undefined || recordIds.some((id) => text.includes(id)),
      };
    }),
  );
  // Deletions last, so that every other sample still finds its record.
  return {
    routes: routes.sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE')),
    recordIds,
  };
}

async function makeSamples(
  server: TestServer,
  crew: Crew,
): Promise<{ samples: Record<string, Sample>; recordIds: string[] }> {
  const { manager, installer, project } = crew;
  await crew.link();
  const job = await crew.addJob({
    tasks: [TASKS.note, TASKS.photo, TASKS.pairing, TASKS.pairing, TASKS.checklist],
  });
  const [note, photo, paired, unpaired, blocked] = job.tasks;
  if (!note || !photo || !paired || !unpaired || !blocked) throw new Error('The job lacks tasks');
  const jpeg = await testJpeg();
  const photoId = await addPhoto(installer, photo, jpeg);
  const pairing = await pairDevice(installer, paired, `SN-${job.id}`, () =>
    server.clock.advance(STAND_IN_JOIN_MS),
  );
  const edit = { updatedAt: LATEST, reviewRound: 0 };
  await installer.patch(`/tasks/${blocked.id}`, { ...edit, status: 'blocked', blockReason: 'No key' });
  const fresh = await crew.addJob();
  const submitted = await crew.submit(await crew.addJob());
  const approvedJob = async () =>
    crew.review(await crew.submit(await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn] })));
  const approved = await approvedJob();
  const resident = {
    firstName: 'Ana',
    lastName: 'Lee',
    email: 'ana@example.com',
    phone: '',
    moveInDate: crew.date(1),
  };
  const moveIn = await installer.post<{ id: string }>('/move-ins', {
    jobId: (await approvedJob()).id,
    ...resident,
  });
  const templateBody = { name: 'Standard', tasks: Object.values(TASKS) };
  const template = await manager.post<{ id: string }>('/templates', templateBody);
  const guideId = (await manager.get<List<Guide>>('/guides')).items[0]?.id ?? '';
  const guideBody = { deviceCategory: 'lock', title: 'Stuck', steps: ['Oil it'] };
  const newcomer = { displayName: 'New Person', password: PASSWORD };

  const samples: Record<string, Sample> = {
    'GET /health': {},
    'POST /auth/register': {
      body: { organizationName: 'New', timeZone: 'UTC', email: 'new@example.com', ...newcomer },
    },
    'POST /auth/login': { body: { email: 'nobody@example.com', password: PASSWORD } },
    'POST /auth/refresh': { body: { refreshToken: 'unknown' } },
    'POST /auth/logout': { body: { refreshToken: 'unknown' } },
    'POST /auth/invite/accept': { body: { token: 'unknown', ...newcomer } },
    'POST /invites': { body: { email: 'invited@example.com', role: 'installer' } },
    'POST /auth/invite/preview': { body: { token: 'unknown' } },
    'POST /auth/magic-link': { body: { email: 'nobody@example.com' } },
    'POST /auth/magic-link/verify': { body: { token: 'unknown' } },
    'GET /members': {},
    'DELETE /members/{id}': { id: (await crew.addMember('installer')).id },
    'PUT /me/password': { body: { password: PASSWORD } },
    'GET /me/deletion-outcome': {},
    'POST /me/deletion-requests': { body: { outcome: 'account' } },
    'GET /properties': {},
    'POST /properties': { body: { name: 'Elm', addressLine: '1 Elm Street', city: 'Salem', unitCount: 3 } },
    'GET /projects': {},
    'POST /projects': { body: { name: 'Second', propertyId: project.propertyId, deadline: crew.date(9) } },
    'GET /projects/{id}': { id: project.id },
    'PATCH /projects/{id}': { id: project.id, body: { name: 'Renamed', deadline: crew.date(9) } },
    'POST /projects/{id}/jobs': { id: project.id, body: { unitLabels: ['900'] } },
    'GET /templates': {},
    'POST /templates': { body: templateBody },
    'GET /templates/{id}': { id: template.id },
    'PUT /templates/{id}': { id: template.id, body: templateBody },
    'DELETE /templates/{id}': { id: template.id },
    'POST /templates/{id}/apply': { id: template.id, body: { jobIds: [fresh.id] } },
    'GET /jobs': {},
    'GET /jobs/{id}': { id: job.id },
    'POST /jobs/assign': {
      body: { jobIds: [fresh.id], assigneeId: installer.id, scheduledDate: crew.date(1) },
    },
    'PATCH /jobs/{id}': {
      id: fresh.id,
      body: {
        unitLabel: '901',
        assigneeId: installer.id,
        scheduledDate: crew.date(),
        notes: '',
        tasks: [TASKS.photo],
        confirmed: true,
      },
    },
    'DELETE /jobs/{id}': { id: fresh.id },
    'POST /jobs/{id}/start': { id: job.id, body: { reviewRound: 0 } },
    'POST /jobs/{id}/submit': { id: job.id, body: { reviewRound: 0 } },
    'PATCH /tasks/{id}': {
      id: note.id,
      body: { ...edit, status: 'blocked', result: { text: 'Hi' }, blockReason: 'Why' },
    },
    'POST /troubleshoot-logs': {
      body: {
        id: randomUUID(),
        taskId: note.id,
        guideId: 'general',
        stepsTried: ['Reset'],
        outcome: 'resolved',
        note: '',
      },
    },
    'POST /photos': { body: { id: randomUUID(), taskId: photo.id, takenAt: job.updatedAt, reviewRound: 0 } },
    'PUT /photos/{id}/file': { id: photoId, body: jpeg },
    'GET /photos/{id}/file': { id: photoId },
    'GET /photos/{id}/thumbnail': { id: photoId },
    'DELETE /photos/{id}': { id: photoId },
    'PUT /integration': { body: { apiKey: STAND_IN_KEY } },
    'POST /integration/test': { body: { apiKey: STAND_IN_KEY } },
    'POST /pairings': {
      body: { taskId: unpaired.id, serial: 'SILENT-1', deviceCategory: 'lock', confirmed: true, moved: true },
    },
    'GET /pairings/{id}': { id: pairing.id },
    'GET /guides': {},
    'POST /guides': { body: guideBody },
    'PUT /guides/{id}': { id: guideId, body: guideBody },
    'DELETE /guides/{id}': { id: guideId },
    'POST /move-ins': { body: { jobId: approved.id, ...resident } },
    'GET /move-ins/{id}': { id: moveIn.id },
    'GET /qa/queue': {},
    'GET /qa/blocked': {},
    'POST /jobs/{id}/review': {
      id: submitted.id,
      body: {
        reviewRound: 0,
        verdicts: [{ taskId: submitted.tasks[0]?.id, verdict: 'rejected', comment: 'Redo' }],
      },
    },
    'GET /jobs/{id}/reviews': { id: approved.id },
    'POST /sync': { body: { known: { [randomUUID()]: 1 } } },
  };
  const records = [job, fresh, submitted, approved, ...job.tasks, project, template, installer];
  return { samples, recordIds: [project.propertyId, ...records.map(({ id }) => id)] };
}
