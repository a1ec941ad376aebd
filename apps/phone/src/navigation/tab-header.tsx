import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useIsOnline } from '../offline/use-is-online.ts';
import { IconButton } from '../ui/icon-button.tsx';
import { OfflineBanner } from '../ui/offline-banner.tsx';
import { ScreenHeader } from '../ui/screen-header.tsx';

/** The header of Discover, Following and Genres, with the offline banner below it. */
export function TabHeader({ title }: { title: string }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();

  return (
    <>
      <ScreenHeader
        title={title}
        actions={
          <>
            <IconButton
              icon={Search}
              accessibilityLabel="Explore"
              onPress={() => router.navigate('/explore')}
            />
            <IconButton icon={Plus} accessibilityLabel="Upload" onPress={() => router.navigate('/upload')} />
          </>
        }
      />
      {!isOnline && <OfflineBanner />}
    </>
  );
}
