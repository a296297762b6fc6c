import { randomUUID } from 'node:crypto';
import { deadlineProblem } from '@smart-home/domain/rules/projects';
import { listOf, pageQuery } from '@smart-home/domain/schemas/fields';
import { type ProjectInput, projectInput, projectSchema } from '@smart-home/domain/schemas/project';
import { todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { type Tx, write } from '../../db/write';
import { type Api, idParams } from '../../http/api';
import { errors } from '../../http/errors';
import { once } from '../../http/idempotency';
import { readProperty } from './properties';
import { listProjects, lockProject, readProject } from './queries';

const access = 'manager';
const response = { 200: projectSchema };

export function projectRoutes(api: Api, context: Context): void {
  api.get(
    '/projects',
    {
      schema: {
        summary: 'List projects: active ones first, by deadline',
        access,
        querystring: pageQuery,
        response: { 200: listOf(projectSchema) },
      },
    },
    ({ caller, query }) => listProjects(context.db, caller.orgId, query, todayFor(context, caller)),
  );

  api.get(
    '/projects/:id',
    { schema: { summary: 'Read a project', access, params: idParams, response } },
    ({ caller, params }) => readProject(context.db, caller.orgId, params.id, todayFor(context, caller)),
  );

  api.post(
    '/projects',
    { schema: { summary: 'Create a project', access, body: projectInput, response } },
    (request) =>
      write(context, async (tx) => {
        const { caller, body } = request;
        const today = todayFor(context, caller);
        const id = await once(context, tx, request, () => createProject(tx, caller.orgId, body, today));
        return readProject(tx.db, caller.orgId, id, today);
      }),
  );

  api.patch(
    '/projects/:id',
    {
      schema: {
        summary: 'Change a project’s name or deadline',
        access,
        params: idParams,
        body: projectInput.pick({ name: true, deadline: true }).partial(),
        response,
      },
    },
    (request) =>
      write(context, async (tx) => {
        const { caller, params, body } = request;
        const project = await lockProject(tx, caller.orgId, params.id);
        const { name = project.name, deadline = project.deadline } = body;
        await once(context, tx, request, async () => {
          await tx.db.updateTable('projects').set({ name, deadline }).where('id', '=', project.id).execute();
        });
        return readProject(tx.db, caller.orgId, project.id, todayFor(context, caller));
      }),
  );
}

async function createProject(tx: Tx, orgId: string, input: ProjectInput, today: string): Promise<string> {
  await readProperty(tx.db, orgId, input.propertyId);
  const problem = deadlineProblem(input.deadline, today);
  if (problem) throw errors.invalidField('deadline', problem);
  const id = randomUUID();
  await tx.db
    .insertInto('projects')
    .values({ ...input, id, orgId, status: 'active', jobsTotal: 0, jobsCompleted: 0, createdAt: tx.now })
    .execute();
  return id;
}
