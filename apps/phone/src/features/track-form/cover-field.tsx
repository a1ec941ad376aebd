import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { PickerButtonProps } from '../files/file-picker-button.tsx';
import { CoverPickerButton } from './cover-picker-button.tsx';

const narrowWindowWidth = 360;

interface CoverFieldProps extends Pick<PickerButtonProps, 'onPick'> {
  coverUrl: string | undefined;
  /** Shown above the button. */
  children?: ReactNode;
}

export function CoverField({ coverUrl, onPick, children }: CoverFieldProps): ReactNode {
  const coverSize = useWindowDimensions().width < narrowWindowWidth ? 90 : 120;

  return (
    <View style={styles.row}>
      <CoverArt url={coverUrl} size={coverSize} disc={{ overhang: coverSize / 3, isPlaying: false }} />
      <View style={styles.controls}>
        {children}
        <CoverPickerButton label="Change cover" variant="secondary" onPick={onPick} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controls: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
