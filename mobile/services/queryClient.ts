import { type Query, QueryClient } from '@tanstack/react-query';
import { sync } from './device';
import { RequestError } from './sync/requestError';
import { staleLists } from './staleLists';

const LIVE_KEYS = ['jobs', 'projects', 'qa'];

/** Holds the online-only lists. Calls always run, so that with no signal they fail visibly and do not hang. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && error instanceof RequestError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

const isLive = ({ queryKey, state }: Query): boolean =>
  LIVE_KEYS.includes(String(queryKey[0])) || state.status === 'error';

// Cancelling would starve a slow link under steady events. But a fetch that is under way may have
// read before the change, so it is followed by another.
async function refreshLists(): Promise<void> {
  const underWay = queryClient.isFetching({ predicate: isLive }) > 0;
  await queryClient.invalidateQueries({ predicate: isLive }, { cancelRefetch: false });
  if (underWay) await queryClient.invalidateQueries({ predicate: isLive }, { cancelRefetch: false });
}

staleLists.subscribe(() => void refreshLists());

sync.session.subscribe(({ member }, before) => {
  if (before.member && member?.id !== before.member.id) queryClient.clear();
});
