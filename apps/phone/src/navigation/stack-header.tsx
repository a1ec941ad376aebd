import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineBanner } from '../offline/offline-banner.tsx';
import { ScreenHeader } from '../ui/screen-header.tsx';

interface StackHeaderProps {
  title: string;
  variant?: 'large' | 'compact';
  actions?: ReactNode;
  offlineMessage?: string;
}

/** The header of a screen that has a back button, with the offline banner below it. */
export function StackHeader({ title, variant, actions, offlineMessage }: StackHeaderProps): ReactNode {
  const router = useRouter();

  return (
    <>
      <ScreenHeader title={title} variant={variant} actions={actions} onBack={() => router.back()} />
      <OfflineBanner message={offlineMessage} />
    </>
  );
}
