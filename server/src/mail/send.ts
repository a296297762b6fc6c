import { createTransport } from 'nodemailer';
import { APP_NAME, type Message } from './messages';
import { type MailContext, saveToOutbox } from './outbox';

/** An admin waits for the invite's mail, so a silent server must not hold the reply for long. */
const PATIENCE_MS = 8_000;

/** True when a mail server took the message. */
export async function sendMail(context: MailContext, message: Message): Promise<boolean> {
  return (await deliver(context, message)) === 'sent';
}

/** A failure is logged, never thrown. */
export async function deliver(
  context: MailContext,
  message: Message,
): Promise<'sent' | 'in outbox' | 'failed'> {
  const { to, subject, text } = message;
  const { smtpUrl, mailFrom = `no-reply@${new URL(context.publicUrl()).hostname}` } = context.settings;
  // As objects, addresses are never parsed into several.
  const mail = { from: { name: APP_NAME, address: mailFrom }, to: { name: '', address: to }, subject, text };
  try {
    if (!smtpUrl) {
      await saveToOutbox(context, mailFrom, message);
      return 'in outbox';
    }
    await createTransport({
      url: smtpUrl,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    }).sendMail(mail);
    return 'sent';
  } catch (error) {
    // The mail server's own words can quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    context.log.warn({ code, responseCode }, 'Sending mail failed');
    return 'failed';
  }
}
