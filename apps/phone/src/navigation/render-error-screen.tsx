import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState } from '../ui/error-state.tsx';
import { Screen } from '../ui/screen.tsx';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorState
        message="Something went wrong"
        description="Your songs and drafts are safe."
        onRetry={retry}
      />
    </Screen>
  );
}
