import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import { connectPlatform } from '../../platform/client';
import type { Platform, PlatformFeature } from '../../platform/platform';
import { organizationChanged } from '../organizations/changed';

// Each organization has a key of its own, so one's stored credentials are useless in another's row.
const keyFor = (context: Context, orgId: string): Buffer => context.secret.key(`platform key ${orgId}`);

export function sealApiKey(context: Context, orgId: string, apiKey: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(apiKey))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFor(context, orgId));
}

/** Undefined when the organization is not linked, or was linked under another APP_SECRET. */
export async function findPlatform(context: Context, orgId: string): Promise<Platform | undefined> {
  const url = context.settings.platformUrl;
  const organization = await context.db
    .selectFrom('organizations')
    .select(['platformKey', 'platformKeyRefused'])
    .where('id', '=', orgId)
    .executeTakeFirst();
  const platformKey = organization?.platformKey;
  if (!url || !platformKey) return undefined;

  let worked = organization.platformKeyRefused === 0;
  async function onKeyChecked(works: boolean): Promise<void> {
    if (works === worked) return;
    worked = works;
    await write(context, async (tx) => {
      await tx.db
        .updateTable('organizations')
        .set({ platformKeyRefused: works ? 0 : 1 })
        // An admin may have replaced the key during the call.
        .where((eb) => eb.and({ id: orgId, platformKey }))
        .execute();
      organizationChanged(tx, orgId);
    });
  }

  return compactDecrypt(platformKey, keyFor(context, orgId)).then(
    ({ plaintext }) => connectPlatform({ url, apiKey: Buffer.from(plaintext).toString(), onKeyChecked }),
    () => onKeyChecked(false).then(() => undefined),
  );
}

export async function linkedPlatform(context: Context, orgId: string): Promise<Platform> {
  const platform = await findPlatform(context, orgId);
  if (!platform) throw errors.notLinked();
  return platform;
}

/** Asked at each use, since features are seldom needed and an adapter can gain them at any time. */
export async function offers(platform: Platform, feature: PlatformFeature): Promise<boolean> {
  return (await platform.testCredentials()).features.includes(feature);
}
