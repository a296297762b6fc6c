import type { Handlers } from '../../http/handler';
import { isSignupOpen } from '../auth/registration';

export const healthHandlers = {
  'GET /health': async ({ context }) => {
    await context.checkStorage();
    return {
      status: 'ok',
      signupOpen: await isSignupOpen(context),
      emailSetUp: context.settings.smtpUrl !== undefined,
    };
  },
} satisfies Handlers;
