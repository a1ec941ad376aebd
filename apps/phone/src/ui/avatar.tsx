import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from './remote-image.tsx';
import { Text } from './text.tsx';
import { avatarColors, color, radius, size } from './tokens.ts';

interface AvatarProps {
  url: string | null | undefined;
  /** Supplies the initial and the colour when there is no `url`. */
  name: string;
  size?: number;
}

/** Hidden from screen readers, because the name is always beside it. */
export function Avatar({ url, name, size: diameter = size.touchTarget }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      {url ? (
        <RemoteImage
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Initial name={name} diameter={diameter} />
      )}
    </View>
  );
}

function Initial({ name, diameter }: { name: string; diameter: number }): ReactNode {
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  const backgroundColor = avatarColors[(initial?.codePointAt(0) ?? 0) % avatarColors.length];

  return (
    <View style={[styles.initial, { backgroundColor }]}>
      {initial === undefined ? (
        <UserRound size={diameter / 2} color={color.onAccent} />
      ) : (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.45, lineHeight: diameter * 0.6 }}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: color.surfaceRaised },
  initial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
