import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { describeError } from '../api/describe-error.ts';
import { useIsOnline } from '../offline/use-is-online.ts';
import { ErrorState } from '../ui/error-state.tsx';
import { RowPlaceholders } from '../ui/row-placeholders.tsx';
import { color } from '../ui/tokens.ts';
import type { PagedList } from './use-paged-list.ts';

export interface PagedListViewProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: PagedList<Item>;
  emptyState: ReactElement;
  /** The failed operation, such as "Can't load these songs". */
  errorMessage: string;
  placeholderThumbnail?: 'cover' | 'avatar';
  /** Replaces the placeholder rows, in a list whose items are not rows. */
  placeholder?: ReactElement;
  /** Refetches the header's queries on pull to refresh. */
  refetchHeader?: () => Promise<unknown>;
}

/** A virtualized list with paging, pull to refresh, and loading, empty and error states. */
export function PagedListView<Item>({
  list,
  emptyState,
  errorMessage,
  placeholderThumbnail,
  placeholder,
  refetchHeader,
  contentContainerStyle,
  ...flashListProps
}: PagedListViewProps<Item>): ReactNode {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([list.refetch(), refetchHeader?.()]);
    setIsRefreshing(false);
  }

  function renderStatus(): ReactElement | null {
    const { items, error, nextCursor } = list;
    if (!items && error)
      return <ErrorState message={errorMessage} description={describeError(error)} onRetry={list.refetch} />;
    if (!items) return placeholder ?? <RowPlaceholders thumbnail={placeholderThumbnail} />;
    if (nextCursor !== null && error)
      return (
        <ErrorState
          message="Can't load more"
          description={describeError(error)}
          onRetry={list.loadNextPage}
        />
      );
    if (nextCursor !== null)
      return placeholder ?? <RowPlaceholders thumbnail={placeholderThumbnail} rowCount={1} />;
    // Offline, `OfflineBanner` already explains the stale rows.
    if (error && isOnline)
      return <ErrorState message="Can't refresh" description={describeError(error)} onRetry={list.refetch} />;
    return items.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      data={list.items}
      ListFooterComponent={renderStatus()}
      // Without rows, the empty or error state is centred in the free height.
      ListFooterComponentStyle={!list.items?.length && styles.growing}
      contentContainerStyle={[styles.growing, contentContainerStyle]}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      // The default would leave a new first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={color.accent}
          colors={[color.accent]}
          progressBackgroundColor={color.surfaceRaised}
        />
      }
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
