import type { Input, RouteName } from '@smart-home/domain/api/call';
import { type Query, QueryClient } from '@tanstack/react-query';
import { sync } from '@/services/device';
import { staleLists } from '@/services/staleLists';
import { RequestError } from '@/services/sync/requestError';

export type Body<Name extends RouteName> = Input<Name> extends { body: infer Fields } ? Fields : never;

/** The `meta` of a query that is fetched again when the server announces a change. */
export const LIVE = { live: true };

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

/** Resolves once the queries on screen whose keys begin with these names are fetched again. */
export async function invalidate(...names: string[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}

const isLive = ({ meta, state }: Query): boolean => meta === LIVE || state.status === 'error';
const mayChange = ({ observers }: Query): boolean =>
  !observers.some(({ options }) => options.staleTime === Infinity);

// A fetch under way is not cancelled, or steady events would keep a slow link from ever finishing one.
// It may have read before the change, so another follows it.
async function refreshLists(predicate: (query: Query) => boolean): Promise<void> {
  const underWay = queryClient.isFetching({ predicate }) > 0;
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  if (underWay) await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

staleLists.subscribe(({ scope }) => void refreshLists(scope === 'all' ? mayChange : isLive));

sync.session.subscribe(({ member }, before) => {
  if (before.member && member?.id !== before.member.id) queryClient.clear();
});
