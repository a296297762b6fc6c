import { randomUUID } from 'node:crypto';
import { hasRole } from '@smart-home/domain/rules/roles';
import { listOf, pageQuery } from '@smart-home/domain/schemas/fields';
import { type Property, propertyInput, propertySchema } from '@smart-home/domain/schemas/project';
import type { Context } from '../../context';
import { paged } from '../../db/rows';
import type { Db } from '../../db/schema';
import { write } from '../../db/write';
import type { Api } from '../../http/api';
import { errors } from '../../http/errors';
import { once } from '../../http/idempotency';
import { propertiesWorkedBy } from '../jobs/tallies';

export async function readProperty(db: Db, orgId: string, id: string): Promise<Property> {
  const property = await db
    .selectFrom('properties')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirst();
  if (!property) throw errors.notFound('property');
  return property;
}

export function propertyRoutes(api: Api, context: Context): void {
  api.get(
    '/properties',
    {
      schema: {
        summary: 'List properties; for an installer, those where they have jobs',
        access: 'installer',
        querystring: pageQuery,
        response: { 200: listOf(propertySchema) },
      },
    },
    ({ caller, query }) => {
      const all = context.db
        .selectFrom('properties')
        .selectAll()
        .where('orgId', '=', caller.orgId)
        .orderBy((eb) => eb.fn('lower', ['name']))
        .orderBy('id');
      const seesAll = hasRole(caller.role, 'manager');
      return paged(seesAll ? all : all.where('id', 'in', propertiesWorkedBy(context.db, caller.id)), query);
    },
  );

  api.post(
    '/properties',
    {
      schema: {
        summary: 'Create a property',
        access: 'manager',
        body: propertyInput,
        response: { 200: propertySchema },
      },
    },
    (request) =>
      write(context, async (tx) => {
        const { orgId } = request.caller;
        const propertyId = await once(context, tx, request, async () => {
          const id = randomUUID();
          await tx.db
            .insertInto('properties')
            .values({ ...request.body, id, orgId })
            .execute();
          return id;
        });
        return readProperty(tx.db, orgId, propertyId);
      }),
  );
}
