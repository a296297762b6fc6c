import { INVITE_DAYS, SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import type { Role } from '@smart-home/domain/schemas/account';

/** Plain text only, so nothing that a user typed can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
}

export const APP_NAME = 'Smart Home Installation';

const AS_ROLE: Record<Role, string> = { installer: 'an installer', manager: 'a manager', admin: 'an admin' };

export function inviteMessage(to: string, organizationName: string, role: Role, link: string): Message {
  return {
    to,
    subject: `Join ${organizationName} on ${APP_NAME}`,
    text: [
      `You are invited to join ${organizationName} as ${AS_ROLE[role]}. Open this link to choose your name and password:`,
      link,
      `It works once, within ${INVITE_DAYS} days. If you did not expect it, ignore this message.`,
    ].join('\n\n'),
  };
}

export function signInMessage(to: string, link: string): Message {
  return {
    to,
    subject: `Your sign-in link for ${APP_NAME}`,
    text: [
      'Open this link on the phone or computer where you want to sign in:',
      link,
      `It works once, within ${SIGN_IN_LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    ].join('\n\n'),
  };
}
