import { useNavigation, useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { spacing } from '../../ui/tokens.ts';
import { SendInChatSheet } from '../chat/send-in-chat-sheet.tsx';
import { ReportSheet } from '../reports/report-sheet.tsx';
import { ShareTrackButton } from '../sharing/share-track-button.tsx';
import { Top8Button } from '../top8/top8-button.tsx';
import { DeleteTrackSheet } from '../tracks/delete-track-sheet.tsx';
import { LikeButton } from '../tracks/like-button.tsx';
import { TrackActionButton } from '../tracks/track-action-button.tsx';
import type { StaticTrackFields } from './static-track-fields.ts';

export function SongActions({ track }: { track: StaticTrackFields }): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const { viewerId } = useUserServices();
  const [openSheetName, setOpenSheetName] = useState<'send' | 'report' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  const trackId = track.id;
  const isOwner = track.artist.id === viewerId;

  function closeSongScreen(): void {
    // The user can have left Song while the deletion was pending.
    if (navigation.isFocused()) router.back();
  }

  return (
    <View>
      <View style={styles.row}>
        {track.state === 'published' && (
          <>
            <LikeButton trackId={trackId} caption="state" />
            <Top8Button trackId={trackId} />
            <TrackActionButton label="Send" icon={Send} onPress={() => setOpenSheetName('send')} />
            <ShareTrackButton trackId={trackId} />
          </>
        )}
        {isOwner && track.state !== 'removed' && (
          <TrackActionButton
            label="Edit"
            icon={Pencil}
            onPress={() => router.navigate(`/tracks/${trackId}/edit`)}
          />
        )}
        {isOwner ? (
          <TrackActionButton label="Delete" icon={Trash2} onPress={() => setOpenSheetName('delete')} />
        ) : (
          <TrackActionButton label="Report" icon={Flag} onPress={() => setOpenSheetName('report')} />
        )}
      </View>
      <SendInChatSheet trackId={trackId} isOpen={openSheetName === 'send'} onClose={closeSheet} />
      <ReportSheet target={{ trackId }} isOpen={openSheetName === 'report'} onClose={closeSheet} />
      <DeleteTrackSheet
        trackId={trackId}
        isOpen={openSheetName === 'delete'}
        onClose={closeSheet}
        onDeleted={closeSongScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -spacing.sm },
});
