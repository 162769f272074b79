import {DAY_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {useAcknowledgementStore} from '@/entities/driver/model/acknowledgementStore';
import {useLastFinishedOrder} from '@/entities/order/model/useLastFinishedOrder';
import {useUnfinishedOrders} from '@/entities/order/model/orderHooks';
import {useIsPastDeadline} from '@/shared/lib/serverClock';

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
