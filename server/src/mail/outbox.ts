import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Context } from '../context';
import { OUTBOX_FOLDER } from '../runtime/dataFolder';

export type MailContext = Pick<Context, 'settings' | 'secret' | 'now' | 'log' | 'publicUrl'>;

async function openOutbox({ settings }: MailContext): Promise<string> {
  const folder = join(settings.dataDir, OUTBOX_FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

// Marks a file's recipient, so that their mail can be deleted with their account.
const endingFor = ({ secret }: MailContext, email: string): string =>
  `.${secret.derive('outbox', email).slice(0, 12)}.eml`;

export async function saveToOutbox(
  context: MailContext,
  to: string,
  message: Buffer | Readable,
): Promise<void> {
  const time = new Date(context.now()).toISOString().replaceAll(':', '-');
  const name = `${time}-${randomUUID().slice(0, 8)}${endingFor(context, to)}`;
  await writeFile(join(await openOutbox(context), name), message, { mode: 0o600 });
}

export async function emptyOutboxOf(context: MailContext, email: string): Promise<void> {
  const folder = await openOutbox(context);
  const ending = endingFor(context, email);
  for (const name of await readdir(folder)) {
    if (name.endsWith(ending)) await rm(join(folder, name), { force: true });
  }
}
