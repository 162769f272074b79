import {calculateDistanceMeters, type Coordinates} from '@domain/geo';
import {
  MAX_UNFINISHED_ORDER_COUNT,
  NEARBY_RADIUS_METERS,
  SECOND_MS,
} from '@domain/limits';
import {SERVICE_TYPES, type Order} from '@domain/order';
import {
  getLastLocation,
  isRecentLocation,
} from '../../functions/src/drivers/driverState';
import {SAMPLE_PLACES, type SamplePlaceName} from '../data/samplePlaces';
import {collections, readQuery} from '../emulatorAdmin';
import type {Account} from '../factories/accounts';
import {acceptOffer, buildRequest, postRequest} from '../factories/orderSteps';
import {answerChat} from './answerChat';

const NEARBY_REQUEST_COUNT = 2;
const ACCEPT_DELAY_MS = 4 * SECOND_MS;
const PLACE_NAMES = Object.keys(SAMPLE_PLACES) as SamplePlaceName[];

function pickRandomItem<Item>(items: readonly Item[]): Item | undefined {
  return items[Math.floor(Math.random() * items.length)];
}

function isNearby(from: Coordinates, to: Coordinates): boolean {
  return calculateDistanceMeters(from, to) <= NEARBY_RADIUS_METERS;
}

async function postRequestNear(
  customer: Account,
  {lat, lng}: Coordinates,
): Promise<void> {
  const nearbyPlace = pickRandomItem(
    PLACE_NAMES.filter(name =>
      isNearby({lat, lng}, SAMPLE_PLACES[name].position),
    ),
  );
  const pickup = nearbyPlace ?? 'downtown';
  const dropoff =
    pickRandomItem(
      PLACE_NAMES.filter(name => name !== pickup && name !== 'heliopolis'),
    ) ?? 'zamalek';
  const request = buildRequest(customer, pickRandomItem(SERVICE_TYPES), [
    pickup,
    dropoff,
  ]);
  // A real phone can be far from every sample place.
  const pickupOverrides = nearbyPlace ? {} : {lat, lng, address: 'Your street'};

  await postRequest(customer, {
    ...request,
    stops: request.stops.map(stop =>
      stop.kind === 'pickup' ? {...stop, ...pickupOverrides} : stop,
    ),
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 2_000,
  });
}

async function postMissingRequest(
  customer: Account,
  openOrders: Order[],
  simulatedUserIds: string[],
): Promise<void> {
  const idleDrivers = await readQuery(
    collections.driverProfiles
      .where('online', '==', true)
      .where('activeOrderId', '==', null),
  );
  const driverLocation = idleDrivers
    .filter(({userId}) => !simulatedUserIds.includes(userId))
    .map(getLastLocation)
    .find(
      location =>
        location &&
        isRecentLocation(location, Date.now()) &&
        openOrders.filter(({pickup}) => isNearby(location, pickup)).length <
          NEARBY_REQUEST_COUNT,
    );
  if (driverLocation) {
    await postRequestNear(customer, driverLocation);
  }
}

async function acceptPendingOffer(customer: Account): Promise<void> {
  const offers = await readQuery(
    collections.offers
      .where('customerId', '==', customer.id)
      .where('status', '==', 'pending'),
  );
  const offer = offers.find(
    ({createdAt}) => Date.now() - createdAt >= ACCEPT_DELAY_MS,
  );
  if (offer) {
    await acceptOffer(customer, offer);
  }
}

export async function runCustomerStep(
  customer: Account,
  simulatedUserIds: string[],
): Promise<void> {
  await acceptPendingOffer(customer);

  const orders = await readQuery(
    collections.orders
      .where('customerId', '==', customer.id)
      .where('isFinished', '==', false),
  );
  for (const order of orders) {
    if (order.status !== 'open') {
      await answerChat(customer, order);
    } else if (order.cancelledDriverIds.length > 0) {
      // The driver who cancelled cannot quote again, so a new request replaces this one.
      await customer.call('cancelOrder', {
        orderId: order.id,
        expectedOfferId: null,
      });
    }
  }
  if (orders.length < MAX_UNFINISHED_ORDER_COUNT) {
    const openOrders = orders.filter(({status}) => status === 'open');
    await postMissingRequest(customer, openOrders, simulatedUserIds);
  }
}
