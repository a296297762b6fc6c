import { button, field, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/fixtures';
import { checkbox, openProject, picker, radio, sheet } from '../support/planning';

const RENT_ROLL = 'Unit\tPlan\tSq Ft\tRent\n101\tA1\t640\t1,450.00\n102\tB2\t910\t1,875.00\n';
const WHICH = 'Which column holds the units.';

test('a pasted table gives one column, a list is previewed, and too many units are questioned', async ({
  crew,
  phone,
}) => {
  await crew.addJob({ unitLabel: '4b' });
  await crew.manager.call('PATCH /properties/:id', { id: crew.project.propertyId, body: { unitCount: 4 } });
  const page = await phone(crew.manager);
  const previewed = button(page, /^Leave out/);
  const units = async () =>
    (await crew.manager.call('GET /jobs', { query: {} })).items.map(({ unitLabel }) => unitLabel);
  await openProject(page, crew.project.name);
  await button(page, 'Add units').click();
  await field(page, 'Unit').fill('4B');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('Already in this project');
  await expectAccessible(page, 'add-one');
  await radio(page, 'List').click();

  await test.step('a heading names the column, and titles and totals are skipped', async () => {
    await field(page, 'Units').fill(`Maple Court rent roll\n${RENT_ROLL}Total\t\t1550\t3,325.00`);
    await expect(previewed).toHaveText(['101', '102']);
    await expectAccessible(page, 'add-rent-roll');
    await field(page, 'Units').fill('Bldg A, Apt 1\nBldg A, Apt 2');
    await expect(previewed).toHaveText(['Bldg A, Apt 1', 'Bldg A, Apt 2']);
  });

  await test.step('with no such heading it asks', async () => {
    await field(page, 'Units').fill('Mei Lin\t201\t640\nAl Roy\t202\t910');
    await button(page, 'Add').click();
    await expect(page.getByRole('alert')).toHaveText('This has several columns. Choose one.');
    await picker(page, WHICH).click();
    await expectAccessible(page, 'add-which-column');
    await radio(page, /^Column 2/).click();
    await expect(previewed).toHaveText(['201', '202']);
  });

  await field(page, 'Units').fill('Unit\r\n101\r\n102\u00a0\r\n0103\t104\r\n102\r\n4B\r\nVacant\r\n');
  await expect(text(page, 'No number, so perhaps not a unit: Vacant')).toBeVisible();
  await button(page, 'Leave out 101').click();
  await button(page, 'Put back').click();
  await button(page, 'Leave it out').click();
  await expect(previewed).toHaveText(['101', '102', '0103', '104']);
  await expect(text(page, 'Repeated, and added once: 102')).toBeVisible();
  await expect(text(page, 'Already in this project: 4B')).toBeVisible();
  await expectAccessible(page, 'add-list');

  await button(page, 'Add 4 units').dblclick();
  await expect(sheet(page, 'More units than the property has')).toContainText(
    'Maple Court has 4 units, and this project would have 5.',
  );
  await expectAccessible(page, 'add-too-many');
  expect(await units()).toEqual(['4b']);
  await button(page, 'Add them anyway').click();
  await expect(checkbox(page, 'Unassigned (4)')).toBeVisible();
  expect(await units()).toEqual(['4b', '101', '102', '0103', '104']);
  await expectAccessible(page, 'project');
});
