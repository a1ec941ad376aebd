import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { describeError, isUnavailableError } from '../../api/describe-error.ts';
import { useRefetchOnReturn } from '../../api/use-refetch-on-return.ts';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { SheetVisibilityContext } from '../../ui/bottom-sheet.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { selectListTrackId, usePlaybackState, useTrackPlayback } from '../playback/use-playback.ts';
import { PlayerPlaceholder } from '../tracks/player-placeholder.tsx';
import { createTrackQueryOptions } from '../tracks/use-track.ts';
import { SongContent } from './song-content.tsx';
import { SongMenu } from './song-menu.tsx';
import { selectStaticTrackFields, type StaticTrackFields } from './static-track-fields.ts';

/**
 * Starts as the route's `trackId`. If that track is playing when the queue advances, it becomes the next id,
 * but only once no sheet is visible, because a sheet acts on the shown track and can hold typed text.
 */
function useShownTrackId(isSheetVisible: boolean): string {
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  const playingId = usePlaybackState(selectListTrackId);
  const [previous, setPrevious] = useState({ shownId: trackId, playingId });
  if (isSheetVisible || playingId === previous.playingId) return previous.shownId;

  const shownId =
    playingId !== null && previous.playingId === previous.shownId ? playingId : previous.shownId;
  setPrevious({ shownId, playingId });
  return shownId;
}

export function SongScreen(): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const trackId = useShownTrackId(isSheetVisible);
  const { isCurrent } = useTrackPlayback(trackId);
  const { data, error, refetch } = useQuery({
    ...createTrackQueryOptions<StaticTrackFields>(api, trackId),
    select: selectStaticTrackFields,
  });
  useRefetchOnReturn(refetch);

  const isUnavailable = isUnavailableError(error);
  const track = isUnavailable ? undefined : data;

  function renderContent(): ReactNode {
    if (track) return <SongContent key={track.id} track={track} />;
    if (isUnavailable)
      return (
        <EmptyState
          title="Song unavailable"
          message="It may have been removed."
          action={{ label: 'Go back', onPress: () => router.back() }}
        />
      );
    if (error)
      return (
        <ErrorState message="Can't load this song" description={describeError(error)} onRetry={refetch} />
      );
    return <PlayerPlaceholder />;
  }

  return (
    <Screen backdrop={<CoverBackdrop url={track?.thumbnailUrl} />}>
      <SheetVisibilityContext value={setIsSheetVisible}>
        <ScreenHeader
          variant="compact"
          title={isCurrent ? 'Now playing' : 'Song'}
          backIcon="collapse"
          onBack={() => router.back()}
          actions={track?.state === 'published' && <SongMenu track={track} />}
        />
        <OfflineBanner message="Full songs need a connection." />
        {renderContent()}
      </SheetVisibilityContext>
    </Screen>
  );
}
