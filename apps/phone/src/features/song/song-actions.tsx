import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { DeleteTrackSheet } from '../tracks/delete-track-sheet.tsx';
import { LikeButton } from '../tracks/like-button.tsx';
import { TrackActionButton } from '../tracks/track-action-button.tsx';
import type { SongDetails } from './song-details.ts';

export function SongActions({ track }: { track: SongDetails }): ReactNode {
  const { viewerId } = useUserServices();
  const isOwner = track.artist.id === viewerId;
  const isPublished = track.state === 'published';

  return (
    <View style={styles.row}>
      {isPublished && <LikeButton trackId={track.id} caption="state" />}
      {isOwner && <OwnerActions track={track} />}
    </View>
  );
}

function OwnerActions({ track }: { track: SongDetails }): ReactNode {
  const router = useRouter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      {track.state !== 'removed' && (
        <TrackActionButton
          label="Edit"
          icon={Pencil}
          onPress={() => router.push(`/tracks/${track.id}/edit`)}
        />
      )}
      <TrackActionButton label="Delete" icon={Trash2} onPress={() => setIsConfirmingDelete(true)} />
      <DeleteTrackSheet
        trackId={track.id}
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        onDeleted={() => router.back()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -8 },
});
