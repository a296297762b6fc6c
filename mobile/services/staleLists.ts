import { createStore, type StoreApi } from 'zustand/vanilla';

/** `live` is the lists that follow jobs; `all` adds the team, the properties and the rest. */
type Scope = 'live' | 'all';

/** Is set anew when the server's lists may have changed. It lets react-query stay unloaded until it is needed. */
export const staleLists: StoreApi<{ scope: Scope }> = createStore<{ scope: Scope }>(() => ({
  scope: 'live',
}));

export function markListsStale(scope: Scope = 'live'): void {
  staleLists.setState({ scope });
}
