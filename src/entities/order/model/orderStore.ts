import isEqual from 'fast-deep-equal';
import {create} from 'zustand';
import type {DriverLocation} from '@domain/driver';
import type {Order, OrderContacts, OrderDocument} from '@domain/order';
import {createPagedStore, storePagedItems} from '@/shared/api/pagedStore';
import {createUserStore} from '@/shared/lib/userStore';

/** The user's own orders: unfinished first, then the newest. */
export const useOrderStore = createPagedStore<Order>('orders');

/** The contacts of the user's active orders, saved so that Call works offline. */
export const useContactsStore = createUserStore<{
  contactsByOrderId: Record<string, OrderContacts>;
}>('contacts', {contactsByOrderId: {}});

/** Driver locations by order id. Never saved: they change every 5 s. */
export const useDriverLocationStore = create<
  Record<string, DriverLocation | null>
>(() => ({}));

export function storeOrders(documents: OrderDocument[]): void {
  for (const {id, driverLocation} of documents) {
    if (!isEqual(useDriverLocationStore.getState()[id], driverLocation)) {
      useDriverLocationStore.setState({[id]: driverLocation});
    }
  }
  storePagedItems(
    useOrderStore,
    documents.map(({driverLocation, ...order}) => order),
  );
}
