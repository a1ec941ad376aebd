import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { useFollow } from './use-follow.ts';

interface FollowButtonProps {
  userId: string;
  displayName: string;
  hasIcon?: boolean;
  /** Applies until the user is followed. */
  variant?: 'outline' | 'primary';
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({
  userId,
  displayName,
  hasIcon = false,
  variant = 'outline',
  style,
}: FollowButtonProps): ReactNode {
  const { isFollowed, toggleFollow } = useFollow(userId);
  const label = isFollowed ? 'Following' : 'Follow';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      accessibilityHint={isFollowed ? 'Unfollows' : undefined}
      variant={isFollowed ? 'secondary' : variant}
      icon={hasIcon && !isFollowed ? Plus : undefined}
      onPress={toggleFollow}
      style={style}
    />
  );
}
