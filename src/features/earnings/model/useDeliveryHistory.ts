import {useEffect} from 'react';
import type {Order} from '@domain/order';
import {useOwnOrders} from '@/entities/order/model/orderHooks';
import type {PagedData} from '@/shared/api/liveData';

/** The delivered ones among the driver's own orders, which the session already listens to. */
export function useDeliveryHistory(): PagedData<Order> {
  const orders = useOwnOrders();
  const {hasMore, loadMore} = orders;
  const deliveries = orders.data?.filter(({status}) => status === 'delivered');
  // A page of cancelled orders does not mean an empty history.
  const needsNextPage = hasMore && deliveries?.length === 0;

  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [needsNextPage, loadMore]);

  return {...orders, data: needsNextPage ? undefined : deliveries};
}
