import {useEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {
  acknowledgeOrdersUntil,
  useActiveOrder,
  useUnacknowledgedOrder,
} from './activeOrder';

/** Opens the Active tab when the driver gets an order, and when someone else cancels it. */
export function useActiveTabRedirect(): void {
  const navigation = useAppNavigation();
  const activeOrder = useActiveOrder();
  const finishedOrder = useUnacknowledgedOrder();
  const acceptedAt = activeOrder?.acceptedAt;
  const cancelledAt =
    finishedOrder?.status === 'cancelled' ? finishedOrder.finishedAt : null;
  const changedAt = acceptedAt ?? cancelledAt;

  // A new order dismisses the outcome of the previous one.
  useEffect(() => {
    if (acceptedAt) {
      acknowledgeOrdersUntil(acceptedAt);
    }
  }, [acceptedAt]);

  useEffect(() => {
    if (changedAt) {
      navigation.popTo('DriverTabs', {screen: 'Active'});
    }
  }, [navigation, changedAt]);
}
