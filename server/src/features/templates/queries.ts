import { randomUUID } from 'node:crypto';
import { type Changes, mergeOrRefuse, templateFields } from '@smart-home/domain/rules/merging';
import type { Template, TemplateInput } from '@smart-home/domain/schemas/template';
import { type SelectQueryBuilder, sql } from 'kysely';
import { groupBy } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';
import { organizationChanged } from '../organizations/changed';

type TemplateRow = Tables['templates'];

export function templatesOf(db: Db, orgId: string): SelectQueryBuilder<Tables, 'templates', TemplateRow> {
  return db
    .selectFrom('templates')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy((eb) => eb.fn('lower', ['name']))
    .orderBy('id');
}

export async function withTemplateTasks(db: Db, templates: TemplateRow[]): Promise<Template[]> {
  if (templates.length === 0) return [];
  const ids = templates.map(({ id }) => id);
  const rows = await db
    .selectFrom('templateTasks')
    .selectAll()
    .where('templateId', 'in', ids)
    .orderBy('position')
    .execute();
  const tasksOf = groupBy(rows, ({ templateId }) => templateId);
  return templates.map((template) => ({
    ...template,
    tasks: tasksOf(template.id).map((task) => ({ ...task, config: JSON.parse(task.config) })),
  }));
}

export async function readTemplate(db: Db, orgId: string, id: string): Promise<Template> {
  const [template] = await withTemplateTasks(db, await templatesOf(db, orgId).where('id', '=', id).execute());
  if (!template) throw errors.notFound('template');
  return template;
}

export async function createTemplate(
  tx: Tx,
  orgId: string,
  createdBy: string,
  input: TemplateInput,
): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('templates')
    .values({ id, orgId, name: input.name, createdBy, updatedAt: tx.now })
    .execute();
  await insertTasks(tx, id, input.tasks, []);
  await assertRoom(tx, orgId);
  organizationChanged(tx, orgId);
  return id;
}

export async function editTemplate(
  tx: Tx,
  orgId: string,
  id: string,
  changes: Changes<TemplateInput>,
): Promise<void> {
  // This also holds the template, so that what is read next stays true.
  const own = tx.db.updateTable('templates').where((eb) => eb.and({ id, orgId }));
  await own.set({ updatedAt: tx.now }).execute();
  const template = await readTemplate(tx.db, orgId, id);
  const { name, tasks } = mergeOrRefuse(templateFields(template), changes);
  if (tasks.length === 0) {
    throw errors.invalidField('tasks', 'Someone else deleted the other tasks meanwhile. Add at least one.');
  }
  await own.set({ name }).execute();
  await tx.db.deleteFrom('templateTasks').where('templateId', '=', id).execute();
  await insertTasks(tx, id, tasks, template.tasks);
  await assertRoom(tx, orgId);
  organizationChanged(tx, orgId);
}

export async function deleteTemplate(tx: Tx, orgId: string, id: string): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('templates')
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw errors.notFound('template');
  organizationChanged(tx, orgId);
}

/** A task that the template had keeps its id, by which a colleague's open editor knows it. */
async function insertTasks(
  tx: Tx,
  templateId: string,
  tasks: TemplateInput['tasks'],
  earlier: Template['tasks'],
): Promise<void> {
  const unused = new Map(earlier.map((task) => [task.id, task]));
  const rows = tasks.map(({ id = '', title, instructions, type, config }, position) => {
    const old = unused.get(id);
    unused.delete(id);
    return {
      id: old?.id ?? randomUUID(),
      templateId,
      position,
      title,
      instructions: instructions ?? old?.instructions ?? '',
      type,
      config: JSON.stringify(config),
    };
  });
  await tx.db.insertInto('templateTasks').values(rows).execute();
}

async function assertRoom(tx: Tx, orgId: string): Promise<void> {
  // A task's ids and field names weigh about 200 characters.
  const { characters } = await tx.db
    .selectFrom('templates')
    .innerJoin('templateTasks', 'templateId', 'templates.id')
    .select(sql<number>`sum(200 + length(title) + length(instructions) + length(config))`.as('characters'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  if (characters > SERVER_LIMITS.templateCharacters)
    throw errors.invalid('There is no room for more in your templates. Delete some that you no longer use.');
}
