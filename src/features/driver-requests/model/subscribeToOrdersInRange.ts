import type {Firestore} from 'firebase/firestore';
import {calculateDistanceMeters, type Coordinates} from '@domain/geo';
import type {Order, OrderDocument} from '@domain/order';
import {
  createNearbyOrdersQuery,
  NEARBY_QUERY_PADDING_METERS,
} from '@/entities/order/api/orderQueries';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {
  subscribeToQuery,
  subscribeWithRetry,
  type Observer,
} from '@/shared/api/subscriptions';
import type {Unsubscribe} from '@/shared/services/deviceServices';
import {selectOrdersInRange} from './requestList';

/**
 * Reports the open orders in range of the device's last position, on each snapshot and each
 * movement. The one listener is rebuilt only when the device has left its query's padding.
 */
export function subscribeToOrdersInRange(
  firestore: Firestore,
  {onData, onError}: Observer<Order[]>,
): Unsubscribe {
  let lastPosition: Coordinates;
  let queryCenter: Coordinates | undefined;
  let queriedOrders: Order[] | undefined;
  let unsubscribeFromQuery: Unsubscribe | undefined;

  function handleOrders(orders: Order[]): void {
    queriedOrders = orders;
    onData(selectOrdersInRange(orders, lastPosition));
  }

  function handlePosition(position: Coordinates | null): void {
    if (!position) {
      return;
    }
    lastPosition = position;
    if (
      !queryCenter ||
      calculateDistanceMeters(queryCenter, position) >
        NEARBY_QUERY_PADDING_METERS
    ) {
      queryCenter = position;
      unsubscribeFromQuery?.();
      unsubscribeFromQuery = subscribeWithRetry(
        subscribeToQuery<OrderDocument>,
        createNearbyOrdersQuery(firestore, position),
        {onData: handleOrders, onError},
      );
    }
    if (queriedOrders) {
      handleOrders(queriedOrders);
    }
  }

  handlePosition(usePositionStore.getState().position);
  const unsubscribeFromPosition = usePositionStore.subscribe(({position}) =>
    handlePosition(position),
  );

  return () => {
    unsubscribeFromPosition();
    unsubscribeFromQuery?.();
  };
}
