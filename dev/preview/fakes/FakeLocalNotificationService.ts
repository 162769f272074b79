import type {NotificationPayload} from '@domain/notification';
import type {
  LocalNotification,
  LocalNotificationService,
  Unsubscribe,
} from '@/shared/services/deviceServices';
import {deviceStore} from './deviceStore';
import {FakePermissionService} from './FakePermissionService';

type PressListener = (payload: NotificationPayload) => void;

function getOtherNotifications(excludedId: string): LocalNotification[] {
  return deviceStore
    .getState()
    .notifications.filter(({id}) => id !== excludedId);
}

/** Keeps the tray in `deviceStore`. The phone frame of index.html draws the banner. */
export class FakeLocalNotificationService
  extends FakePermissionService
  implements LocalNotificationService
{
  private readonly listeners = new Set<PressListener>();

  constructor() {
    super('notifications');
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if ((await this.checkPermission()) === 'granted') {
      deviceStore.setState({
        notifications: [
          ...getOtherNotifications(notification.id),
          notification,
        ],
      });
    }
  }

  async clearNotifications(): Promise<void> {
    deviceStore.setState({notifications: []});
  }

  onPress(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  pressNotification({id, payload}: LocalNotification): void {
    deviceStore.setState({notifications: getOtherNotifications(id)});
    this.listeners.forEach(listener => listener(payload));
  }
}
