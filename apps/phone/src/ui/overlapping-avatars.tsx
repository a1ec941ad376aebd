import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './avatar.tsx';
import { color, type ColorName, radius, size } from './tokens.ts';

const ringWidth = 2;

interface OverlappingAvatarsProps {
  /** The first two are drawn. */
  users: readonly { avatarUrl: string | null; displayName: string }[];
  /** The height of the whole group. */
  size?: number;
  layout?: 'diagonal' | 'row';
  /** The colour behind the group. */
  ringColor?: ColorName;
}

export function OverlappingAvatars({
  users,
  size: height = size.thumbnail,
  layout = 'diagonal',
  ringColor = 'background',
}: OverlappingAvatarsProps): ReactNode {
  const [backUser, frontUser] = users;
  if (!backUser || !frontUser) {
    return <Avatar url={backUser?.avatarUrl} name={backUser?.displayName ?? ''} size={height} />;
  }

  const diameter = layout === 'row' ? height : height * 0.68;
  const width = layout === 'row' ? height * 1.7 : height;
  return (
    <View style={{ width, height }}>
      <Avatar url={backUser.avatarUrl} name={backUser.displayName} size={diameter} />
      <View style={[styles.ring, { backgroundColor: color[ringColor] }]}>
        <Avatar url={frontUser.avatarUrl} name={frontUser.displayName} size={diameter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    right: -ringWidth,
    bottom: -ringWidth,
    padding: ringWidth,
    borderRadius: radius.full,
  },
});
