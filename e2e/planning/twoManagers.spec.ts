import type { Page } from '@playwright/test';
import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, openSection, taskRow, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { addTask, openProject, pickDate, radio, sheet } from '../support/planning';

test.use({ expectedErrors: FAILED_REQUESTS });

const NOTES = 'Notes for the installer';
const conflict = (page: Page) => sheet(page, 'Someone else changed this too');

async function save(page: Page, label: string, nextScreen: string) {
  await button(page, label).click();
  await expect(heading(page, nextScreen)).toBeVisible();
}

test('Two managers: both saves of a job count, as does a tick, and a real conflict is named', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.checklist] });
  const read = () => crew.manager.call('GET /jobs/:id', { id: job.id });
  const pages = await Promise.all([phone(crew.manager), phone(crew.admin)]);
  const [mia, ada] = pages;
  const openEditor = async (page: Page) => {
    await jobCard(page, '101').click();
    await expect(field(page, 'Unit')).toBeVisible();
  };
  await Promise.all(pages.map((page) => openProject(page, crew.project.name)));
  await Promise.all(pages.map(openEditor));

  await editTask(crew.installer, job.tasks[0], { result: { checked: [true, false] } });
  await addTask(mia, TASKS.note);
  await save(mia, 'Save job', 'Project');
  await addTask(ada, TASKS.moveIn);
  await field(ada, NOTES).fill('Dog inside');
  await save(ada, 'Save job', 'Project');
  const merged = await read();
  expect(merged.notes).toBe('Dog inside');
  expect(merged.tasks).toMatchObject([{ result: { checked: [true, false] } }, TASKS.note, TASKS.moveIn]);

  await Promise.all(pages.map(openEditor));
  await field(mia, NOTES).fill('Cat inside');
  await pickDate(mia, 'Date', crew.date(1));
  await save(mia, 'Save job', 'Project');
  await field(ada, NOTES).fill('Two dogs inside');
  await pickDate(ada, 'Date', crew.date(2));
  await button(ada, 'Save job').click();
  await expect(conflict(ada)).toContainText(/DateYours: .*NotesYours: Two dogs insideTheirs: Cat inside/);
  await expectAccessible(ada, 'conflict');
  await button(ada, 'Keep editing').click();
  await expect(field(ada, NOTES)).toHaveValue('Two dogs inside');
  expect(await read()).toMatchObject({ notes: 'Cat inside' });

  await button(ada, 'Save job').click();
  await radio(ada, /^Theirs: .*\d{4}$/).click();
  await save(ada, 'Save these choices', 'Project');
  expect(await read()).toMatchObject({
    notes: 'Two dogs inside',
    scheduledDate: crew.date(1),
    tasks: merged.tasks,
  });
});

test('Two managers: a template keeps the other’s task, and a renamed project the new deadline', async ({
  crew,
  phone,
}) => {
  const { id } = await crew.manager.call('POST /templates', {
    body: { name: 'Standard', tasks: [TASKS.checklist, TASKS.photo] },
  });
  const pages = await Promise.all([phone(crew.manager), phone(crew.admin)]);
  const [mia, ada] = pages;
  for (const page of pages) {
    await openSection(page, 'Templates');
    await button(page, /^Standard/).click();
    await expect(field(page, 'Template name')).toHaveValue('Standard');
  }
  await addTask(mia, TASKS.note);
  await button(mia, `Move or delete ${TASKS.photo.title}`).click();
  await button(mia, 'Delete task').click();
  await save(mia, 'Save template', 'Templates');

  const instructions = 'Show the whole door';
  await field(ada, 'Template name').fill('Two-bedroom');
  await taskRow(ada, TASKS.photo.title).click();
  await field(ada, 'Instructions (optional)').fill(instructions);
  await button(ada, 'Update task').click();
  await button(ada, 'Save template').click();
  await expect(conflict(ada)).toContainText(/Task “Photograph the lock”.*whole doorTheirs: Deleted/s);
  await expectAccessible(ada, 'conflict-task');
  await save(ada, 'Save these choices', 'Templates');
  await expect(button(mia, /^Two-bedroom/)).toContainText('3 tasks');
  expect((await crew.manager.call('GET /templates/:id', { id })).tasks).toMatchObject([
    TASKS.checklist,
    TASKS.note,
    { ...TASKS.photo, instructions },
  ]);

  for (const page of pages) {
    await openProject(page, crew.project.name);
    await button(page, 'Edit project').click();
  }
  await field(ada, 'Project name').fill('Maple locks');
  await pickDate(mia, 'Deadline', crew.date(31));
  await save(mia, 'Save project', 'Project');
  await save(ada, 'Save project', 'Project');
  await expect(text(mia, 'Maple locks')).toBeVisible();
  expect(await crew.manager.call('GET /projects/:id', { id: crew.project.id })).toMatchObject({
    deadline: crew.date(31),
  });
});
