import type { Page } from '@music-discovery/contract';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useRefetchOnReturn } from '../api/use-refetch-on-return.ts';

/** `cursor` is undefined for the first page. */
export type LoadPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

export interface PagedList<Item> {
  /** Undefined until the first page is loaded or restored. A failed request leaves it unchanged. */
  items: Item[] | undefined;
  error: Error | null;
  /** Null when `items` is complete. */
  nextCursor: string | null;
  loadPage: LoadPage<Item>;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

export function usePagedList<Item>(queryKey: QueryKey, loadPage: LoadPage<Item>): PagedList<Item> {
  const { data, error, isFetching, isRefetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
    // The cache is stored as JSON, which would turn an undefined page parameter into null.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnReturn(refetch);

  async function loadNextPage(): Promise<void> {
    // `fetchNextPage` would cancel a running refetch, and leave the earlier pages out of date.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    // An id can move to a later page between two requests, and must not be listed twice.
    items: data && [...new Set(data.pages.flatMap((page) => page.items))],
    error: isFetching ? null : error,
    nextCursor: data?.pages.at(-1)?.nextCursor ?? null,
    loadPage,
    loadNextPage: () => {
      if (hasNextPage) void loadNextPage();
    },
    refetch,
  };
}
