import {
  useRequestStore,
  useRequestSync,
} from '@/features/driver-requests/model/requestStore';
import * as subscriptions from '@/shared/api/subscriptions';
import {buildPositionNorthOfPickup} from '../../factories/driverModels';
import {buildOffer, buildOrder, NOW_MS} from '../../factories/models';
import {emitPosition, renderDriverScreen} from '../renderDriverScreen';
import {advanceTime} from '../renderScreen';

const subscribeSpy = jest
  .spyOn(subscriptions, 'subscribeWithRetry')
  .mockReturnValue(() => {});

function RequestSync() {
  useRequestSync('driver-1');
  return null;
}

function buildOrderAtDistance(id, distanceMeters) {
  return buildOrder({id, pickup: buildPositionNorthOfPickup(distanceMeters)});
}

function emitNearbyOrders(...orders) {
  const [, , observer] = subscribeSpy.mock.lastCall ?? [];
  observer?.onData(orders);
}

function getRequestIds() {
  return useRequestStore.getState().data?.map(order => order.id);
}

beforeEach(() => subscribeSpy.mockClear());

it('lists the requests within exactly 5 km, nearest first', () => {
  renderDriverScreen(RequestSync);

  emitNearbyOrders(
    buildOrderAtDistance('outside', 5_001),
    buildOrderAtDistance('boundary', 5_000),
    buildOrderAtDistance('near', 100),
  );

  expect(getRequestIds()).toEqual(['near', 'boundary']);
});

it('appends a nearer request instead of reordering the list', () => {
  renderDriverScreen(RequestSync);
  const farOrder = buildOrderAtDistance('far', 4_000);
  emitNearbyOrders(farOrder);

  emitNearbyOrders(buildOrderAtDistance('near', 100), farOrder);

  expect(getRequestIds()).toEqual(['far', 'near']);
});

it('hides a request that this driver cancelled', () => {
  renderDriverScreen(RequestSync);

  emitNearbyOrders(
    buildOrder({id: 'own', cancelledDriverIds: ['driver-1']}),
    buildOrder({id: 'other', cancelledDriverIds: ['driver-2']}),
  );

  expect(getRequestIds()).toEqual(['other']);
});

it('removes a request at its deadline, before the server expires it', () => {
  renderDriverScreen(RequestSync);
  emitNearbyOrders(
    buildOrder({id: 'expiring', expiresAt: NOW_MS + 3_000}),
    buildOrder({id: 'open'}),
  );

  advanceTime(3_000);

  expect(getRequestIds()).toEqual(['open']);
});

it('keeps only a quoted request after the driver leaves its range', async () => {
  renderDriverScreen(RequestSync, {
    pendingOffers: [buildOffer({orderId: 'quoted'})],
  });
  emitNearbyOrders(buildOrder({id: 'quoted'}), buildOrder({id: 'unquoted'}));

  await emitPosition(buildPositionNorthOfPickup(5_100));

  expect(getRequestIds()).toEqual(['quoted']);
});

it.each([
  [300, 1],
  [301, 2],
])(
  'after moving %i m has subscribed %i time(s)',
  async (distanceMeters, expectedCallCount) => {
    renderDriverScreen(RequestSync);

    await emitPosition(buildPositionNorthOfPickup(distanceMeters));

    expect(subscribeSpy).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('does not update the store for a movement that changes no request', async () => {
  renderDriverScreen(RequestSync);
  emitNearbyOrders(buildOrder());
  const previousState = useRequestStore.getState();

  await emitPosition(buildPositionNorthOfPickup(100));

  expect(useRequestStore.getState()).toBe(previousState);
});
