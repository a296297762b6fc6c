import type { Connection } from '@smart-home/domain/schemas/integration';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import type { Handlers } from '../../http/handler';
import { connectPlatform } from '../../platform/client';
import { orFault, PlatformError } from '../../platform/platform';
import { organizationChanged } from '../organizations/changed';
import { readOrganization } from '../organizations/queries';
import { linkedPlatform, sealApiKey } from './link';

export const integrationHandlers = {
  'PUT /integration': async ({ context, caller: { orgId }, body: { apiKey } }) => {
    const { platformDemo } = await testKey(context, orgId, apiKey);
    const platformKey = await sealApiKey(context, orgId, apiKey);
    await write(context, async (tx) => {
      await tx.db
        .updateTable('organizations')
        .set({ platformKey, platformKeyRefused: 0, platformDemo: platformDemo ? 1 : 0 })
        .where('id', '=', orgId)
        .execute();
      organizationChanged(tx, orgId);
    });
    return readOrganization(context, orgId);
  },

  'POST /integration/test': ({ context, caller, body }) => testKey(context, caller.orgId, body?.apiKey),
} satisfies Handlers;

async function testKey(context: Context, orgId: string, apiKey: string | undefined): Promise<Connection> {
  const url = context.settings.platformUrl;
  if (!url) throw errors.noPlatformAddress();
  const platform = apiKey ? connectPlatform({ url, apiKey }) : await linkedPlatform(context, orgId);
  const account = await orFault(platform.testCredentials());
  if (!(account instanceof PlatformError)) return { ok: true, platformDemo: account.demo };
  if (account.fault === 'unauthorized')
    throw errors.invalidField('apiKey', 'The platform refused this API key');
  throw errors.platformFailed(account.message);
}
