import { randomUUID } from 'node:crypto';
import type { Template, TemplateInput } from '@smart-home/domain/schemas/template';
import type { SelectQueryBuilder } from 'kysely';
import { groupBy } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';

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
  await insertTasks(tx, id, input);
  return id;
}

export async function replaceTemplate(
  tx: Tx,
  orgId: string,
  id: string,
  input: TemplateInput,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('templates')
    .set({ name: input.name, updatedAt: tx.now })
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw errors.notFound('template');
  await tx.db.deleteFrom('templateTasks').where('templateId', '=', id).execute();
  await insertTasks(tx, id, input);
}

export async function deleteTemplate(tx: Tx, orgId: string, id: string): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('templates')
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw errors.notFound('template');
}

async function insertTasks(tx: Tx, templateId: string, { tasks }: TemplateInput): Promise<void> {
  const rows = tasks.map(({ title, instructions = '', type, config }, position) => ({
    id: randomUUID(),
    templateId,
    position,
    title,
    instructions,
    type,
    config: JSON.stringify(config),
  }));
  await tx.db.insertInto('templateTasks').values(rows).execute();
}
