import { QueryClient } from '@tanstack/react-query';
import { engine } from './device';
import { RequestError } from './engine/requestError';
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

staleLists.subscribe(() => {
  void queryClient.invalidateQueries(
    {
      predicate: ({ queryKey, state }) => LIVE_KEYS.includes(String(queryKey[0])) || state.status === 'error',
    },
    // On a slow link, steady events would otherwise cancel every fetch before it ends.
    { cancelRefetch: false },
  );
});

engine.session.subscribe(({ member }, before) => {
  if (before.member && member?.id !== before.member.id) queryClient.clear();
});
