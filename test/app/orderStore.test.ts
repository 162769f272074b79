import {storeOrders, useOrderStore} from '@/entities/order/model/orderStore';
import {buildAssignedOrder, buildOrder} from '../factories/models';
import {createFakeStorage} from '../fakes/createFakeServices';

const MOVED_ORDER = buildAssignedOrder({
  driverLocation: {lat: 30.06, lng: 31.22, heading: null, updatedAt: 1},
});

async function loadStore(entries = {}) {
  const storage = createFakeStorage(entries);
  await useOrderStore.loadForUser(storage, 'customer-1');
  return storage;
}

afterEach(() => useOrderStore.clearForUser(createFakeStorage(), 'customer-1'));

it('writes nothing to storage for a location update', async () => {
  const storage = await loadStore();
  storeOrders([buildAssignedOrder()]);
  storage.setItem.mockClear();

  storeOrders([MOVED_ORDER]);

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('notifies no order subscriber of a location update', () => {
  storeOrders([buildAssignedOrder()]);
  const stateBeforeUpdate = useOrderStore.getState();

  storeOrders([MOVED_ORDER]);

  expect(useOrderStore.getState()).toBe(stateBeforeUpdate);
});

it('saves only the first page', async () => {
  const storage = await loadStore();
  storeOrders(
    Array.from({length: 40}, (_, index) => buildOrder({id: `order-${index}`})),
  );
  expect(
    JSON.parse(storage.values.get('orders:customer-1')).state.items,
  ).toHaveLength(20);
});

it('opens orders saved in format version 1', async () => {
  await loadStore({
    'orders:customer-1': '{"state":{"items":[{"id":"order-1"}]},"version":1}',
  });
  expect(useOrderStore.getState().items).toEqual([{id: 'order-1'}]);
});

it('leaves nothing in storage or memory after it is cleared', async () => {
  const storage = await loadStore();
  storeOrders([buildOrder()]);

  await useOrderStore.clearForUser(storage, 'customer-1');

  expect(storage.values.size).toBe(0);
  expect(useOrderStore.getState().items).toBeUndefined();
});
