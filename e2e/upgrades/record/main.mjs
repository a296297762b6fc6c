import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { makeOrganization } from './organization.mjs';
import { usePhones } from './phones.mjs';
import { backup, PASSWORD, startTestServer } from './release.mjs';

// See server/src/upgrades/README.md.
const SERVER = fileURLToPath(new URL('../../../server/src/upgrades/0.1.0', import.meta.url));
const PHONES = fileURLToPath(new URL('../0.1.0', import.meta.url));
const engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite';

const save = (folder, name, value) => writeFile(join(folder, `${name}.json`), JSON.stringify(value));

async function emptied(folder) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  return folder;
}

async function compressDatabase(folder) {
  const file = join(folder, 'database.sqlite');
  await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
  await rm(file);
}

async function readReplies({ manager }, jobs, moveIns) {
  const replies = {};
  const read = async (path) => (replies[path] = await manager.get(path));
  const photos = {};
  for (const { id } of Object.values(jobs)) {
    const job = await read(`/jobs/${id}`);
    const reviews = job.reviewRound > 0 ? (await read(`/jobs/${id}/reviews`)).items : [];
    const tasks = [...job.tasks, ...reviews.flatMap(({ evidence }) => evidence)];
    for (const photo of tasks.flatMap((task) => task.photos)) {
      if (photo.uploadState !== 'uploaded') continue;
      for (const path of [`/photos/${photo.id}/file`, `/photos/${photo.id}/thumbnail`]) {
        photos[path] = createHash('sha256')
          .update(await manager.get(path))
          .digest('hex');
      }
    }
  }
  for (const id of Object.values(moveIns)) await read(`/move-ins/${id}`);
  for (const path of ['/members', '/properties', '/guides']) await read(path);
  const views = ['today', 'attention', 'upcoming', 'past'].map((view) => `/jobs?view=${view}`);
  for (const path of ['/projects', '/templates', '/jobs', ...views, '/qa/queue', '/qa/blocked']) {
    const { items, total } = await manager.get(path);
    replies[path] = { items: items.map(({ id, taskId }) => ({ id, taskId })), total };
    if (path === '/projects' || path === '/templates')
      for (const { id } of items) await read(`${path}/${id}`);
  }
  return { replies, photos };
}

const server = await startTestServer({ web: true, now: '2027-01-05T15:00:00Z' });
try {
  const organization = await makeOrganization(server);
  const { crew, phoneOwner, facts } = organization;
  const phones = engine === 'sqlite' ? await usePhones(server, organization) : undefined;
  const jobs = { ...organization.jobs, ...phones?.phoneJobs };
  const answers = await readReplies(crew, jobs, facts.moveIns);
  const { admin, manager, installer } = crew;
  const members = {};
  for (const [name, member] of Object.entries({ admin, manager, installer, phoneOwner })) {
    // Renews an access token that has run out.
    await member.get('/guides');
    const { accessToken, refreshToken } = member.session;
    members[name] = { id: member.id, email: member.email, accessToken, refreshToken };
  }

  const folder = await emptied(join(SERVER, engine));
  await save(SERVER, engine, {
    now: new Date(server.clock.now()).toISOString(),
    password: PASSWORD,
    members,
    jobs: Object.fromEntries(Object.entries(jobs).map(([name, { id }]) => [name, id])),
    ...facts,
    ...answers,
  });
  if (phones) {
    await emptied(PHONES);
    for (const [name, stored] of Object.entries(phones.stored)) {
      await save(PHONES, name, { now: new Date().toISOString(), ...stored });
    }
    await backup(server.settings, await emptied(join(SERVER, 'backup')));
    await compressDatabase(join(SERVER, 'backup'));
  }
  await server.restart(async () => {
    await cp(server.settings.dataDir, folder, { recursive: true });
    // The server never reads its outbox.
    await rm(join(folder, 'outbox'), { recursive: true });
    if (engine === 'sqlite') return compressDatabase(folder);
    const dump = execFileSync('pg_dump', [
      '--inserts',
      '--no-owner',
      '--no-acl',
      server.settings.databaseUrl,
    ]);
    // Comments go, and so do the backslash commands that only psql knows.
    await writeFile(join(SERVER, 'postgres.sql'), dump.toString().replace(/^(--.*|\\.*|)\n/gm, ''));
  });
} finally {
  await server.stop();
}
