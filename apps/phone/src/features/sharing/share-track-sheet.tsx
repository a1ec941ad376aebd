import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTrack } from '../tracks/use-track.ts';
import { ShareVideoPreview } from './share-video-preview.tsx';
import { ShareVideoStatus, videoDisabledMessage } from './share-video-status.tsx';
import { useShareErrorToast } from './use-share-error-toast.ts';

interface ShareTrackSheetProps {
  trackId: string;
  isOpen: boolean;
  onClose: () => void;
  onSendInChat: () => void;
}

export function ShareTrackSheet({ trackId, isOpen, onClose, onSendInChat }: ShareTrackSheetProps): ReactNode {
  const { sharing } = useDependencies();
  const { recordEvent } = useUserServices();
  const showToast = useShowToast();
  const showErrorToast = useShareErrorToast();
  const track = useTrack(trackId);
  if (!track) return null;

  /** On iOS an open sheet would cover the system share sheet. */
  const closeAndShare = (shareTrack: () => Promise<void>): void => {
    onClose();
    recordEvent('share', track);
    shareTrack().catch(showErrorToast);
  };

  const copyLink = async (): Promise<void> => {
    await sharing.copyText(track.shareUrl);
    showToast({ message: 'Link copied' });
  };

  const footer = (
    <>
      {track.isShareVideoEnabled && (
        <ShareVideoStatus
          track={track}
          isActive={isOpen}
          onReady={(video) => closeAndShare(() => sharing.shareFile(video))}
        />
      )}
      <View style={styles.actions}>
        <Button
          label="Send in chat"
          variant="secondary"
          icon={Send}
          onPress={onSendInChat}
          style={styles.action}
        />
        <Button
          label="Copy link"
          variant="secondary"
          icon={Copy}
          onPress={() => closeAndShare(copyLink)}
          style={styles.action}
        />
      </View>
      <Button
        label="Share link only"
        size="large"
        icon={Link}
        onPress={() => closeAndShare(() => sharing.shareLink(track.shareUrl))}
      />
    </>
  );

  return (
    <BottomSheet title="Share this Burst" isOpen={isOpen} onClose={onClose} footer={footer}>
      {track.isShareVideoEnabled ? (
        <ShareVideoPreview track={track} />
      ) : (
        <Text color="textSecondary">{videoDisabledMessage}</Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
