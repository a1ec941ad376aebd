import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { useFollow } from './use-follow.ts';

interface FollowButtonProps {
  userId: string;
  displayName: string;
  hasIcon?: boolean;
}

export function FollowButton({ userId, displayName, hasIcon = false }: FollowButtonProps): ReactNode {
  const { isFollowed, toggleFollow } = useFollow(userId);
  const label = isFollowed ? 'Following' : 'Follow';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      accessibilityHint={isFollowed ? 'Unfollows' : undefined}
      variant={isFollowed ? 'secondary' : 'outline'}
      icon={hasIcon && !isFollowed ? Plus : undefined}
      onPress={toggleFollow}
    />
  );
}
