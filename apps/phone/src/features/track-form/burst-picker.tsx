import { clampBurstStartMs, limits, waveformIntervalMs, type UploadAudio } from '@music-discovery/contract';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { FieldLabel } from '../../ui/field-label.tsx';
import { formatDuration } from '../../ui/format.ts';
import { InlineError } from '../../ui/inline-error.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { Waveform } from '../../ui/waveform.tsx';
import { useBurstPreview } from '../playback/use-burst-preview.ts';
import { BurstWindow } from './burst-window.tsx';
import { TimeAxis } from './time-axis.tsx';

interface BurstPickerProps {
  audio: UploadAudio;
  title: string;
  coverUrl: string | undefined;
  burstStartMs: number;
  onChange: (burstStartMs: number) => void;
}

export function BurstPicker({ audio, title, coverUrl, burstStartMs, onChange }: BurstPickerProps): ReactNode {
  const { profile } = useCurrentUser();
  // On the smallest phones, a full-size card would push the window below the footer.
  const isNarrow = useIsNarrowWindow();
  const preview = useBurstPreview(audio.previewUrl);
  const isPlaying = preview.status === 'playing';
  const [draggedStartMs, setDraggedStartMs] = useState<number | null>(null);
  const startMs = draggedStartMs ?? burstStartMs;
  const endMs = startMs + limits.burstDurationMs;
  const startText = `Starts at ${formatDuration(startMs)}`;

  function moveBurst(requestedStartMs: number): void {
    const clampedStartMs = clampBurstStartMs(requestedStartMs, audio.durationMs);
    setDraggedStartMs(null);
    onChange(clampedStartMs);
    if (isPlaying) preview.playPreview(clampedStartMs);
  }

  function stepBurst(secondCount: number): void {
    moveBurst((Math.floor(burstStartMs / 1000) + secondCount) * 1000);
  }

  return (
    <>
      <View style={styles.card}>
        <View style={styles.row}>
          <CoverArt url={coverUrl} size={isNarrow ? size.touchTarget : size.thumbnail} />
          <RowLabel label={title} description={profile?.displayName} numberOfLines={1} />
          <Button
            label={isPlaying ? 'Stop' : 'Preview'}
            variant="inverse"
            icon={isPlaying ? Square : Play}
            isIconFilled
            onPress={() => (isPlaying ? preview.stopPreview() : preview.playPreview(startMs))}
          />
        </View>
        <Waveform
          peaks={audio.waveformPeaks.slice(startMs / waveformIntervalMs, endMs / waveformIntervalMs)}
          height={isNarrow ? 32 : 80}
          barWidth={5}
          barColor={isPlaying ? 'waveformInactive' : 'accent'}
          progress={preview.progress}
        />
        <TimeAxis startMs={startMs} endMs={endMs} />
        {preview.status === 'failed' && (
          <InlineError message="Can't play the preview. Check your connection and try again." />
        )}
      </View>

      <View style={styles.wholeTrack}>
        <FieldLabel label="Whole track" hint="Drag the window" />
        <BurstWindow
          audio={audio}
          burstStartMs={startMs}
          onDrag={setDraggedStartMs}
          onDrop={moveBurst}
          onStep={stepBurst}
        />
      </View>

      <View style={styles.row}>
        <Button
          label="−1 s"
          accessibilityLabel="1 second earlier"
          aria-valuetext={startText}
          variant="secondary"
          size="large"
          onPress={() => stepBurst(-1)}
        />
        <View style={styles.range}>
          <Text variant="title" align="center" isTabular>
            {`${formatDuration(startMs)} – ${formatDuration(endMs)}`}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            Always 15 seconds
          </Text>
        </View>
        <Button
          label="+1 s"
          accessibilityLabel="1 second later"
          aria-valuetext={startText}
          variant="secondary"
          size="large"
          onPress={() => stepBurst(1)}
        />
      </View>

      <Button
        label="Use suggested part"
        aria-valuetext={startText}
        variant="secondary"
        icon={Zap}
        isIconFilled
        onPress={() => moveBurst(audio.suggestedBurstStartMs)}
        style={styles.suggestion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wholeTrack: { gap: spacing.md },
  range: { flex: 1, marginHorizontal: -spacing.md },
  suggestion: { alignSelf: 'center' },
});
