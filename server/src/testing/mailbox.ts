import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Delivery {
  recipients: string[];
  mail: ParsedMail;
  /** The first address in the text. */
  link: string;
}

export interface Mailbox {
  /** For SMTP_URL. */
  url: string;
  to(email: string): Delivery[];
  stop(): Promise<void>;
}

/** A real SMTP server on a free loopback port. It takes only its own login, and refuses `unknown@…`. */
export async function startMailbox(): Promise<Mailbox> {
  const deliveries: Delivery[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      username === 'crew' && password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong login')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error(`No mailbox for ${address}`) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        const link = /http:\S+/.exec(mail.text ?? '')?.[0] ?? '';
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail, link });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://crew:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    to: (email) => deliveries.filter(({ recipients }) => recipients.includes(email)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
