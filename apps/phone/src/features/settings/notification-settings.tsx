import { pushEventTypes, type PushEventType } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import type { EditableSettings } from './use-settings.ts';

const eventLabels: Record<PushEventType, string> = {
  'follow.new': 'New followers',
  'connect.request': 'Connection requests',
  'connect.accepted': 'Accepted requests',
  'message.new': 'Messages',
  'track.featured': 'Your track is featured',
};

export function NotificationSettings({ settings, updateSettings }: EditableSettings): ReactNode {
  const { pushNotifications } = useDependencies();
  const { pushRegistration } = useUserServices();
  // As a query, it is read again when the user returns from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushNotifications.getPermission(),
  });

  async function allowNotifications(): Promise<void> {
    if (!permission?.canAskAgain) return Linking.openSettings();
    await pushRegistration.requestPermission();
    await refetch();
  }

  function setEventEnabled(eventType: PushEventType, isEnabled: boolean): void {
    const otherEvents = settings.disabledPushEvents.filter((type) => type !== eventType);
    updateSettings({ disabledPushEvents: isEnabled ? otherEvents : [...otherEvents, eventType] });
  }

  return (
    <RowGroup>
      {permission?.isGranted === false && (
        <MenuRow
          icon={BellOff}
          label={permission.canAskAgain ? 'Allow notifications' : 'Open Settings'}
          description="Notifications are off on this phone"
          onPress={() => void allowNotifications()}
        />
      )}
      {pushEventTypes.map((eventType) => (
        <SwitchRow
          key={eventType}
          label={eventLabels[eventType]}
          value={!settings.disabledPushEvents.includes(eventType)}
          onValueChange={(isEnabled) => setEventEnabled(eventType, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
