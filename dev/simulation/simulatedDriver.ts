import {computeDestinationPoint, getRhumbLineBearing} from 'geolib';
import {calculatePathMeters} from '@domain/geo';
import {MAX_AMOUNT, PIASTRES_PER_EGP, SECOND_MS} from '@domain/limits';
import type {Order, OrderDocument} from '@domain/order';
import {findCurrentStop} from '@domain/orderStatus';
import {collections, readDocument, readQuery} from '../emulatorAdmin';
import type {Account} from '../factories/accounts';
import {advanceOrder, createOffer, readOrder} from '../factories/orderSteps';
import {answerChat} from './answerChat';

const QUOTE_INTERVAL_MS = 2 * SECOND_MS;
/** Shared equally by the legs of an order. */
const DRIVING_DURATION_MS = 50 * SECOND_MS;
const PICKUP_DURATION_MS = 10 * SECOND_MS;

const BASE_PRICE = 45 * PIASTRES_PER_EGP;
const PRICE_PER_METER = 0.8;
const PRICE_STEP = 5 * PIASTRES_PER_EGP;

function getStatusAgeMs({statusHistory, createdAt}: Order): number {
  return Date.now() - (statusHistory.at(-1)?.changedAt ?? createdAt);
}

/** A higher `driverIndex` quotes from further away, for less. */
async function sendQuote(
  driver: Account,
  driverIndex: number,
  order: Order,
): Promise<void> {
  const {latitude, longitude} = computeDestinationPoint(
    order.pickup,
    700 + 500 * driverIndex,
    60 + 120 * driverIndex,
  );
  await driver.call('updateDriverLocation', {lat: latitude, lng: longitude});

  const fullPrice =
    BASE_PRICE +
    calculatePathMeters(order.stops) * PRICE_PER_METER +
    (order.goodsEstimate ?? 0);
  const stepCount = Math.round(Math.min(fullPrice, MAX_AMOUNT) / PRICE_STEP);
  await createOffer(driver, order, {
    price: (stepCount - driverIndex) * PRICE_STEP,
    etaMinutes: 3 + 2 * driverIndex,
  });
}

async function quoteOpenOrder(
  driver: Account,
  driverIndex: number,
  simulatedUserIds: string[],
): Promise<void> {
  const [openOrders, pendingOffers] = await Promise.all([
    readQuery(collections.orders.where('status', '==', 'open')),
    readQuery(
      collections.offers
        .where('driverId', '==', driver.id)
        .where('status', '==', 'pending'),
    ),
  ]);
  const unquotedOrder = openOrders.find(
    order =>
      !simulatedUserIds.includes(order.customerId) &&
      order.expiresAt > Date.now() &&
      getStatusAgeMs(order) >= (driverIndex + 1) * QUOTE_INTERVAL_MS &&
      pendingOffers.every(({orderId}) => orderId !== order.id),
  );
  if (unquotedOrder) {
    await sendQuote(driver, driverIndex, unquotedOrder);
  }
}

async function driveToCurrentStop(
  driver: Account,
  order: OrderDocument,
): Promise<void> {
  const {driverLocation: origin, acceptedAt, stops} = order;
  const stop = findCurrentStop(order);
  if (!origin || !stop || acceptedAt === null) {
    return;
  }
  const departureMs = Math.max(
    acceptedAt,
    ...stops.map(({doneAt}) => doneAt ?? 0),
  );
  const arrivalMs = departureMs + DRIVING_DURATION_MS / stops.length;
  const nowMs = Date.now();
  const hasArrived = nowMs >= arrivalMs;
  const fraction = hasArrived
    ? 1
    : (nowMs - origin.updatedAt) / (arrivalMs - origin.updatedAt);

  await driver.call('updateDriverLocation', {
    lat: origin.lat + (stop.lat - origin.lat) * fraction,
    lng: origin.lng + (stop.lng - origin.lng) * fraction,
    heading: getRhumbLineBearing(origin, stop),
  });
  if (hasArrived) {
    await advanceOrder(driver, order);
  }
}

export async function runDriverStep(
  driver: Account,
  driverIndex: number,
  simulatedUserIds: string[],
): Promise<void> {
  const {activeOrderId} = await readDocument(
    collections.driverProfiles,
    driver.id,
  );
  if (activeOrderId === null) {
    await quoteOpenOrder(driver, driverIndex, simulatedUserIds);
    return;
  }
  const order = await readOrder(activeOrderId);
  await answerChat(driver, order);
  if (order.status !== 'driver_arriving') {
    await driveToCurrentStop(driver, order);
  } else if (getStatusAgeMs(order) >= PICKUP_DURATION_MS) {
    await advanceOrder(driver, order);
  }
}
