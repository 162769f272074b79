import {useCallback, useEffect, useState} from 'react';
import type {NotificationPayload} from '@domain/notification';
import {useOrderStore} from '@/entities/order/model/orderStore';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {isAppActive} from '@/shared/lib/useIsAppActive';
import {navigationRef} from '@/shared/navigation/navigationRef';
import type {LocalNotification} from '@/shared/services/deviceServices';
import {useServices} from '@/shared/services/ServicesContext';
import {getNotificationRoute, isShownOnRoute} from './notificationRoutes';
import {buildLocalNotification} from './notificationText';
import {openRoute} from './openRoute';

interface NotificationState {
  /** The latest notification that the system was not permitted to show. */
  banner: LocalNotification | null;
  dismissBanner: () => void;
  openNotification: (payload: NotificationPayload) => void;
}

function isAlreadyVisible(payload: NotificationPayload): boolean {
  const route = navigationRef.getCurrentRoute();
  return isAppActive() && route !== undefined && isShownOnRoute(payload, route);
}

export function useNotifications(): NotificationState {
  const {pushService, localNotifications} = useServices();
  const {id: userId, role} = useCurrentUser();
  const [banner, setBanner] = useState<LocalNotification | null>(null);
  const dismissBanner = useCallback(() => setBanner(null), []);

  const openNotification = useCallback(
    (payload: NotificationPayload) => {
      setBanner(null);
      const orders = useOrderStore.getState().items ?? [];
      openRoute(getNotificationRoute(payload, role, orders));
    },
    [role],
  );

  useEffect(
    () => localNotifications.onPress(openNotification),
    [localNotifications, openNotification],
  );

  useEffect(() => {
    async function presentNotification(
      payload: NotificationPayload,
    ): Promise<void> {
      const permission = await localNotifications.checkPermission();
      if (isAlreadyVisible(payload)) {
        return;
      }
      const notification = buildLocalNotification(payload);
      if (permission === 'granted') {
        await localNotifications.showNotification(notification);
      } else {
        setBanner(notification);
      }
    }

    const unsubscribe = pushService.onMessage(presentNotification);
    const unregister = pushService.register(userId);
    return () => {
      unsubscribe();
      unregister();
      localNotifications.clearNotifications();
    };
  }, [pushService, localNotifications, userId]);

  return {banner, dismissBanner, openNotification};
}
