import type {ReactElement} from 'react';
import {useNotificationPermissionRequest} from '../model/useNotificationPermissionRequest';
import {useNotifications} from '../model/useNotifications';
import {NotificationBanner} from './NotificationBanner';

/** Presents the signed-in user's notifications: through the system when permitted, otherwise as a banner. */
export function NotificationPresenter(): ReactElement | null {
  useNotificationPermissionRequest();
  const {banner, dismissBanner, openNotification} = useNotifications();

  return (
    banner && (
      <NotificationBanner
        notification={banner}
        onPress={() => openNotification(banner.payload)}
        onDismiss={dismissBanner}
      />
    )
  );
}
