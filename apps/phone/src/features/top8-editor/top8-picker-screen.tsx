import type { ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Top8Button } from '../top8/top8-button.tsx';
import { TrackList } from '../track-lists/track-list.tsx';
import { useLikedTracks } from '../tracks/use-liked-tracks.ts';

/** Fills the Top 8 from the viewer's liked tracks. */
export function Top8PickerScreen(): ReactNode {
  const openInTab = useOpenInTab();
  const list = useLikedTracks(useUserServices().viewerId);

  return (
    <Screen>
      <StackHeader title="Add a liked song" />
      <TrackList
        list={list}
        renderTrailing={(trackId) => <Top8Button trackId={trackId} />}
        emptyState={
          <EmptyState
            title="No liked songs yet"
            message="Tap the star on any song to add it to your Top 8."
            action={{ label: 'Search for a song', onPress: () => openInTab('/explore') }}
          />
        }
      />
    </Screen>
  );
}
