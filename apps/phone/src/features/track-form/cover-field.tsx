import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { FilePickerButton } from '../files/file-picker-button.tsx';
import type { PickHandler } from '../files/use-file-picker.ts';
import { useCoverPicker } from './use-cover-picker.ts';

interface CoverFieldProps {
  coverUrl: string | undefined;
  onPick: PickHandler;
  /** Shown above the button. */
  children?: ReactNode;
}

export function CoverField({ coverUrl, onPick, children }: CoverFieldProps): ReactNode {
  const picker = useCoverPicker(onPick);
  const coverSize = useIsNarrowWindow() ? 90 : 120;

  return (
    <View style={styles.row}>
      <CoverArt url={coverUrl} size={coverSize} disc={{ overhang: coverSize / 3, isPlaying: false }} />
      <View style={styles.controls}>
        {children}
        <FilePickerButton picker={picker} label="Change cover" variant="secondary" icon={ImageIcon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controls: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
