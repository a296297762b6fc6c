import { INVITE_DAYS, RECOVERY_MINUTES, SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import type { Role } from '@smart-home/domain/schemas/account';

/** Plain text only, so nothing that a user typed can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
  /** Its copy in the outbox is deleted with the recipient's account or invite. */
  aboutAccount?: boolean;
}

export const APP_NAME = 'Smart Home Installation';

const AS_ROLE: Record<Role, string> = { installer: 'an installer', manager: 'a manager', admin: 'an admin' };

function accountMessage(to: string, subject: string, paragraphs: string[]): Message {
  return { to, subject, text: paragraphs.join('\n\n'), aboutAccount: true };
}

export function inviteMessage(to: string, organizationName: string, role: Role, link: string): Message {
  return accountMessage(to, `Join ${organizationName} on ${APP_NAME}`, [
    `You are invited to join ${organizationName} as ${AS_ROLE[role]}. Open this link to choose your name and password:`,
    link,
    `It works once, within ${INVITE_DAYS} days. If you did not expect it, ignore this message.`,
  ]);
}

export function signInMessage(to: string, link: string): Message {
  return accountMessage(to, `Your sign-in link for ${APP_NAME}`, [
    'Open this link on the phone or computer where you want to sign in:',
    link,
    `It works once, within ${SIGN_IN_LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    `If you have forgotten your password, set a new one on Profile within ${RECOVERY_MINUTES} minutes of signing in.`,
  ]);
}

export function passwordChangedMessage(to: string, signInPage: string): Message {
  return accountMessage(to, `Your password for ${APP_NAME} was changed`, [
    'Your password was just changed, and your other phones and computers were signed out.',
    'If that was not you, open this page and choose "Send me a link instead":',
    signInPage,
    'Then set a new password on Profile, which signs everyone else out, and tell your admin.',
  ]);
}
