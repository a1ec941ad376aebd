import type { Track } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { PublishTrackButton } from '../tracks/publish-track-button.tsx';
import { createTrackQueryOptions } from '../tracks/use-track.ts';
import { StatusRow, type RowStatus } from './status-row.tsx';

function describeTrackState({ state, removalReason }: Track): RowStatus {
  switch (state) {
    case 'draft':
      return { text: 'Not published yet', icon: Pencil };
    case 'processing':
      return { text: 'Processing · cutting your Burst', progress: {} };
    case 'published':
      return { text: 'Published' };
    case 'failed':
      return { text: 'Failed to process', icon: CircleAlert, isError: true };
    case 'removed':
      return { text: `Removed after a report: ${removalReason}`, icon: CircleAlert, isError: true };
  }
}

export function UnpublishedTrackRow({ trackId }: { trackId: string }): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const { data: track } = useQuery(createTrackQueryOptions(api, trackId));
  if (!track) return null;

  return (
    <StatusRow
      title={track.title}
      coverUrl={track.state === 'removed' ? undefined : track.thumbnailUrl}
      status={describeTrackState(track)}
      onPress={() => router.navigate(`/tracks/${trackId}`)}
      button={<PublishTrackButton track={track} />}
    />
  );
}
