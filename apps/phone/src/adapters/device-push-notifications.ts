import { androidChannelId } from '@music-discovery/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushNotifications } from '../features/push/push-notifications.ts';

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(androidChannelId, {
    name: 'Messages and activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushNotifications: PushNotifications = {
  async getPermission() {
    // Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    return { isGranted: status === Notifications.PermissionStatus.GRANTED, canAskAgain };
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getPushToken() {
    // Before Android 13 the permission is granted without a request.
    await createAndroidChannel();
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    return { platform: deviceToken.type === 'ios' ? 'ios' : 'android', token: String(deviceToken.data) };
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      handleNotification(notification) {
        const isShown = shouldShow(notification.request.content.data);
        // Android shows no banner for a notification without sound.
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
  },

  dismissNotifications: Notifications.dismissAllNotificationsAsync,
};
