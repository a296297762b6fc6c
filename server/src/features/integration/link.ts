import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Context } from '../../context';
import { errors } from '../../http/errors';
import { connectPlatform } from '../../platform/client';
import type { Platform } from '../../platform/platform';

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
    .select('platformKey')
    .where('id', '=', orgId)
    .executeTakeFirst();
  if (!url || !organization?.platformKey) return undefined;
  return compactDecrypt(organization.platformKey, keyFor(context, orgId)).then(
    ({ plaintext }) => connectPlatform({ url, apiKey: Buffer.from(plaintext).toString() }),
    () => undefined,
  );
}

export async function linkedPlatform(context: Context, orgId: string): Promise<Platform> {
  const platform = await findPlatform(context, orgId);
  if (!platform) throw errors.notLinked();
  return platform;
}
