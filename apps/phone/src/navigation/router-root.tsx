import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh works only if `require.context` is in a file that exports nothing but components.
export function RouterRoot(): ReactNode {
  return <ExpoRoot context={require.context('../app')} />;
}
