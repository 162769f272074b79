import {randomInt} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import type {CallableInput} from '@domain/callables';
import {ORDER_EXPIRY_MS} from '@domain/limits';
import {
  ORDER_CODE_ALPHABET,
  ORDER_CODE_LENGTH,
  type Order,
  type OrderContacts,
  type OrderDocument,
} from '@domain/order';
import type {StopInput} from '@domain/schemas/orders';
import {getCollections} from '../database/collections';

/** The fields that a new order starts with and a reopened order returns to. */
export const OPEN_ORDER_FIELDS = {
  status: 'open',
  firstOfferAt: null,
  acceptedOfferId: null,
  acceptedAt: null,
  customerName: null,
  driverId: null,
  driver: null,
  driverLocation: null,
  etaMinutes: null,
  price: 0,
  walletAmount: 0,
  cashAmount: 0,
  arrivalDistanceMeters: null,
} satisfies Partial<OrderDocument>;

export async function generateUnusedOrderCode(db: Firestore): Promise<string> {
  const orderCode = Array.from(
    {length: ORDER_CODE_LENGTH},
    () => ORDER_CODE_ALPHABET[randomInt(ORDER_CODE_ALPHABET.length)],
  ).join('');
  const duplicates = await getCollections(db)
    .orders.where('orderCode', '==', orderCode)
    .select()
    .limit(1)
    .get();
  return duplicates.empty ? orderCode : generateUnusedOrderCode(db);
}

/** Drops the input fields that do not apply to the service type or the payment mode. */
export function buildNewOrder(
  identity: Pick<
    Order,
    'id' | 'orderCode' | 'customerId' | 'pickup' | 'createdAt'
  >,
  input: CallableInput<'createOrder'>,
): OrderDocument {
  const {
    serviceType,
    paymentMode,
    goodsEstimate = null,
    passengerCount = null,
    parcelSize = null,
    requestedWalletAmount = 0,
  } = input;
  const hasItems = serviceType === 'purchase' || serviceType === 'delivery';
  return {
    ...identity,
    ...OPEN_ORDER_FIELDS,
    serviceType,
    isFinished: false,
    statusHistory: [{status: 'open', changedAt: identity.createdAt}],
    stops: input.stops.map(({kind, lat, lng, address, items = []}, index) => ({
      seq: index + 1,
      kind,
      lat,
      lng,
      address,
      items: hasItems ? items : [],
      doneAt: null,
    })),
    goodsEstimate: serviceType === 'purchase' ? goodsEstimate : null,
    passengerCount: serviceType === 'ride' ? passengerCount : null,
    parcelSize: serviceType === 'parcel' ? parcelSize : null,
    hasParcelPhoto: serviceType === 'parcel' && Boolean(input.parcelPhotoUrl),
    paymentMode,
    requestedWalletAmount:
      paymentMode === 'wallet_partial' ? requestedWalletAmount : 0,
    expiresAt: identity.createdAt + ORDER_EXPIRY_MS,
    finishedAt: null,
    paidAmount: 0,
    refundedAmount: 0,
    cancellationFee: 0,
    cancelledBy: null,
    cancelReason: null,
    cancelledDriverIds: [],
    ratingStars: null,
  };
}

export function buildNewContacts(stops: StopInput[]): OrderContacts {
  return {
    stops: stops.map(({contactName, contactPhone, note}, index) => ({
      seq: index + 1,
      contactName,
      contactPhone,
      note: note || null,
    })),
    customerPhone: null,
    driverPhone: null,
  };
}
