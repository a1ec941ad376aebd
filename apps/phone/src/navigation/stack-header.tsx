import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline } from '../offline/use-is-online.ts';
import { OfflineBanner } from '../ui/offline-banner.tsx';
import { ScreenHeader } from '../ui/screen-header.tsx';

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
  offlineMessage?: string;
}

/** The header of a screen that has a back button, with the offline banner below it. */
export function StackHeader({ title, actions, offlineMessage }: StackHeaderProps): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();

  return (
    <>
      <ScreenHeader title={title} actions={actions} onBack={() => router.back()} />
      {!isOnline && <OfflineBanner message={offlineMessage} />}
    </>
  );
}
