import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { Handlers } from '../../http/handler';
import { readGuides } from '../guides/queries';
import { loadJobs } from '../jobs/load';
import { readOrganization } from '../organizations/queries';
import { templatesOf, withTemplateTasks } from '../templates/queries';

const UNFINISHED = JOB_STATUSES.filter((status) => status !== 'completed');

export const syncHandlers = {
  'POST /sync': async ({ context, db, caller, body, today }) => {
    const own = db.selectFrom('jobs').select(['id', 'version']).where('assigneeId', '=', caller.id);
    const kept = await own
      .where('status', 'in', UNFINISHED)
      .union(own.where('day', '=', today))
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
} satisfies Handlers;
