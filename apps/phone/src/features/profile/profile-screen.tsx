import { useLocalSearchParams, useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { describeError, isUnavailableError } from '../../api/describe-error.ts';
import { useRefetchOnReturn } from '../../api/use-refetch-on-return.ts';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useCurrentUser, useUserServices } from '../../session/session-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useFadingBackdrop } from '../../ui/use-fading-backdrop.tsx';
import { useTop8 } from '../top8/use-top8.ts';
import { useFirstThumbnailUrl } from '../tracks/use-first-thumbnail-url.ts';
import { ProfileContent } from './profile-content.tsx';
import { ProfileMenu } from './profile-menu.tsx';
import { ProfilePlaceholder } from './profile-placeholder.tsx';
import { useProfile } from './use-profile.ts';

export function ProfileTabScreen(): ReactNode {
  const { viewerId } = useUserServices();
  return <ProfileScreen userId={viewerId} />;
}

export function UserScreen(): ReactNode {
  const router = useRouter();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <ProfileScreen key={userId} userId={userId} onBack={() => router.back()} />;
}

function ProfileScreen({ userId, onBack }: { userId: string; onBack?: () => void }): ReactNode {
  const router = useRouter();
  const currentUser = useCurrentUser();
  const { data, error, refetch } = useProfile(userId);
  const top8 = useTop8(userId);
  const top8ThumbnailUrl = useFirstThumbnailUrl(top8.trackIds);
  useRefetchOnReturn(top8.refetch);

  const isOwn = userId === currentUser.id;
  const isUnavailable = isUnavailableError(error);
  const sessionProfile = isOwn ? currentUser.profile : null;
  const profile = isUnavailable ? null : (data ?? sessionProfile);
  const { backdrop, setScrollOffset } = useFadingBackdrop(profile && (profile.avatarUrl ?? top8ThumbnailUrl));

  function renderHeaderAction(): ReactNode {
    if (isOwn)
      return (
        <IconButton
          icon={Settings}
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      );
    return profile && <ProfileMenu profile={profile} />;
  }

  function renderContent(): ReactNode {
    if (profile)
      return (
        <ProfileContent
          profile={profile}
          top8={top8}
          refetchHeader={() => Promise.all([refetch(), top8.refetch()])}
          onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        />
      );
    if (isUnavailable)
      return (
        <EmptyState
          title="Profile unavailable"
          message="This account may have been removed."
          action={{ label: 'Go back', onPress: () => router.back() }}
        />
      );
    if (error)
      return (
        <ErrorState message="Can't load this profile" description={describeError(error)} onRetry={refetch} />
      );
    return <ProfilePlaceholder />;
  }

  return (
    <Screen backdrop={backdrop}>
      <ScreenHeader
        variant="compact"
        title={profile ? `@${profile.handle}` : undefined}
        onBack={onBack}
        actions={renderHeaderAction()}
      />
      <OfflineBanner message="Follows, likes and Top 8 changes will sync later." />
      {renderContent()}
    </Screen>
  );
}
