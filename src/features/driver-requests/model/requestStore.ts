import {useEffect} from 'react';
import {create} from 'zustand';
import {shallow} from 'zustand/shallow';
import {SECOND_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {getEffectiveStatus} from '@domain/orderStatus';
import {useDriverStatus} from '@/entities/driver/model/driverStatus';
import {useDriverOfferStore} from '@/entities/offer/model/driverOfferStore';
import {useFirestore} from '@/shared/api/collections';
import type {LiveData} from '@/shared/api/liveData';
import {getServerNowMs} from '@/shared/lib/serverClock';
import {mergeRequests} from './requestList';
import {subscribeToOrdersInRange} from './subscribeToOrdersInRange';

/** The open orders that the driver can quote on, in display order. */
export const useRequestStore = create<LiveData<Order[]>>(() => ({
  data: undefined,
  error: null,
}));

/** An unchanged list causes no render. */
function storeRequests(ordersInRange: Order[], driverId: string): void {
  const listedOrders = useRequestStore.getState().data;
  const quotedOrderIds = useDriverOfferStore
    .getState()
    .pendingOffers.map(offer => offer.orderId);
  const nowMs = getServerNowMs();
  const requests = mergeRequests(
    listedOrders ?? [],
    ordersInRange,
    quotedOrderIds,
  ).filter(
    order =>
      getEffectiveStatus(order, nowMs) === 'open' &&
      !order.cancelledDriverIds.includes(driverId),
  );
  if (!shallow(listedOrders, requests)) {
    useRequestStore.setState({data: requests, error: null});
  }
}

/** Fills the request store while the driver is online without an order. */
export function useRequestSync(driverId: string): void {
  const firestore = useFirestore();
  const isIdle = useDriverStatus() === 'idle';

  useEffect(() => {
    if (!isIdle) {
      return undefined;
    }
    let ordersInRange: Order[] | undefined;

    function refreshRequests(): void {
      if (ordersInRange) {
        storeRequests(ordersInRange, driverId);
      }
    }

    const unsubscribe = subscribeToOrdersInRange(firestore, {
      onData: orders => {
        ordersInRange = orders;
        refreshRequests();
      },
      onError: error => useRequestStore.setState({error}),
    });
    // The server writes `expired` up to a minute after `expiresAt`.
    const expiryTimer = setInterval(refreshRequests, SECOND_MS);

    return () => {
      unsubscribe();
      clearInterval(expiryTimer);
      useRequestStore.setState(useRequestStore.getInitialState());
    };
  }, [firestore, driverId, isIdle]);
}
