import {randomUUID} from 'node:crypto';
import type {CallableInput} from '@domain/callables';
import type {Offer} from '@domain/offer';
import type {Order, OrderDocument, ServiceType} from '@domain/order';
import {findCurrentStop, isActiveStatus} from '@domain/orderStatus';
import {calculatePaymentSplit} from '@domain/paymentSplit';
import type {StopInput} from '@domain/schemas/orders';
import {SAMPLE_PLACES, type SamplePlaceName} from '../data/samplePlaces';
import {SAMPLE_TEXT} from '../data/sampleText';
import {collections, readDocument} from '../emulatorAdmin';
import type {Account} from './accounts';

export type RequestOptions = Partial<CallableInput<'createOrder'>>;

export interface QuoteOptions {
  price?: number;
  etaMinutes?: number;
}

const DETAILS_BY_SERVICE_TYPE: Record<ServiceType, RequestOptions> = {
  delivery: {},
  purchase: {goodsEstimate: 12_000},
  parcel: {parcelSize: 'medium'},
  ride: {passengerCount: 2},
};

export function readOrder(orderId: string): Promise<OrderDocument> {
  return readDocument(collections.orders, orderId);
}

export function buildStop(
  contact: Account,
  kind: StopInput['kind'],
  placeName: SamplePlaceName,
  overrides?: Partial<StopInput>,
): StopInput {
  const {position, address} = SAMPLE_PLACES[placeName];
  return {
    kind,
    ...position,
    address: address[contact.language],
    contactName: contact.name,
    contactPhone: contact.phone,
    ...overrides,
  };
}

/** A two-stop request with the details that its service type requires. */
export function buildRequest(
  customer: Account,
  serviceType: ServiceType = 'delivery',
  [pickup, dropoff]: readonly [SamplePlaceName, SamplePlaceName] = [
    'downtown',
    'zamalek',
  ],
): CallableInput<'createOrder'> {
  const {items, note} = SAMPLE_TEXT[customer.language];
  return {
    idempotencyKey: randomUUID(),
    serviceType,
    paymentMode: 'cash',
    stops: [
      buildStop(
        customer,
        'pickup',
        pickup,
        serviceType === 'purchase' ? {items} : {},
      ),
      buildStop(
        customer,
        'dropoff',
        dropoff,
        serviceType === 'ride' ? {} : {note},
      ),
    ],
    ...DETAILS_BY_SERVICE_TYPE[serviceType],
  };
}

export async function postRequest(
  customer: Account,
  options: RequestOptions = {},
  nowMs?: number,
): Promise<OrderDocument> {
  const input = {...buildRequest(customer, options.serviceType), ...options};
  const {orderId} = await customer.call('createOrder', input, nowMs);
  return readOrder(orderId);
}

export async function createOffer(
  driver: Account,
  order: Pick<Order, 'id'>,
  {price = 25_000, etaMinutes = 8}: QuoteOptions = {},
  nowMs?: number,
): Promise<Offer> {
  const {offerId} = await driver.call(
    'createOffer',
    {idempotencyKey: randomUUID(), orderId: order.id, price, etaMinutes},
    nowMs,
  );
  return readDocument(collections.offers, offerId);
}

export async function acceptOffer(
  customer: Account,
  offer: Offer,
  nowMs?: number,
): Promise<OrderDocument> {
  const {cashAmount} = calculatePaymentSplit(
    await readOrder(offer.orderId),
    offer.price,
    await readDocument(collections.wallets, customer.id),
  );
  await customer.call(
    'acceptOffer',
    {offerId: offer.id, expectedCashAmount: cashAmount},
    nowMs,
  );
  return readOrder(offer.orderId);
}

/** Takes the driver's next step: Arrived, Picked up, Next stop or Delivered. */
export async function advanceOrder(
  driver: Account,
  {id: orderId}: Pick<Order, 'id'>,
  nowMs?: number,
): Promise<OrderDocument> {
  const order = await readOrder(orderId);
  const stop = findCurrentStop(order);
  if (!stop || !isActiveStatus(order.status)) {
    throw new Error(
      `orderId=${orderId} has no next step in status=${order.status}`,
    );
  }
  await driver.call(
    'advanceStatus',
    {orderId, expectedStatus: order.status, expectedStopSeq: stop.seq},
    nowMs,
  );
  return readOrder(orderId);
}
