import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { PublishTrackButton } from '../tracks/publish-track-button.tsx';
import type { StaticTrackFields } from './static-track-fields.ts';

function describeState({ state, removalReason }: StaticTrackFields): ComponentProps<typeof RowLabel> {
  switch (state) {
    case 'processing':
      return { label: 'Cutting your Burst', description: 'Your track goes out in a few seconds.' };
    case 'failed':
      return { label: 'Failed to process', description: 'Your upload is safe. Try again.', color: 'danger' };
    case 'removed':
      return { label: 'Removed after a report', description: `Reason: ${removalReason}`, color: 'danger' };
    default:
      return { label: 'Not published yet', description: 'Only you can see this track.' };
  }
}

/** The state of an unpublished track, which only its owner can load. */
export function PublishStatus({ track }: { track: StaticTrackFields }): ReactNode {
  const labelProps = describeState(track);
  useAnnouncement(labelProps.label);

  return (
    <View style={styles.area}>
      <View style={styles.card}>
        <View style={styles.row}>
          <RowLabel {...labelProps} />
          <PublishTrackButton track={track} />
        </View>
        {track.state === 'processing' && <ProgressBar accessibilityLabel="Processing" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { marginBottom: 'auto' },
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
