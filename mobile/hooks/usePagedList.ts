import type { List } from '@smart-home/domain/schemas/fields';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable } from '@/components/ui/Loaded';
import { api } from '@/services/http';

export interface PagedList<Item> extends Loadable<Item[]> {
  total: number | undefined;
  loadingMore: boolean;
  loadMore: () => void;
}

/** A server list that grows a page at a time. `key` decides which events refresh it. */
export function usePagedList<Item>(
  key: string,
  path: string,
  query: Record<string, string | number | undefined> = {},
): PagedList<Item> {
  const list = useInfiniteQuery({
    queryKey: [key, path, query],
    queryFn: ({ pageParam }) => api.get<List<Item>>(path, { ...query, page: pageParam }),
    initialPageParam: 1,
    getNextPageParam: (last, pages) => {
      const loaded = pages.reduce((sum, { items }) => sum + items.length, 0);
      return last.items.length > 0 && loaded < last.total ? pages.length + 1 : undefined;
    },
  });
  const pages = list.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap(({ items }) => items), [pages]),
    total: pages?.[0]?.total,
    error: list.error,
    refetch: list.refetch,
    loadingMore: list.isFetchingNextPage,
    loadMore: () => {
      if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
    },
  };
}
