import type { Handlers } from '../../http/handler';
import { readSignup } from '../auth/setup';

export const healthHandlers = {
  'GET /health': async ({ context }) => {
    await context.checkStorage();
    return {
      status: 'ok',
      ...(await readSignup(context)),
      emailSetUp: context.settings.smtpUrl !== undefined,
    };
  },
} satisfies Handlers;
