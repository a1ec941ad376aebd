import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { formatCount, pluralizeNoun } from '../../ui/format.ts';
import { playHaptic } from '../../ui/haptics.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { color, size } from '../../ui/tokens.ts';
import { TrackActionButton, trackActionIconSize } from './track-action-button.tsx';
import { useLike } from './use-like.ts';

const likedScale = 1.3;

interface LikeButtonProps {
  trackId: string;
  /** The text below the icon: none, the number of likes, or "Like" and "Liked". */
  caption?: 'none' | 'count' | 'state';
}

export function LikeButton({ trackId, caption = 'none' }: LikeButtonProps): ReactNode {
  const { isLiked, likeCount, toggleLike } = useLike(trackId);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    toggleLike();
    if (isLiked) return;
    playHaptic('light');
    scale.set(
      withSequence(
        withTiming(likedScale, { duration: 0 }),
        withSpring(1, { duration: 400, dampingRatio: 0.5 }),
      ),
    );
  }

  const accessibilityLabel = isLiked ? 'Unlike' : 'Like';
  const heart = (
    <Animated.View style={heartStyle}>
      <Heart
        size={caption === 'none' ? size.icon : trackActionIconSize}
        color={isLiked ? color.accent : color.textPrimary}
        fill={isLiked ? color.accent : 'none'}
      />
    </Animated.View>
  );

  if (caption === 'none') {
    return (
      <Pressable accessibilityLabel={accessibilityLabel} onPress={handlePress} style={styles.button}>
        {heart}
      </Pressable>
    );
  }

  const stateLabel = isLiked ? 'Liked' : 'Like';
  return (
    <TrackActionButton
      label={caption === 'count' && likeCount > 0 ? formatCount(likeCount) : stateLabel}
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={`${formatCount(likeCount)} ${pluralizeNoun(likeCount, 'like')}`}
      isActive={isLiked}
      onPress={handlePress}
    >
      {heart}
    </TrackActionButton>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
