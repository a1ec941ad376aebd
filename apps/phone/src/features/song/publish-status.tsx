import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { usePublishTrack } from '../tracks/use-publish-track.ts';
import type { SongDetails } from './song-details.ts';

/** Tells the owner why their track is not published. Nobody else can load such a track. */
export function PublishStatus({ track }: { track: SongDetails }): ReactNode {
  const { publishTrack, isPublishing } = usePublishTrack(track.id);

  return (
    <View style={styles.area}>
      <View aria-live="polite" style={styles.card}>
        {track.state === 'draft' && (
          <View style={styles.row}>
            <RowLabel label="Not published yet" description="Only you can see this track." />
            <Button label="Publish" isLoading={isPublishing} onPress={publishTrack} />
          </View>
        )}
        {track.state === 'processing' && (
          <>
            <View style={styles.row}>
              <RowLabel label="Cutting your Burst" description="Your track goes out in a few seconds." />
            </View>
            <ProgressBar accessibilityLabel="Processing" />
          </>
        )}
        {track.state === 'failed' && (
          <View style={styles.row}>
            <RowLabel
              label="Failed to process"
              color="danger"
              description="Your upload is safe. Try again."
            />
            <Button
              label="Retry"
              variant="inverse"
              icon={RotateCw}
              isLoading={isPublishing}
              onPress={publishTrack}
            />
          </View>
        )}
        {track.state === 'removed' && (
          <View style={styles.row}>
            <RowLabel
              label="Removed after a report"
              color="danger"
              description={`Reason: ${track.removalReason}`}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
