import { LIMITS } from '@smart-home/domain/rules/limits';
import type { List } from '@smart-home/domain/schemas/fields';
import { type QueryKey, type QueryMeta, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable } from '@/components/ui/Loaded';

type ReadPage<Item> = (query: { page: number; size?: number }) => Promise<List<Item>>;

export interface PagedList<Item> extends Loadable<Item[]> {
  total: number | undefined;
  loadingMore: boolean;
  loadMore: () => void;
}

/** A server list that grows a page at a time. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  read: ReadPage<Item>,
  meta?: QueryMeta,
): PagedList<Item> {
  const list = useInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => read({ page: pageParam }),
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

export async function everyPage<Item extends { id: string }>(read: ReadPage<Item>): Promise<Item[]> {
  const size = LIMITS.pageSize;
  const first = await read({ page: 1, size });
  const more = Math.max(0, Math.ceil(first.total / size) - 1);
  const rest = await Promise.all(Array.from({ length: more }, (_, index) => read({ page: index + 2, size })));
  // An item added between two reads makes another appear on two pages.
  const items = [first, ...rest].flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
