import { passwordInput } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { type Api, emptyResponse } from '../../http/api';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';

export function passwordRoutes(api: Api, context: Context): void {
  // It does not ask for the old password: this is how someone who signed in by link replaces a forgotten one.
  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Set a new password, and end the other sessions',
        access: 'installer',
        body: passwordInput,
        response: emptyResponse,
      },
    },
    async ({ caller, body }) => {
      const passwordHash = await hashPassword(body.password);
      await write(context, async (tx) => {
        await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
        await endSessions(tx, caller.id, { except: caller.sessionId });
      });
      return {};
    },
  );
}
