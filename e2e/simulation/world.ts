import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backup, restore } from '../../server/src/cli/backup';
import type { MemberClient } from '../../server/src/client/apiClient';
import { createCrew, type Crew, testJpeg } from '../../server/src/testing/crew';
import type { TestServer } from '../../server/src/testing/server';
import { OnlineMember } from './online';
import { Phone } from './phone';

const PICTURES = 64;

export interface World {
  server: TestServer;
  crew: Crew;
  manager: MemberClient;
  /** Signed in: the installer's, a second one of theirs, and a colleague's. */
  phones: Phone[];
  /** Whose each phone is. */
  members: MemberClient[];
  /** No two in one day are alike. */
  jpegs: { next(): Uint8Array };
}

export async function makeWorld(server: TestServer): Promise<World> {
  const crew = await createCrew(server);
  await crew.link();
  const pictures = await Promise.all(Array.from({ length: PICTURES }, (_, at) => testJpeg(8 + at, 8)));
  let taken = 0;
  const jpegs = { next: () => pictures[taken++ % PICTURES]! };
  const installer = new OnlineMember(crew.installer);
  const members = [installer, installer, new OnlineMember(await crew.addMember('installer'))];
  // Next year's jobs, for the cache to give up when storage is full.
  for (const assignee of [...members, members[2], ...members, members[2]]) {
    await crew.addJob({ assignee, scheduledDate: crew.date(400), notes: 'Later. '.repeat(700) });
  }
  const phones = members.map(() => new Phone(server, jpegs.next()));
  await Promise.all(phones.map((phone, index) => phone.signIn(members[index]!)));
  return { server, crew, manager: new OnlineMember(crew.manager), phones, members, jpegs };
}

/** Takes a backup, and gives the function that puts it back. */
export async function takeBackup(server: TestServer): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'smart-home-backup-'));
  await backup(server.settings, folder);
  return () =>
    server.restart(async () => {
      await rm(server.settings.dataDir, { recursive: true });
      await restore(server.settings, folder);
      await rm(folder, { recursive: true });
    });
}
