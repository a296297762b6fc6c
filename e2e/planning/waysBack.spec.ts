import type { Page } from '@playwright/test';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { checkbox, openProject, pickDate, picker, selectJobs, sheet } from '../support/planning';

test.use({ expectedErrors: FAILED_REQUESTS });

async function moreActions(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(page, action).click();
}

test('a search finds jobs, and the selection is moved, unassigned, cleared and deleted, but for started work', async ({
  crew,
  phone,
}) => {
  const bea = await crew.addMember('installer', 'Bea Brown');
  const bystander = await crew.addJob({ unitLabel: '1-101', assignee: bea });
  await crew.finishTasks(await crew.addJob({ unitLabel: '2-313' }));
  await crew.addJob({ unitLabel: '2-314', scheduledDate: crew.date(1) });
  await crew.addJob({ unitLabel: '2-315', assignee: bea, tasks: [TASKS.photo] });
  const building = async () => (await crew.manager.call('GET /jobs', { query: { search: '2-3' } })).items;
  const page = await phone(crew.manager);
  const rows = button(page, /^Unit /);
  const outcome = page.getByRole('alert');
  const takeBack = async (action: string, question: string) => {
    await moreActions(page, action);
    await expectAccessible(page, `take-back-${action}`);
    await button(sheet(page, question), action).click();
  };
  await openProject(page, crew.project.name);

  const searches = { '314': ['2-314'], bea: ['1-101', '2-315'], tomorrow: ['2-314'], nobody: [] };
  for (const [typed, units] of Object.entries(searches)) {
    await field(page, 'Search').fill(typed);
    await expect(rows).toHaveText(units.map((unit) => new RegExp(`^Unit ${unit}`)));
  }
  await field(page, 'Search').fill('2-3');
  await checkbox(page, 'Select all 3 found').click();
  await expectAccessible(page, 'project-search');

  await button(page, 'More actions').click();
  await expectAccessible(page, 'more-actions');
  await button(page, 'Change date').click();
  await pickDate(page, 'Date', crew.date(-1));
  await button(sheet(page, 'Use a date that has passed?'), 'Cancel').click();
  await pickDate(page, 'Date', crew.date(3));
  await expectAccessible(page, 'change-date');
  await button(page, 'Change the date of 3 jobs').click();
  await expect(outcome).toHaveText('Changed the date of 3 jobs');
  expect(await building()).toMatchObject(
    [crew.installer, crew.installer, bea].map(({ id }) => ({ assigneeId: id, scheduledDate: crew.date(3) })),
  );

  await selectJobs(page, ['2-314']);
  await moreActions(page, 'Change date');
  await checkbox(page, 'No date yet').click();
  await button(page, 'Clear the date of 1 job').click();
  await jobCard(page, '2-315').click();
  await picker(page, 'Date').click();
  await button(page, 'Clear date').click();
  await button(page, 'Save job').click();
  await expect(checkbox(page, 'Unassigned (2)')).toBeVisible();
  await expect(jobCard(page, '2-315')).toContainText('Bea Brown · No date');
  await expectAccessible(page, 'project-undated');

  await checkbox(page, 'Select all 3 found').click();
  await takeBack('Clear tasks', 'Clear the tasks of 2 jobs?');
  await expect(outcome).toHaveText('Cleared the tasks of 2 jobs1 jobs skipped');
  await takeBack('Unassign', 'Unassign 2 jobs?');
  await expect(outcome).toHaveText('Unassigned 2 jobs1 jobs skipped');
  const started = { status: 'in_progress', assigneeId: crew.installer.id, tasksDone: 1 };
  const emptied = { assigneeId: null, scheduledDate: null, tasksTotal: 0 };
  expect(await building()).toMatchObject([started, emptied, emptied]);

  await checkbox(page, 'Select all 3 found').click();
  await takeBack('Delete', 'Delete 2 jobs?');
  await expect(rows).toHaveText([/^Unit 2-313/]);
  expect(await crew.manager.call('GET /jobs/:id', { id: bystander.id })).toEqual(bystander);
});

test('a property is edited, and a project is archived and restored, or deleted while empty', async ({
  crew,
  phone,
}) => {
  await crew.addJob();
  const empty = await crew.addProject('Oak Tower');
  const [page, installer] = await Promise.all([phone(crew.manager), phone(crew.installer)]);
  const cards = button(page, /rollout/);
  await openProject(page, crew.project.name);
  await button(page, 'Edit project').click();
  await button(page, 'Edit property').click();
  await field(page, 'Property name').fill('Maple Gardens');
  await expectAccessible(page, 'property-sheet');
  await button(page, 'Save property').click();
  await expect(jobCard(installer, '101')).toContainText('Maple Gardens');

  await expect(button(page, 'Archive project')).toBeVisible();
  await expect(button(page, 'Delete project')).toBeHidden();
  await button(page, 'Archive project').click();
  await expect(text(page, /^Installers still have 1 unfinished job/)).toBeVisible();
  await expectAccessible(page, 'archive');
  await button(page, 'Archive').click();
  await expect(cards).toHaveText([/^Oak Tower/]);
  await button(page, 'Archived').click();
  await expectAccessible(page, 'projects-archived');
  await button(page, /^Maple Court rollout ?Archived ?Maple Gardens/).click();
  await button(page, 'Restore project').click();
  await expect(button(page, 'Add units')).toBeVisible();

  await openProject(page, empty.name);
  await button(page, 'Edit project').click();
  await expectAccessible(page, 'project-edit-empty');
  await button(page, 'Delete project').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Projects')).toBeVisible();
  await expect(cards).toHaveText([/^Maple Court rolloutMaple Gardens/]);
});
