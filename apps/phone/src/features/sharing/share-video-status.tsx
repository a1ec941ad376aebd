import type { Track } from '@music-discovery/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NetworkError } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/describe-error.ts';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { prepareShareVideo, VideoTimeoutError } from './prepare-share-video.ts';
import type { DownloadedFile } from './sharing.ts';

/** The height of the progress view, which the error view keeps so that the buttons below do not move. */
const statusHeight = 60;

export const videoDisabledMessage = 'The artist has turned off videos for this song.';

function describeVideoError(error: unknown, isOnline: boolean): string {
  if (hasErrorCode(error, 'forbidden')) return videoDisabledMessage;
  if (hasErrorCode(error, 'not_found')) return 'This song is no longer available.';
  if (!isOnline || error instanceof NetworkError)
    return 'The video needs a connection. Share the link instead.';
  if (error instanceof VideoTimeoutError) return 'The video is taking too long. Share the link instead.';
  return "We couldn't make the video. Share the link instead.";
}

interface ShareVideoStatusProps {
  track: Track;
  /** False cancels the preparation. */
  isActive: boolean;
  onReady: (video: DownloadedFile) => void;
}

/** Prepares the track's share video, and shows the progress or the failure. */
export function ShareVideoStatus({ track, isActive, onReady }: ShareVideoStatusProps): ReactNode {
  const { deviceStatus, sharing } = useDependencies();
  const { api } = useUserServices();
  const { isForeground, isOnline } = useStore(deviceStatus);
  const [error, setError] = useState<unknown>(null);

  // An app in the background cannot open the system share sheet.
  const isPreparing = isActive && isForeground && error === null;
  const prepareVideo = useEffectEvent((signal: AbortSignal) =>
    prepareShareVideo({ api, sharing }, track, signal),
  );
  const handleReady = useEffectEvent(onReady);

  useEffect(() => {
    if (!isPreparing) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    prepareVideo(signal).then(
      (video) => {
        if (!signal.aborted) handleReady(video);
      },
      (cause: unknown) => {
        if (!signal.aborted) setError(cause);
      },
    );
    return () => abortController.abort();
  }, [isPreparing]);

  if (error !== null) {
    return (
      <View style={[styles.row, styles.status]}>
        <View style={styles.message}>
          <InlineError message={describeVideoError(error, isOnline)} />
        </View>
        <Button label="Retry" variant="outline" onPress={() => setError(null)} />
      </View>
    );
  }

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.message}>
          Preparing video…
        </Text>
        <Text variant="caption" color="textSecondary">
          15-second clip
        </Text>
      </View>
      <ProgressBar accessibilityLabel="Preparing video" />
      <Text variant="caption" color="textSecondary">
        Your sharing options open as soon as it's ready.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, minHeight: statusHeight, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
