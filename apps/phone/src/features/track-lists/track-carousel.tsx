import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { ErrorState } from '../../ui/error-state.tsx';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, spacing } from '../../ui/tokens.ts';

const cardGap = spacing.md;
/** The visible part of the third card, which shows that the list scrolls. */
const thirdCardVisibleWidth = 14;

interface TrackCarouselProps {
  list: PagedList<string>;
  errorMessage: string;
  emptyState?: ReactNode;
  /** The height of a card's placeholder, as a multiple of its width. */
  cardHeightRatio: number;
  renderCard: (trackId: string, cardWidth: number) => ReactNode;
}

/** A horizontal paged list of cards, two to a screen, with its loading, empty and error states. */
export function TrackCarousel({
  list,
  errorMessage,
  emptyState,
  cardHeightRatio,
  renderCard,
}: TrackCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  const cardWidth = Math.floor((width - spacing.gutter - 2 * cardGap - thirdCardVisibleWidth) / 2);

  if (!list.items && list.error)
    return (
      <ErrorState message={errorMessage} description={describeError(list.error)} onRetry={list.refetch} />
    );
  if (list.items?.length === 0) return emptyState;
  if (!list.items) {
    return (
      <SkeletonGroup style={styles.placeholders}>
        {[0, 1, 2].map((index) => (
          <Skeleton
            key={index}
            width={cardWidth}
            height={cardWidth * cardHeightRatio}
            borderRadius={radius.field}
          />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <FlashList
      horizontal
      data={list.items}
      keyExtractor={(trackId) => trackId}
      renderItem={({ item: trackId }) => (
        <View style={[styles.card, { width: cardWidth }]}>{renderCard(trackId, cardWidth)}</View>
      )}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  placeholders: {
    flexDirection: 'row',
    gap: cardGap,
    paddingLeft: spacing.gutter,
    paddingBottom: spacing.sm,
    overflow: 'hidden',
  },
  content: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter - cardGap },
  card: { flexGrow: 1, marginRight: cardGap, paddingBottom: spacing.sm },
});
