import { createStore, type StoreApi } from 'zustand/vanilla';

/** Counts the times that the server's lists may have changed. It lets react-query stay unloaded until it is needed. */
export const staleLists: StoreApi<number> = createStore(() => 0);

export function markListsStale(): void {
  staleLists.setState((count) => count + 1);
}
