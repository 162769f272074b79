import {useEffect, useRef} from 'react';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useUnfinishedOrders} from '@/entities/order/model/orderHooks';
import {useServices} from '@/shared/services/ServicesContext';

/** Shows the system prompt when the user first has something to wait for: an order, requests or an approval. */
export function useNotificationPermissionRequest(): void {
  const {localNotifications} = useServices();
  const hasUnfinishedOrder = useUnfinishedOrders().length > 0;
  const isWaitingDriver = useDriverProfileStore(
    ({data}) => data !== undefined && (data.online || !data.approved),
  );
  const isWaiting = hasUnfinishedOrder || isWaitingDriver;
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function requestPermission(): Promise<void> {
      if ((await localNotifications.checkPermission()) === 'undetermined') {
        await localNotifications.requestPermission();
      }
    }
    if (isWaiting && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      requestPermission();
    }
  }, [isWaiting, localNotifications]);
}
