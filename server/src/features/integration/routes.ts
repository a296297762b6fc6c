import { organizationSchema } from '@smart-home/domain/schemas/account';
import { type Connection, connectionSchema, integrationInput } from '@smart-home/domain/schemas/integration';
import type { Context } from '../../context';
import { write } from '../../db/write';
import type { Api } from '../../http/api';
import { errors } from '../../http/errors';
import { readOrganization } from '../members/queries';
import { connectPlatform } from '../../platform/client';
import { orFault, PlatformError } from '../../platform/platform';
import { linkedPlatform, sealApiKey } from './link';

const access = 'admin';

export function integrationRoutes(api: Api, context: Context): void {
  async function test(orgId: string, apiKey: string | undefined): Promise<Connection> {
    const url = context.settings.platformUrl;
    if (!url) throw errors.noPlatformAddress();
    const platform = apiKey ? connectPlatform({ url, apiKey }) : await linkedPlatform(context, orgId);
    const account = await orFault(platform.testCredentials());
    if (!(account instanceof PlatformError)) return { ok: true, platformDemo: account.demo };
    if (account.fault === 'unauthorized')
      throw errors.invalidField('apiKey', 'The platform refused this API key');
    throw errors.platformFailed(account.message);
  }

  api.put(
    '/integration',
    {
      schema: {
        summary: 'Link the organization to the platform, if the platform accepts the key',
        access,
        body: integrationInput,
        response: { 200: organizationSchema },
      },
    },
    async ({ caller: { orgId }, body: { apiKey } }) => {
      const { platformDemo } = await test(orgId, apiKey);
      const platformKey = await sealApiKey(context, orgId, apiKey);
      await write(context, (tx) =>
        tx.db
          .updateTable('organizations')
          .set({ platformKey, platformDemo: platformDemo ? 1 : 0 })
          .where('id', '=', orgId)
          .execute(),
      );
      return readOrganization(context, orgId);
    },
  );

  api.post(
    '/integration/test',
    {
      schema: {
        summary: 'Test the given API key, or else the stored one',
        access,
        body: integrationInput.partial().nullish(),
        response: { 200: connectionSchema },
      },
    },
    ({ caller, body }) => test(caller.orgId, body?.apiKey),
  );
}
