import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { truncateList } from '../../lists/truncate-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { TrackMenuButton } from '../track-lists/track-menu-button.tsx';
import { TrackRow } from '../track-lists/track-row.tsx';
import { useTrack } from '../tracks/use-track.ts';

interface LikedTrackListProps extends Pick<
  PagedListViewProps<string>,
  'list' | 'emptyState' | 'ListHeaderComponent' | 'refetchHeader'
> {
  /** Limits the rows. The queue still continues through the whole list. */
  maxRowCount?: number;
}

/** The viewer's own likes. */
export function LikedTrackList({ list, maxRowCount, ...listViewProps }: LikedTrackListProps): ReactNode {
  return (
    <PagedListView
      {...listViewProps}
      list={maxRowCount === undefined ? list : truncateList(list, maxRowCount)}
      errorMessage="Can't load your liked songs"
      keyExtractor={(trackId) => trackId}
      renderItem={({ item: trackId }) => (
        <TrackRow
          trackId={trackId}
          list={list}
          trailing={
            <View style={styles.controls}>
              <UnlikeButton trackId={trackId} />
              <TrackMenuButton trackId={trackId} />
            </View>
          }
        />
      )}
    />
  );
}

/** The row leaves the list at once, so a toast offers Undo. */
function UnlikeButton({ trackId }: { trackId: string }): ReactNode {
  const { writeQueue } = useUserServices();
  const showToast = useShowToast();
  const title = useTrack(trackId, (track) => track.title);

  function unlikeTrack(): void {
    writeQueue.enqueueWrite({ kind: 'like', trackId, isLiked: false });
    showToast({
      message: 'Removed from your liked songs',
      action: {
        label: 'Undo',
        onPress: () => writeQueue.enqueueWrite({ kind: 'like', trackId, isLiked: true }),
      },
    });
  }

  return (
    <IconButton
      icon={Heart}
      variant="plain"
      iconColor="accent"
      isIconFilled
      accessibilityLabel={`Unlike ${title}`}
      onPress={unlikeTrack}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
