import { randomUUID } from 'node:crypto';
import { mergeOrRefuse } from '@smart-home/domain/rules/merging';
import { deadlineProblem, projectStatus } from '@smart-home/domain/rules/projects';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { organizationChanged } from '../organizations/changed';
import { listProjects, lockProject, readProject, readProperty } from './queries';

export const projectHandlers = {
  'GET /projects': ({ db, caller, query, today }) => listProjects(db, caller.orgId, query, today),

  'GET /projects/:id': ({ db, caller, id, today }) => readProject(db, caller.orgId, id, today),

  'POST /projects': transaction({
    load: ({ db, caller, body }) => readProperty(db, caller.orgId, body.propertyId),
    async act({ tx, body, today }, { orgId }) {
      const problem = deadlineProblem(body.deadline, today);
      if (problem) throw errors.invalidField('deadline', problem);
      const id = randomUUID();
      await tx.db
        .insertInto('projects')
        .values({ ...body, id, orgId, status: 'active', jobsTotal: 0, jobsCompleted: 0, createdAt: tx.now })
        .execute();
      organizationChanged(tx, orgId);
      return id;
    },
    reply: ({ db, caller, today }, id) => readProject(db, caller.orgId, id, today),
  }),

  'PATCH /projects/:id': transaction({
    load: ({ tx, caller, id }) => lockProject(tx, caller.orgId, id),
    async act({ tx, id, body }, project) {
      const { name, deadline } = mergeOrRefuse(project, body);
      const { archived = project.status === 'archived' } = body;
      const status = projectStatus(archived ? 'archived' : 'active', project);
      await tx.db.updateTable('projects').set({ name, deadline, status }).where('id', '=', id).execute();
      organizationChanged(tx, project.orgId);
    },
    reply: ({ db, caller, id, today }) => readProject(db, caller.orgId, id, today),
  }),

  // It has no `load`, because a repeat finds no project and must still succeed.
  'DELETE /projects/:id': transaction({
    async act({ tx, caller: { orgId }, id }) {
      const { jobsTotal } = await lockProject(tx, orgId, id);
      if (jobsTotal > 0) throw errors.wrongState('This project has jobs. Delete them first, or archive it.');
      await tx.db.deleteFrom('projects').where('id', '=', id).execute();
      organizationChanged(tx, orgId);
    },
    reply: () => ({}),
  }),
} satisfies Handlers;
