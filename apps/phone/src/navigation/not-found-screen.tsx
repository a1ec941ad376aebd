import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();

  return (
    <Screen>
      <EmptyState
        title="This link doesn't work"
        message="It may be incomplete, or need a newer version of the app."
        action={{ label: 'Go to Discover', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
