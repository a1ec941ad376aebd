import type { PagedList } from './use-paged-list.ts';

interface PendingChange {
  id: string;
  isIncluded: boolean;
}

/** Applies unsent `changes`, which are oldest first, to a list that is newest first. */
export function applyPendingChanges(list: PagedList<string>, changes: PendingChange[]): PagedList<string> {
  const unchangedIds = list.items?.filter((id) => changes.every((change) => change.id !== id));
  const addedIds = changes.filter((change) => change.isIncluded).map((change) => change.id);
  const items = addedIds.length === 0 ? unchangedIds : [...addedIds.reverse(), ...(unchangedIds ?? [])];
  return { ...list, items };
}
