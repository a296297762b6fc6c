import type { TaskDefinition } from '@smart-home/domain/schemas/taskDefinition';
import { expect, type Page } from '@playwright/test';
import { button, field, heading, openSection, text } from './app';

const TYPE_NAMES = {
  checklist: 'Checklist',
  photo: 'Photo',
  pairing: 'Device pairing',
  note: 'Note',
  move_in: 'Move-in',
};

export const sheet = (page: Page, title: string) => page.getByRole('dialog', { name: title, exact: true });
export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
export const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });
export const picker = (page: Page, label: string) => button(page, new RegExp(`^${label}: `));

export async function choose(page: Page, label: string, option: string) {
  await picker(page, label).click();
  await radio(page, option).click();
}

/** A date such as `2027-03-14`. */
export async function pickDate(page: Page, label: string, date: string) {
  const [year, month, day] = date.split('-').map(Number);
  await picker(page, label).click();
  const shown = await sheet(page, label)
    .getByText(/^[A-Z][a-z]+ \d{4}$/)
    .innerText();
  const opened = new Date(`1 ${shown}`);
  const months = (year! - opened.getFullYear()) * 12 + month! - 1 - opened.getMonth();
  for (let step = 0; step < Math.abs(months); step += 1)
    await button(page, months > 0 ? 'Next' : 'Previous').click();
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${day}`).click();
}

/** In the Template Editor or the Job Editor. */
export async function addTask(page: Page, task: TaskDefinition) {
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(task.title);
  await radio(page, TYPE_NAMES[task.type]).click();
  if (task.type === 'checklist') await field(page, 'Items').fill(task.config.items.join('\n'));
  if (task.type === 'pairing') await field(page, 'Device category').fill(task.config.deviceCategory);
  if (task.type === 'photo') {
    await field(page, 'Fewest photos').fill(String(task.config.minPhotos));
    await field(page, 'Most photos').fill(String(task.config.maxPhotos));
  }
  await button(page, 'Add to list').click();
  await expect(sheet(page, 'New task')).toBeHidden();
}

/** From any screen; ends on Templates. */
export async function makeTemplate(page: Page, name: string, tasks: TaskDefinition[]) {
  await openSection(page, 'Templates');
  await button(page, 'New template').click();
  await field(page, 'Template name').fill(name);
  for (const task of tasks) await addTask(page, task);
  await button(page, 'Save template').click();
  await expect(heading(page, 'Templates')).toBeVisible();
}

interface NewProject {
  name: string;
  deadline: string;
  property: string;
  units: number;
}

/** From any screen, at a new property; ends on Project Detail. */
export async function makeProject(page: Page, { name, deadline, property, units }: NewProject) {
  await openSection(page, 'Projects');
  await button(page, 'New project').click();
  await field(page, 'Project name').fill(name);
  await pickDate(page, 'Deadline', deadline);
  if (await radio(page, 'New property').isVisible()) await radio(page, 'New property').click();
  await field(page, 'Property name').fill(property);
  await field(page, 'Street address').fill('5 Birch Lane');
  await field(page, 'City').fill('Springfield');
  await field(page, 'Number of units').fill(String(units));
  await button(page, 'Create project').click();
  await expect(button(page, 'Add units')).toBeVisible();
}

export async function openProject(page: Page, name: string) {
  await openSection(page, 'Projects');
  await button(page, new RegExp(`^${name}`)).click();
  await expect(button(page, 'Add units')).toBeVisible();
}

// The steps below start and end on Project Detail.

export async function addUnits(page: Page, labels: string[]) {
  await button(page, 'Add units').click();
  await radio(page, 'List').click();
  await field(page, 'Units').fill(labels.join('\n'));
  await button(page, /^Add \d+ units?$/).click();
  await expect(text(page, /^Added \d+ units?$/)).toBeVisible();
}

/** Every job, or those of the given units. */
export async function selectJobs(page: Page, units?: string[]) {
  for (const name of units?.map((unit) => `Select Unit ${unit}`) ?? ['Select all'])
    await checkbox(page, name).check();
}

/** To the selected jobs, which stay selected. */
export async function applyTemplate(page: Page, name: string) {
  await button(page, 'Apply template').click();
  await radio(page, new RegExp(`^${name}`)).click();
  await button(page, /^Apply to \d+ jobs?$/).click();
  await expect(sheet(page, 'Apply template')).toBeHidden();
}

/** The selected jobs. */
export async function assignJobs(page: Page, installer: string, date: string) {
  await button(page, 'Assign').click();
  await choose(page, 'Installer', installer);
  await pickDate(page, 'Date', date);
  await button(page, /^Assign \d+ jobs?$/).click();
  await expect(text(page, /^Assigned \d+ jobs?$/)).toBeVisible();
}
