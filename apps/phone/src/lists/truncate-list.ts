import type { PagedList } from './use-paged-list.ts';

/** The first `itemCount` items of `list`, without paging, for a section that has "See all". */
export function truncateList<Item>(list: PagedList<Item>, itemCount: number): PagedList<Item> {
  return { ...list, items: list.items?.slice(0, itemCount), nextCursor: null, loadNextPage: () => undefined };
}
