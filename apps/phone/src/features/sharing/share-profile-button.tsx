import type { Profile } from '@music-discovery/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { useShareErrorToast } from './use-share-error-toast.ts';

interface ShareProfileButtonProps {
  profile: Pick<Profile, 'shareUrl'>;
  style?: StyleProp<ViewStyle>;
}

export function ShareProfileButton({ profile, style }: ShareProfileButtonProps): ReactNode {
  const { sharing } = useDependencies();
  const showErrorToast = useShareErrorToast();

  return (
    <Button
      label="Share"
      accessibilityLabel="Share profile"
      variant="secondary"
      icon={Share}
      onPress={() => void sharing.shareLink(profile.shareUrl).catch(showErrorToast)}
      style={style}
    />
  );
}
