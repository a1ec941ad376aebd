import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../api/describe-error.ts';
import { Button } from '../ui/button.tsx';
import { ErrorState } from '../ui/error-state.tsx';
import { RowPlaceholders } from '../ui/row-placeholders.tsx';
import { Text } from '../ui/text.tsx';
import { size, spacing } from '../ui/tokens.ts';
import type { PagedList } from './use-paged-list.ts';

const placeholderRowCount = 3;

interface SheetListProps<Item> {
  list: PagedList<Item>;
  /** Returns a row with a key and its own gutter. */
  renderItem: (item: Item) => ReactNode;
  emptyMessage: string;
  errorMessage: string;
}

/** A paged list for a `BottomSheet`, whose own scroll view cannot hold a virtualized list. */
export function SheetList<Item>({
  list,
  renderItem,
  emptyMessage,
  errorMessage,
}: SheetListProps<Item>): ReactNode {
  const { items, error, nextCursor } = list;

  return (
    <View style={styles.list}>
      {items?.map(renderItem)}
      {!items && !error && <RowPlaceholders rowCount={placeholderRowCount} />}
      {!items && error && (
        <ErrorState message={errorMessage} description={describeError(error)} onRetry={list.refetch} />
      )}
      {items?.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.footer}>
          {emptyMessage}
        </Text>
      )}
      {nextCursor !== null && (
        <Button
          label={error ? "Can't load more. Retry" : 'Show more'}
          variant="secondary"
          onPress={list.loadNextPage}
          style={styles.footer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: placeholderRowCount * size.row, marginHorizontal: -spacing.gutter },
  footer: { margin: spacing.gutter },
});
