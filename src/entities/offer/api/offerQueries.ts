import {
  limit,
  orderBy,
  query,
  where,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {PAGE_SIZE} from '@domain/limits';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {getCollectionRef, getDocumentRef} from '@/shared/api/collections';

function getOffersRef(firestore: Firestore): CollectionReference<Offer> {
  return getCollectionRef(firestore, 'offers');
}

function createOrderOffersQuery(
  firestore: Firestore,
  order: Pick<Order, 'id' | 'customerId'>,
): Query<Offer> {
  return query(
    getOffersRef(firestore),
    where('customerId', '==', order.customerId),
    where('orderId', '==', order.id),
  );
}

export function getOfferRef(
  firestore: Firestore,
  offerId: string,
): DocumentReference<Offer> {
  return getDocumentRef(firestore, 'offers', offerId);
}

export function createPendingOffersQuery(
  firestore: Firestore,
  order: Pick<Order, 'id' | 'customerId'>,
): Query<Offer> {
  return query(
    createOrderOffersQuery(firestore, order),
    where('status', '==', 'pending'),
  );
}

/** The offer of a driver who cancelled the order. The reopened order itself keeps only the driver's id. */
export function createCancelledOfferQuery(
  firestore: Firestore,
  order: Pick<Order, 'id' | 'customerId'>,
  driverId: string,
): Query<Offer> {
  return query(
    createOrderOffersQuery(firestore, order),
    where('driverId', '==', driverId),
    where('closeReason', '==', 'driver_cancelled'),
  );
}

export function createDriverPendingOffersQuery(
  firestore: Firestore,
  driverId: string,
): Query<Offer> {
  return query(
    getOffersRef(firestore),
    where('driverId', '==', driverId),
    where('status', '==', 'pending'),
  );
}

/** The driver's most recently closed offers, whose `closeReason` says why each was lost. */
export function createDriverClosedOffersQuery(
  firestore: Firestore,
  driverId: string,
): Query<Offer> {
  return query(
    getOffersRef(firestore),
    where('driverId', '==', driverId),
    orderBy('closedAt', 'desc'),
    limit(PAGE_SIZE),
  );
}
