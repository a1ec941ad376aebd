import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';

/** The visible width of the disc, as a fraction of the cover's. */
const discOverhangRatio = 0.42;
const minCoverSize = 80;

/** Fills the remaining height, up to the size at which the cover and the disc fill the width. */
export function SongCover({ trackId, coverUrl }: { trackId: string; coverUrl: string }): ReactNode {
  const { width } = useWindowDimensions();
  const { isPlaying } = useTrackPlayback(trackId);
  const [coverSize, setCoverSize] = useState<number | null>(null);
  const maxCoverSize = (width - 2 * spacing.gutter) / (1 + discOverhangRatio);

  return (
    <View
      style={[styles.area, { maxHeight: maxCoverSize }]}
      onLayout={(event) => setCoverSize(event.nativeEvent.layout.height)}
    >
      {coverSize !== null && (
        <View style={styles.cover}>
          <CoverArt
            url={coverUrl}
            size={coverSize}
            disc={{ overhang: coverSize * discOverhangRatio, isPlaying }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: minCoverSize },
  cover: { position: 'absolute', alignSelf: 'center' },
});
