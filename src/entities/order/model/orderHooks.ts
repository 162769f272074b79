import {useShallow} from 'zustand/react/shallow';
import type {DriverLocation} from '@domain/driver';
import type {
  Order,
  OrderContacts,
  OrderStatus,
  ParcelPhoto,
} from '@domain/order';
import {useFirestore} from '@/shared/api/collections';
import {
  useLiveDocument,
  type LiveData,
  type PagedData,
} from '@/shared/api/liveData';
import {usePagedStoreData} from '@/shared/api/pagedStore';
import {useIsPastDeadline} from '@/shared/lib/serverClock';
import {
  getOrderContactsRef,
  getOrderRef,
  getParcelPhotoRef,
} from '../api/orderQueries';
import {
  useContactsStore,
  useDriverLocationStore,
  useOrderStore,
} from './orderStore';

export function useOwnOrders(): PagedData<Order> {
  return usePagedStoreData(useOrderStore);
}

/** For a driver this is at most one order: the active one. */
export function useUnfinishedOrders(): Order[] {
  return useOrderStore(
    useShallow(({items = []}) => items.filter(order => !order.isFinished)),
  );
}

/** One order, from the store when it is there and otherwise from its own listener. */
export function useOrder(orderId: string | undefined): LiveData<Order> {
  const firestore = useFirestore();
  const storedOrder = useOrderStore(({items}) =>
    items?.find(order => order.id === orderId),
  );
  const liveOrder = useLiveDocument(
    orderId && !storedOrder ? getOrderRef(firestore, orderId) : null,
  );
  return storedOrder ? {data: storedOrder, error: null} : liveOrder;
}

export function useOrderContacts(
  orderId: string | undefined,
): LiveData<OrderContacts> {
  const firestore = useFirestore();
  const storedContacts = useContactsStore(state =>
    orderId ? state.contactsByOrderId[orderId] : undefined,
  );
  const liveContacts = useLiveDocument(
    orderId && !storedContacts ? getOrderContactsRef(firestore, orderId) : null,
  );
  return storedContacts ? {data: storedContacts, error: null} : liveContacts;
}

export function useParcelPhoto(
  order: Order | undefined,
): LiveData<ParcelPhoto> {
  const firestore = useFirestore();
  return useLiveDocument(
    order?.hasParcelPhoto ? getParcelPhotoRef(firestore, order.id) : null,
  );
}

export function useDriverLocation(orderId: string): DriverLocation | null {
  return useDriverLocationStore(state => state[orderId] ?? null);
}

/** The order's status, which turns to `expired` at the deadline without waiting for the server. */
export function useEffectiveStatus(order: Order): OrderStatus {
  return useIsPastDeadline(order.expiresAt) && order.status === 'open'
    ? 'expired'
    : order.status;
}
