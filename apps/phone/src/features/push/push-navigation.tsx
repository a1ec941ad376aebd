import { pushPayloadSchema, type PushPayload } from '@music-discovery/contract';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDependencies } from '../../dependencies.ts';

function getTargetPath({ type, targetId }: PushPayload): string {
  switch (type) {
    case 'follow.new':
    case 'connect.accepted':
      return `/users/${targetId}`;
    case 'connect.request':
      return '/connections';
    case 'message.new':
      return `/conversations/${targetId}`;
    case 'track.featured':
      return '/my-tracks';
  }
}

/**
 * Opens the screen of a tapped notification, and hides the banners of the open chat. It mounts with the
 * signed-in screens, so a tap that launches the app waits for the session.
 */
export function PushNavigation(): ReactNode {
  const { pushNotifications } = useDependencies();
  const router = useRouter();
  const pathname = usePathname();

  useEffect(
    () =>
      pushNotifications.addTapListener((data) => {
        // A newer server can send a `type` that this version's schema rejects.
        const payload = pushPayloadSchema.safeParse(data).data;
        if (!payload) return;
        // Every target but a chat opens inside the tabs, which other screens can cover.
        if (payload.type !== 'message.new' && router.canDismiss()) router.dismissAll();
        router.navigate(getTargetPath(payload));
      }),
    [pushNotifications, router],
  );

  useEffect(() => {
    pushNotifications.setForegroundFilter((data) => {
      const payload = pushPayloadSchema.safeParse(data).data;
      const isForOpenChat = payload?.type === 'message.new' && getTargetPath(payload) === pathname;
      return !isForOpenChat;
    });
  }, [pushNotifications, pathname]);

  return null;
}
