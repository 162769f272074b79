import type {Order} from '@domain/order';
import {createDeliveryHistoryQuery} from '@/entities/order/api/earningsQueries';
import {useOwnOrders} from '@/entities/order/model/orderHooks';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery, type PagedData} from '@/shared/api/liveData';

/** The driver's delivered orders. The ones saved on the device show until the server answers. */
export function useDeliveryHistory(): PagedData<Order> {
  const history = usePagedQuery(
    createDeliveryHistoryQuery(useFirestore(), useCurrentUser().id),
  );
  const savedOrders = (useOwnOrders().data ?? [])
    .filter(order => order.status === 'delivered')
    .sort((left, right) => (right.finishedAt ?? 0) - (left.finishedAt ?? 0));

  return history.data || history.error || savedOrders.length === 0
    ? history
    : {...history, data: savedOrders};
}
