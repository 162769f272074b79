import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {OrderContacts} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';
import type {SelectableRole} from '@domain/user';
import {useFirestore} from '@/shared/api/collections';
import {usePagedStoreSync} from '@/shared/api/pagedStore';
import {
  subscribeToDocument,
  subscribeWithRetry,
} from '@/shared/api/subscriptions';
import {createUserOrdersQuery, getOrderContactsRef} from '../api/orderQueries';
import {
  storeOrders,
  useContactsStore,
  useDriverLocationStore,
  useOrderStore,
} from './orderStore';

function useContactsSync(): void {
  const firestore = useFirestore();
  const activeOrderIds = useOrderStore(
    useShallow(({items = []}) =>
      items
        .filter(order => isActiveStatus(order.status))
        .map(order => order.id),
    ),
  );

  useEffect(() => {
    useContactsStore.setState(({contactsByOrderId}) => ({
      contactsByOrderId: Object.fromEntries(
        Object.entries(contactsByOrderId).filter(([orderId]) =>
          activeOrderIds.includes(orderId),
        ),
      ),
    }));
    const unsubscribers = activeOrderIds.map(orderId =>
      subscribeWithRetry(
        subscribeToDocument<OrderContacts>,
        getOrderContactsRef(firestore, orderId),
        {
          onData: contacts =>
            useContactsStore.setState(({contactsByOrderId}) => ({
              contactsByOrderId: {...contactsByOrderId, [orderId]: contacts},
            })),
          // A driver is denied at the moment the order ends, just before this effect stops the listener.
          onError: () => {},
        },
      ),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [firestore, activeOrderIds]);
}

export function useOrderSync(userId: string, role: SelectableRole): void {
  const firestore = useFirestore();
  const ordersQuery = useMemo(
    () => createUserOrdersQuery(firestore, userId, role),
    [firestore, userId, role],
  );

  usePagedStoreSync(useOrderStore, ordersQuery, storeOrders);
  useContactsSync();
  useEffect(() => () => useDriverLocationStore.setState({}, true), []);
}
