import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionState } from '../session/session-context.tsx';
import { ErrorState } from '../ui/error-state.tsx';
import { Screen } from '../ui/screen.tsx';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const sessionState = useSessionState();

  function retryWithEmptyCache(): Promise<void> {
    // Cached data that caused the error would cause it again, before any refetch.
    if (sessionState.status === 'signedIn') sessionState.services.queryClient.removeQueries();
    return retry();
  }

  return (
    <Screen>
      <ErrorState
        message="Something went wrong"
        description="Your songs and drafts are safe."
        onRetry={retryWithEmptyCache}
      />
    </Screen>
  );
}
