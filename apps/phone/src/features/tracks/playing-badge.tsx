import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size } from '../../ui/tokens.ts';

/** Marks the cover of the playing track, in the bottom right corner of its parent. */
export function PlayingBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <AudioLines size={size.iconSmall} color={color.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: radius.full,
    backgroundColor: color.accent,
  },
});
