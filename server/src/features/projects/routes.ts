import { randomUUID } from 'node:crypto';
import { deadlineProblem } from '@smart-home/domain/rules/projects';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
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
      return id;
    },
    reply: ({ db, caller, today }, id) => readProject(db, caller.orgId, id, today),
  }),

  'PATCH /projects/:id': transaction({
    load: ({ tx, caller, id }) => lockProject(tx, caller.orgId, id),
    async act({ db, id, body }, project) {
      const { name = project.name, deadline = project.deadline } = body;
      await db.updateTable('projects').set({ name, deadline }).where('id', '=', id).execute();
    },
    reply: ({ db, caller, id, today }) => readProject(db, caller.orgId, id, today),
  }),
} satisfies Handlers;
