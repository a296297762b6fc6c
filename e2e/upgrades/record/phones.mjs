import { addPhoto, chromium, expect, LAUNCH, PHONE, TASKS, testJpeg, ui } from './release.mjs';

const { button, field, jobCard, openTask, text } = ui;
const visible = (locator) => expect(locator).toBeVisible({ timeout: 30_000 });

/** Uses the release's web app as an installer and as a manager, and gives what each browser then holds. */
export async function usePhones(server, { crew, phoneOwner, jobs }) {
  const browser = await chromium.launch(LAUNCH);
  async function phone({ email }) {
    const page = await (await browser.newContext({ ...PHONE, baseURL: server.url })).newPage();
    await page.goto('/');
    await ui.signIn(page, email);
    await ui.waitForServiceWorker(page);
    return page;
  }
  try {
    const manager = await phone(crew.manager);
    await ui.openSection(manager, 'QA Queue');
    await jobCard(manager, jobs.submitted.unitLabel).click();
    await ui.rejectTask(manager, TASKS.note.title, 'Say which closet');
    await manager.waitForFunction(() => localStorage.verdicts?.includes('which closet'));
    const stored = { manager: await readStorage(manager) };
    await manager.close();

    const add = (unitLabel, tasks) => crew.addJob({ unitLabel, tasks, assignee: phoneOwner });
    const phoneJobs = {
      workedOffline: await add('201', [TASKS.checklist, TASKS.note, TASKS.photo]),
      blockedOffline: await add('202', [TASKS.pairing, TASKS.photo]),
      setAside: await add('203', [TASKS.note, TASKS.photo]),
      replyLost: await add('204', [TASKS.note]),
    };
    await addPhoto(phoneOwner, phoneJobs.blockedOffline.tasks[1], await testJpeg(64, 48, 'olive'));
    const installer = await phone(phoneOwner);
    await haveWorkSetAside(installer, crew, phoneJobs.setAside);
    await loseReply(installer, phoneJobs.replyLost);
    await workOffline(installer, phoneJobs);
    return { phoneJobs, stored: { ...stored, installer: await readStorage(installer) } };
  } finally {
    await browser.close();
  }
}

async function haveWorkSetAside(page, crew, job) {
  await visible(jobCard(page, job.unitLabel));
  await ui.goOffline(page);
  await openTask(page, job, TASKS.note.title);
  await ui.writeNote(page, 'The strike plate needed filing');
  await page.goto('/');
  await openTask(page, job, TASKS.photo.title);
  await queuePhoto(page, 'purple');
  await page.goto('/');
  await crew.manager.patch(`/jobs/${job.id}`, { assigneeId: crew.admin.id });
  await page.context().setOffline(false);
  await visible(button(page, 'Needs a look'));
}

/** The server takes the edit and stores its key, but the phone never hears so. */
async function loseReply(page, job) {
  const delivered = new Promise((resolve) => {
    void page.route('**/api/tasks/*', async (route) => {
      await route.fetch();
      await route.abort();
      resolve();
    });
  });
  await openTask(page, job, TASKS.note.title);
  await page.getByRole('textbox').fill('Sent once');
  await delivered;
  await ui.goOffline(page);
  await page.unrouteAll({ behavior: 'wait' });
  await page.goto('/');
}

async function workOffline(page, { workedOffline, blockedOffline }) {
  await jobCard(page, workedOffline.unitLabel).click();
  await button(page, 'Start job').click();
  for (const name of TASKS.checklist.config.items) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await ui.writeNote(page, 'Hub is behind the “TV” 📺');
  await button(page, 'Done').click();
  await queuePhoto(page, 'red');
  await ui.finishWithQueuedPhotos(page);
  await button(page, 'Submit for QA').click();
  await visible(text(page, 'Waiting to send'));

  await page.goto('/');
  await openTask(page, blockedOffline, TASKS.pairing.title);
  await button(page, 'Troubleshoot').click();
  await page.getByRole('checkbox', { name: 'Reset the lock' }).click();
  await field(page, 'What you found (optional)').fill('The keypad stays dark');
  await button(page, 'Unresolved').click();
  await button(page, 'Save blocker').click();
  await visible(button(page, 'Resume'));

  await page.goto('/');
  await openTask(page, blockedOffline, TASKS.photo.title);
  await button(page, 'Remove photo 1').click();
  await button(page, 'Remove photo').click();
  await queuePhoto(page, 'green');
  await page.goto('/');
}

async function queuePhoto(page, colour) {
  await ui.addPhoto(page, await testJpeg(64, 48, colour));
  await visible(text(page, 'Pending'));
}

async function readStorage(page) {
  const cookies = (await page.context().cookies()).map(({ name, value, path }) => ({ name, value, path }));
  const held = await page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const photos = {};
    if ((await indexedDB.databases()).some(({ name }) => name === 'unsent-photos')) {
      const files = (await result(indexedDB.open('unsent-photos'))).transaction('files').objectStore('files');
      const [ids, blobs] = await Promise.all([result(files.getAllKeys()), result(files.getAll())]);
      for (const [at, blob] of blobs.entries()) {
        photos[ids[at]] = btoa(String.fromCharCode(...new Uint8Array(await blob.arrayBuffer())));
      }
    }
    return { localStorage: Object.fromEntries(Object.entries(localStorage).sort()), photos };
  });
  return { cookies, ...held };
}
