import { createHash } from 'node:crypto';
import { digestOf, groupDigests, groupOf, revisionOf } from '@smart-home/domain/rules/digest';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { Handlers } from '../../http/handler';
import { SERVER_LIMITS } from '../../http/limits';
import { readGuides } from '../guides/queries';
import { selectJobs, toJob } from '../jobs/rows';
import { readOrganization } from '../organizations/queries';
import { readProject } from '../projects/queries';
import { templatesOf, withTemplateTasks } from '../templates/queries';
import { ownJobIds, readForgotten, readKeptJobs, readPage } from './queries';

export const syncHandlers = {
  'POST /sync': async ({ context, db, caller, body, today }) => {
    const kept = await readKeptJobs(db, caller, today);
    const isCurrent = body.digest === digestOf(kept);
    const lacking = kept.filter(({ id, version }) => body.known[id] !== version).map(({ id }) => id);
    const wanted = body.digest === undefined ? lacking : [];
    const { jobs, rest } = await readPage(db, wanted, SERVER_LIMITS.wholeSyncCharacters);
    const templates = hasRole(caller.role, 'manager') ? await templatesOf(db, caller.orgId).execute() : [];
    const library = {
      member: caller,
      organization: await readOrganization(context, caller.orgId),
      guides: await readGuides(db, caller.orgId),
      templates: await withTemplateTasks(db, templates),
    };
    const libraryDigest = createHash('sha256')
      .update(JSON.stringify(library))
      .digest('base64url')
      .slice(0, 16);
    return {
      ...(!isCurrent && { jobIds: kept.map(({ id }) => id), revisions: kept.map(revisionOf) }),
      jobs,
      ...(rest.length > 0 && { more: true }),
      libraryDigest,
      ...(libraryDigest !== body.libraryDigest && library),
      forgotten: await readForgotten(db, caller, body.acknowledged),
    };
  },

  'POST /sync/jobs': async ({ db, caller, body }) => {
    const own = await ownJobIds(db, caller, body.jobIds);
    const { jobs, rest } = await readPage(db, own, SERVER_LIMITS.syncPageCharacters);
    // One may have been reassigned between the two reads.
    return { jobs: jobs.filter(({ assigneeId }) => assigneeId === caller.id), rest };
  },

  'POST /projects/:id/jobs/changes': async ({ db, caller, id, body, today }) => {
    await readProject(db, caller.orgId, id, today);
    const all = await db
      .selectFrom('jobs')
      .select(['id', 'version', 'updatedAt'])
      .where('projectId', '=', id)
      .execute();
    const groups = groupDigests(all).flatMap((digest, group) =>
      digest === body.digests[group] ? [] : group,
    );
    const ids = all.filter((job) => groups.includes(groupOf(job))).map((job) => job.id);
    if (ids.length > LIMITS.pageSize) return { groups, items: null };
    const rows = ids.length > 0 ? await selectJobs(db).where('id', 'in', ids).execute() : [];
    return { groups, items: rows.map(toJob) };
  },
} satisfies Handlers;
