import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { OUTBOX_FOLDER } from '../runtime/dataFolder';
import { APP_NAME, type Message } from './messages';

export type MailContext = Pick<Context, 'settings' | 'secret' | 'now' | 'log' | 'publicUrl'>;

async function openOutbox({ settings }: MailContext): Promise<string> {
  const folder = join(settings.dataDir, OUTBOX_FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

// A file's name marks its recipient, so that their mail can be deleted with their account.
const markOf = ({ secret }: MailContext, email: string): string =>
  secret.derive('outbox', email).slice(0, 12);
const MARKED = /\.([\w-]{12})\.eml$/;

/** The file is plain UTF-8 (RFC 6532). Nodemailer would encode it, and a link would then fail as copied. */
export async function saveToOutbox(context: MailContext, from: string, message: Message): Promise<void> {
  const date = new Date(context.now());
  const headers = [
    `From: ${APP_NAME} <${from}>`,
    `To: ${message.to}`,
    `Subject: ${message.subject}`,
    `Date: ${date.toUTCString()}`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
  ].map((header) => header.replace(/\s+/g, ' '));
  const mark = message.aboutAccount ? `.${markOf(context, message.to)}` : '';
  const name = `${date.toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}${mark}.eml`;
  const content = [...headers, '', message.text, ''].join('\n');
  await writeFile(join(await openOutbox(context), name), content, { mode: 0o600 });
}

/** Deletes the mail of everyone who has neither an account nor an invite. A failure waits for the hourly run. */
export async function tidyOutbox(context: Context): Promise<void> {
  const { db, log } = context;
  try {
    const folder = await openOutbox(context);
    // Listed first, so that mail to someone who is invited meanwhile is not among them.
    const names = await readdir(folder);
    if (names.length === 0) return;
    const people = await db
      .selectFrom('users')
      .select('email')
      .union(db.selectFrom('invites').select('email'))
      .execute();
    const kept = new Set(people.map(({ email }) => markOf(context, email)));
    for (const name of names) {
      const mark = MARKED.exec(name)?.[1];
      if (mark && !kept.has(mark)) await rm(join(folder, name), { force: true });
    }
  } catch (err) {
    log.warn({ err }, 'Tidying the outbox failed');
  }
}
