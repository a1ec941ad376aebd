import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useChatConnection } from '../features/chat/use-chat-connection.ts';
import { useFailedMessageToasts } from '../features/chat/use-outbox.ts';
import { useOpenPendingLink } from '../features/links/use-open-pending-link.ts';
import { PushNavigation } from '../features/push/push-navigation.tsx';
import { ShareTrackProvider } from '../features/sharing/share-track-context.tsx';
import { Top8Provider } from '../features/top8/top8-context.tsx';
import { useRefetchAfterPublishing } from '../features/tracks/use-refetch-after-publishing.ts';
import { useRejectedWriteToasts } from '../offline/use-rejected-write-toasts.ts';
import { SignedInProvider } from '../session/session-context.tsx';

export function MainLayout(): ReactNode {
  return (
    <SignedInProvider>
      <ShareTrackProvider>
        <Top8Provider>
          <MainStack />
        </Top8Provider>
      </ShareTrackProvider>
      <PushNavigation />
    </SignedInProvider>
  );
}

/** The tabs, and above them the screens that cover the tab bar. */
function MainStack(): ReactNode {
  const isMotionReduced = useReducedMotion();
  useChatConnection();
  useFailedMessageToasts();
  useOpenPendingLink();
  useRefetchAfterPublishing();
  useRejectedWriteToasts();

  return (
    // From iOS 26 a swipe anywhere goes back, which would take drags from the seek bar and the Burst window.
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="tracks/[trackId]/index"
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
    </Stack>
  );
}
