import { type Crew, PASSWORD, TASKS } from '../server/src/testing/crew';
import { registerAdmin } from '../server/src/client/actions';
import { button, field, jobCard, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import {
  addTask,
  addUnits,
  assignJobs,
  checkbox,
  choose,
  makeProject,
  openProject,
  pickDate,
  picker,
  radio,
  selectJobs,
} from './support/planning';

const jobsOf = (crew: Crew, filters = {}) =>
  crew.manager.call('GET /jobs', { query: { projectId: crew.project.id, ...filters } });

test('Acceptance check 2: Project creation', async ({ server, phone }) => {
  const founder = {
    organizationName: 'New Crew',
    timeZone: 'UTC',
    displayName: 'Noa New',
    email: 'noa@example.com',
    password: PASSWORD,
  };
  await registerAdmin(server.url, founder);
  const now = new Date(server.clock.now());
  const deadline = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 15))
    .toISOString()
    .slice(0, 10);
  const page = await phone(founder);
  await openSection(page, 'Projects');
  await expect(text(page, 'No projects yet')).toBeVisible();

  await makeProject(page, { name: 'Birch locks', deadline, property: 'Birch House', units: 3 });
  await expectAccessible(page, 'project-empty');
  await button(page, 'Back').click();
  const card = button(page, /^Birch locks/);
  await expect(card).toContainText(/Birch House\s*0%.*Due .* 15, /);
  await expect(card).not.toContainText('Overdue');
  await expectAccessible(page, 'projects');
});

test('the Project Editor names each fault and keeps what was typed; a passed deadline is overdue', async ({
  crew,
  phone,
}) => {
  const page = await phone(crew.manager, { viewport: { width: 320, height: 640 } });
  await openSection(page, 'Projects');
  await button(page, 'New project').click();
  await field(page, 'Project name').fill('Second phase');
  await radio(page, 'New property').click();
  await field(page, 'Number of units').fill('2.5');
  await button(page, 'Create project').click();
  await expect(page.getByRole('alert')).toHaveText([/date/, /name/, /address/, /city/, /whole number/]);
  await expectAccessible(page, 'project-editor');

  await radio(page, 'Existing property').click();
  await choose(page, 'Property', 'Maple Court, Springfield');
  await picker(page, 'Deadline').click();
  await expectAccessible(page, 'calendar');
  await button(page, 'Today').click();
  await button(page, 'Create project').click();
  await expect(text(page, 'Second phase')).toBeVisible();
  await expect(text(page, 'Overdue')).toBeHidden();

  await button(page, 'Edit project').click();
  await pickDate(page, 'Deadline', crew.date(-1));
  await button(page, 'Use this date').click();
  await expectAccessible(page, 'project-edit');
  await button(page, 'Save project').click();
  await addUnits(page, ['1', '2', 'Leasing office, second floor']);
  await selectJobs(page, ['1']);
  await expectAccessible(page, 'project-narrow');
  await button(page, 'Back').click();
  await expect(button(page, /^Second phase/)).toContainText('Overdue');
});

test('a project of over 500 jobs draws only those in view, keeps its place, and assigns all but the completed one', async ({
  crew,
  phone,
}) => {
  await crew.review(await crew.submit(await crew.addJob({ unitLabel: 'Office' })));
  const page = await phone(crew.manager, { viewport: { width: 1280, height: 800 } });
  await openProject(page, crew.project.name);
  await button(page, 'Add units').click();
  await radio(page, 'Range').click();
  await field(page, 'From').fill('A-001');
  await field(page, 'To').fill('A-501');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('Add at most 500 units at once: this range has 501');
  await field(page, 'To').fill('A-500');
  await expectAccessible(page, 'add-range');
  await button(page, 'Add 500 units').click();
  await button(page, 'Add them anyway').click();
  await crew.manager.call('POST /projects/:id/jobs', {
    id: crew.project.id,
    body: { unitLabels: ['B-1', 'B-2'] },
  });
  await expect(checkbox(page, 'Unassigned (502)')).toBeVisible();

  await jobCard(page, 'A-001').hover();
  await page.mouse.wheel(0, 6400);
  await jobCard(page, 'A-102').click();
  await expect(field(page, 'Unit')).toHaveValue('A-102');
  await button(page, 'Back').click();
  await expect(jobCard(page, 'A-102')).toBeInViewport();

  await selectJobs(page);
  await expect(text(page, '503 selected')).toBeVisible();
  expect(await checkbox(page, /^Select Unit/).count()).toBeLessThan(50);
  await expectAccessible(page, 'project-wide');
  await assignJobs(page, 'Ian Installer', crew.date(1));
  await expect(checkbox(page, 'Scheduled (502)')).toBeVisible();
  await expect(text(page, '1 jobs skipped')).toBeVisible();
  expect((await jobsOf(crew, { status: 'scheduled', view: 'upcoming' })).total).toBe(502);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('the Job Editor saves every field, refuses a taken unit and deletes an unstarted job', async ({
    crew,
    phone,
  }) => {
    const job = await crew.addJob({ unitLabel: '1', assignee: null, scheduledDate: null });
    await crew.addJob({ unitLabel: '2' });
    const page = await phone(crew.manager);
    await openProject(page, crew.project.name);
    await jobCard(page, '1').click();
    await field(page, 'Unit').fill('2');
    await choose(page, 'Installer', 'Ian Installer');
    await pickDate(page, 'Date', crew.date(2));
    await field(page, 'Notes for the installer').fill('Dog inside');
    await addTask(page, TASKS.checklist);
    await button(page, 'Save job').click();
    await expect(page.getByRole('alert')).toHaveText('Already in this project: 2');
    await expectAccessible(page, 'job-editor');
    await field(page, 'Unit').fill('3');
    await button(page, 'Save job').click();

    await expect(checkbox(page, 'Scheduled (2)')).toBeVisible();
    expect(await crew.manager.call('GET /jobs/:id', { id: job.id })).toMatchObject({
      unitLabel: '3',
      assigneeId: crew.installer.id,
      scheduledDate: crew.date(2),
      notes: 'Dog inside',
      tasks: [{ id: job.tasks[0]!.id }, TASKS.checklist],
    });

    await jobCard(page, '2').click();
    await button(page, 'Delete job').click();
    await button(page, 'Delete').click();
    await expect(checkbox(page, 'Scheduled (1)')).toBeVisible();
    await selectJobs(page);
    await button(page, 'Assign').click();
    await button(page, 'Assign 1 job').click();
    await expect(page.getByRole('alert')).toHaveText(['Choose an installer', 'Choose a date']);
    await expectAccessible(page, 'assign');
  });

  test('deleting a task that has work on it takes a confirmation and a reason', async ({ crew, phone }) => {
    const job = await crew.finishTasks(await crew.addJob({ tasks: [TASKS.note, TASKS.checklist] }));
    const tasksNow = async () => (await crew.manager.call('GET /jobs/:id', { id: job.id })).tasks;
    const page = await phone(crew.manager);
    await openProject(page, crew.project.name);
    await jobCard(page, job.unitLabel).click();
    await button(page, `Move or delete ${TASKS.note.title}`).click();
    await button(page, 'Delete task').click();
    await button(page, 'Save job').click();
    await expect(text(page, `Saving discards the work on “${TASKS.note.title}”.`)).toBeVisible();
    await expectAccessible(page, 'job-confirm');
    await button(page, 'Save and discard it').click();
    await expect(page.getByRole('alert')).toHaveText('Say why this work goes');
    expect(await tasksNow()).toHaveLength(2);

    await field(page, 'Reason').fill('Added by mistake');
    await button(page, 'Save and discard it').click();
    await expect(jobCard(page, job.unitLabel)).toContainText('1 of 1 task done');
    expect(await tasksNow()).toMatchObject([{ id: job.tasks[1]!.id, status: 'done' }]);
  });
});

test('jobs that need an installer are counted, started ones too, until they are handed on', async ({
  crew,
  phone,
}) => {
  const leaver = await crew.addMember('installer');
  await crew.finishTasks(await crew.addJob({ unitLabel: '1', assignee: leaver }), leaver);
  await crew.finishTasks(await crew.addJob({ unitLabel: '2' }));
  await crew.addJob({ unitLabel: '3', assignee: null });
  await crew.addJob({ unitLabel: '4' });
  await crew.admin.call('DELETE /members/:id', { id: leaver.id });
  const page = await phone(crew.manager);
  await openProject(page, crew.project.name);
  await expect(jobCard(page, '1')).toContainText('Needs reassigning');
  await jobCard(page, '2').click();
  await choose(page, 'Installer', 'Nobody yet');
  await button(page, 'Save job').click();
  await expect(jobCard(page, '2')).toContainText('Needs an installer');
  await expectAccessible(page, 'project-reassign');
  await button(page, 'Back').click();
  await button(page, /3 need an installer/).click();

  await button(page, 'Select them').click();
  await expect(text(page, '3 selected')).toBeVisible();
  await assignJobs(page, 'Ian Installer', crew.date());
  await expect(text(page, /reassign|an installer/)).toHaveCount(0);
  await expect(jobCard(page, '1')).toContainText(/1 of 1 task done\s*Ian Installer/);
});
