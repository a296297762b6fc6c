import { randomUUID } from 'node:crypto';
import { hasRole } from '@smart-home/domain/rules/roles';
import { paged } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { transaction } from '../../http/transaction';
import { propertiesWorkedBy } from '../jobs/tallies';
import { organizationChanged } from '../organizations/changed';
import { readProperty } from '../projects/queries';
import { editProperty, lockProperty } from './edit';

export const propertyHandlers = {
  'GET /properties': ({ db, caller, query }) => {
    const all = db
      .selectFrom('properties')
      .selectAll()
      .where('orgId', '=', caller.orgId)
      .orderBy((eb) => eb.fn('lower', ['name']))
      .orderBy('id');
    const seesAll = hasRole(caller.role, 'manager');
    return paged(seesAll ? all : all.where('id', 'in', propertiesWorkedBy(db, caller.id)), query);
  },

  'GET /properties/:id': ({ db, caller, id }) => readProperty(db, caller.orgId, id),

  'POST /properties': transaction({
    async act({ tx, db, caller: { orgId }, body }) {
      const id = randomUUID();
      await db
        .insertInto('properties')
        .values({ ...body, id, orgId })
        .execute();
      organizationChanged(tx, orgId);
      return id;
    },
    reply: ({ db, caller }, id) => readProperty(db, caller.orgId, id),
  }),

  'PATCH /properties/:id': transaction({
    load: ({ tx, caller, id }) => lockProperty(tx, caller.orgId, id),
    act: ({ tx, body, today }, property) => editProperty(tx, property, body, today),
    reply: ({ db, caller, id }) => readProperty(db, caller.orgId, id),
  }),
} satisfies Handlers;
