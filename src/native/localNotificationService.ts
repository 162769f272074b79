import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type {NotificationPayload} from '@domain/notification';
import type {
  LocalNotification,
  LocalNotificationService,
} from '@/shared/services/deviceServices';
import {createNotificationContent} from './notificationContent';
import {createPermissionService} from './permissionService';

const UPDATES_CHANNEL_ID = 'updates';
/** Android 8 and later read these from the channel, Android 7 from the notification. */
const ALERT_OPTIONS = {importance: AndroidImportance.HIGH, sound: 'default'};

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  await notifee.createChannel({
    id: UPDATES_CHANNEL_ID,
    name: notification.channelName,
    ...ALERT_OPTIONS,
  });
  await notifee.displayNotification({
    id: notification.id,
    ...createNotificationContent(notification, {
      channelId: UPDATES_CHANNEL_ID,
      ...ALERT_OPTIONS,
    }),
    ios: {sound: 'default'},
    data: {
      payload: JSON.stringify(notification.payload),
      displayId: `${notification.id}:${Date.now()}`,
    },
  });
}

export function createLocalNotificationService(): LocalNotificationService {
  const listeners = new Set<(payload: NotificationPayload) => void>();
  const pressedDisplayIds = new Set<unknown>();

  /** The press that launches the app can arrive both as an event and as the initial notification. */
  function reportPress(notification: Notification | undefined): void {
    const {payload, displayId} = notification?.data ?? {};
    if (
      typeof payload === 'string' &&
      listeners.size > 0 &&
      !pressedDisplayIds.has(displayId)
    ) {
      pressedDisplayIds.add(displayId);
      listeners.forEach(listener => listener(JSON.parse(payload)));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPermissionService({
      check: async () => (await checkNotifications()).status,
      request: async () =>
        (await requestNotifications(['alert', 'sound'])).status,
    }),
    showNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress(listener) {
      listeners.add(listener);
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return () => listeners.delete(listener);
    },
  };
}
