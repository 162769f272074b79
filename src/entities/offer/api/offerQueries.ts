import {
  query,
  where,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {getCollectionRef, getDocumentRef} from '@/shared/api/collections';

export function getOffersRef(firestore: Firestore): CollectionReference<Offer> {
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
