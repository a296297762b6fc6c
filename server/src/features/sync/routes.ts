import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import { hasRole } from '@smart-home/domain/rules/roles';
import { syncInput, syncSchema } from '@smart-home/domain/schemas/sync';
import { todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { readGuides } from '../guides/queries';
import type { Api } from '../../http/api';
import { loadJobs } from '../jobs/load';
import { readOrganization } from '../members/queries';
import { templatesOf, withTemplateTasks } from '../templates/queries';

const UNFINISHED = JOB_STATUSES.filter((status) => status !== 'completed');

export function syncRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.post(
    '/sync',
    {
      schema: {
        summary: 'Read all that a phone keeps for working offline',
        access: 'installer',
        body: syncInput,
        response: { 200: syncSchema },
      },
    },
    async ({ caller, body }) => {
      const own = db.selectFrom('jobs').select(['id', 'version']).where('assigneeId', '=', caller.id);
      const kept = await own
        .where('status', 'in', UNFINISHED)
        .union(own.where('day', '=', todayFor(context, caller)))
        .execute();
      const changed = kept.filter(({ id, version }) => body.known[id] !== version).map(({ id }) => id);
      const templates = hasRole(caller.role, 'manager') ? await templatesOf(db, caller.orgId).execute() : [];
      return {
        member: caller,
        organization: await readOrganization(context, caller.orgId),
        jobIds: kept.map(({ id }) => id),
        jobs: await loadJobs(db, changed),
        guides: await readGuides(db, caller.orgId),
        templates: await withTemplateTasks(db, templates),
      };
    },
  );
}
