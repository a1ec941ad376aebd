import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { OfflineBanner } from '../offline/offline-banner.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { ScreenHeader } from '../ui/screen-header.tsx';

/** The header of Discover, Following and Genres, with the offline banner below it. */
export function TabHeader({ title }: { title: string }): ReactNode {
  const router = useRouter();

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
      <OfflineBanner />
    </>
  );
}
