import {useEffect} from 'react';
import {DAY_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {useAcknowledgementStore} from '@/entities/driver/model/acknowledgementStore';
import {useLastFinishedOrder} from '@/entities/order/model/useLastFinishedOrder';
import {useUnfinishedOrders} from '@/entities/order/model/orderHooks';
import {useIsPastDeadline} from '@/shared/lib/serverClock';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

const MAX_OUTCOME_AGE_MS = DAY_MS;

export function useActiveOrder(): Order | undefined {
  return useUnfinishedOrders()[0];
}

/** The order that ended last, until the driver dismisses it. It may have ended while the app was closed. */
export function useUnacknowledgedOrder(): Order | undefined {
  const order = useLastFinishedOrder();
  const finishedAt = order?.finishedAt ?? 0;
  const isAcknowledged = useAcknowledgementStore(
    state => state.orderAcknowledgedAt >= finishedAt,
  );
  const isOutdated = useIsPastDeadline(finishedAt + MAX_OUTCOME_AGE_MS);
  return isAcknowledged || isOutdated ? undefined : order;
}

export function acknowledgeOrdersUntil(timeMs: number): void {
  useAcknowledgementStore.setState({orderAcknowledgedAt: timeMs});
}

/** Opens the Active tab when the driver gets an order, and when someone else cancels it. */
export function useActiveTabRedirect(): void {
  const navigation = useAppNavigation();
  const activeOrder = useActiveOrder();
  const finishedOrder = useUnacknowledgedOrder();
  const acceptedAt = activeOrder?.acceptedAt;
  const cancelledAt =
    finishedOrder?.status === 'cancelled' ? finishedOrder.finishedAt : null;
  const changedAt = acceptedAt ?? cancelledAt;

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
