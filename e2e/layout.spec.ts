import { editTask } from '../server/src/client/actions';
import { TASKS } from '../server/src/testing/crew';
import { openSection } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { visit } from './support/network';
import { picker } from './support/planning';

const LONG = 'The Residences at Northumberland-Featherstonehaugh Waterfront';

const VIEWS = {
  narrow: { width: 320, height: 568, textScale: 1 },
  'large-text': { width: 390, height: 844, textScale: 1.5 },
  desk: { width: 1280, height: 800, textScale: 1 },
};

// Filter chips scroll sideways on purpose.
function cutOff() {
  return [...document.querySelectorAll('[dir=auto], [role=button]')]
    .filter((element) => element.checkVisibility() && !element.closest('[role=radiogroup]'))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

for (const [view, { textScale, ...viewport }] of Object.entries(VIEWS)) {
  test(`long names fit every screen: ${view}`, async ({ crew, phone }) => {
    test.slow();
    await crew.link();
    const admin = await crew.addMember('admin', 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff');
    const project = await crew.addProject(LONG);
    const tasks = Object.values(TASKS).map((task) => ({
      ...task,
      title: `${task.title} behind the second bedroom’s walk-in closet`,
    }));
    const template = await admin.call('POST /templates', { body: { name: LONG, tasks } });
    const addJob = (unitLabel, more = {}) =>
      crew.addJob({ project, tasks, unitLabel, assignee: admin, notes: LONG, ...more });
    const open = await addJob('Penthouse-North-Tower-2301');
    await editTask(admin, open.tasks[3], { reviewRound: 0, status: 'blocked', blockReason: LONG });
    await addJob('Penthouse-North-Tower-2302', { scheduledDate: crew.date(1) });
    const [submitted, rejected, approved] = [
      await addJob('Penthouse-North-Tower-2303'),
      await addJob('4'),
      await addJob('5'),
    ];
    for (const job of [submitted, rejected, approved]) await crew.submit(job, admin);
    await crew.review(rejected, { [rejected.tasks[1].id]: `${LONG}. `.repeat(4) });
    await crew.review(approved);

    const task = (job, index) => `/jobs/${job.id}/tasks/${job.tasks[index].id}`;
    const screens = {
      today: '/',
      job: `/jobs/${open.id}`,
      checklist: task(open, 0),
      pairing: task(open, 2),
      blocked: task(open, 3),
      rework: task(rejected, 1),
      'move-in': task(approved, 4),
      troubleshoot: `/jobs/${open.id}/troubleshoot/${open.tasks[2].id}`,
      queue: '/qa',
      review: `/qa/${submitted.id}`,
      schedule: '/schedule',
      projects: '/projects',
      project: `/projects/${project.id}`,
      'job-editor': `/projects/${project.id}/jobs/${open.id}`,
      template: `/templates/${template.id}`,
      team: '/team',
      integration: '/integration',
      profile: '/profile',
    };
    const page = await phone(admin, { viewport });
    for (const [name, path] of Object.entries(screens)) {
      await visit(page, path);
      await page.addStyleTag({
        content: `div[dir=auto], :is(h1, h2, h3)[dir=auto], input, textarea { zoom: ${textScale} }`,
      });
      await expect(page.getByRole('main').locator('[dir=auto]').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expect(page).toHaveURL(path);
      await expectAccessible(page, `${view}-${name}`);
      expect.soft(await page.evaluate(cutOff), name).toEqual([]);
    }
  });
}

test('at a desk, every chip is in view, and the calendar rings the organization’s today', async ({
  crew,
  phone,
}) => {
  const towers = ['North', 'South', 'East', 'West'].map((tower) => `${tower} ${LONG}`);
  for (const tower of towers)
    await crew.addJob({ project: await crew.addProject(tower), scheduledDate: crew.date(1) });
  const page = await phone(crew.manager, { viewport: { width: 1280, height: 800 }, movableClock: true });
  await openSection(page, 'Schedule');
  for (const name of towers) await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'desk-chips');

  // The app goes by the server's clock, and the calendar library by the phone's.
  await page.clock.setSystemTime(Date.parse(`${crew.date(2)}T12:00:00Z`));
  const today = crew.date();
  const sameMonth = `${today.slice(0, 8)}${today.endsWith('28') ? 27 : 28}`;
  const job = await crew.addJob({ scheduledDate: sameMonth });
  await visit(page, `/projects/${job.projectId}/jobs/${job.id}`);
  await picker(page, 'Date').click();
  await expect(page.getByTestId('today-ring')).toHaveText(String(Number(today.slice(8))));
  await expectAccessible(page, 'desk-calendar');
});
