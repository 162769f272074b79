import type {Notification, NotificationAndroid} from '@notifee/react-native';
import type {NotificationText} from '@/shared/services/deviceServices';
import {LIGHT_COLORS} from '@/shared/theme/colors';

export function createNotificationContent(
  {title, body}: NotificationText,
  androidOptions: NotificationAndroid,
): Notification {
  return {
    title,
    body,
    android: {
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      // Without a press action, Android does not open the app.
      pressAction: {id: 'default'},
      ...androidOptions,
    },
  };
}
