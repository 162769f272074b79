import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {NativeEventEmitter, NativeModules} from 'react-native';
import type {NotificationText} from '@/shared/services/deviceServices';
import {createNotificationContent} from '../notificationContent';
import type {Fix} from './positionWatcher';

const LOCATION_CHANNEL_ID = 'location';

/** Keeps the process, its location access and its JavaScript timers alive in the background. */
export interface BackgroundSession {
  start(text: NotificationText): Promise<void>;
  stop(): Promise<void>;
}

export function createAndroidBackgroundSession(): BackgroundSession {
  let finishTask: (() => void) | undefined;

  // React Native runs timers in the background only while a headless task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    async start(text) {
      await notifee.createChannel({
        id: LOCATION_CHANNEL_ID,
        name: text.channelName,
        importance: AndroidImportance.LOW,
        badge: false,
      });
      await notifee.displayNotification({
        id: 'background-location',
        ...createNotificationContent(text, {
          channelId: LOCATION_CHANNEL_ID,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
          ongoing: true,
          autoCancel: false,
        }),
      });
    },

    async stop() {
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}

/** Drives ios/Bikam/BackgroundLocation.m, which reports fixes while the app is in the background. */
export function createIosBackgroundSession(
  onFix: (fix: Fix) => void,
): BackgroundSession {
  const {BackgroundLocation} = NativeModules;
  new NativeEventEmitter(BackgroundLocation).addListener(
    'backgroundLocationDidChange',
    onFix,
  );

  return {
    start: async () => BackgroundLocation.startUpdates(),
    stop: async () => BackgroundLocation.stopUpdates(),
  };
}
