import { NOT_LINKED } from '@smart-home/domain/rules/pairing';
import { useOnline } from '@/hooks/useSync';
import { useOrganization } from '@/stores/session';

/** Why nothing can be sent to the platform now, if anything stands in the way. */
export function usePlatformObstacle(): string | undefined {
  const online = useOnline();
  const { platformLinked } = useOrganization();
  if (!online) return 'Connect to pair';
  return platformLinked ? undefined : NOT_LINKED;
}
