import {
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Offer} from '@domain/offer';
import {getOffersRef} from './offerQueries';

const REJECTED_OFFER_COUNT = 3;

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

/** The driver's most recently rejected offers, whose `closeReason` says why each was lost. */
export function createDriverRejectedOffersQuery(
  firestore: Firestore,
  driverId: string,
): Query<Offer> {
  return query(
    getOffersRef(firestore),
    where('driverId', '==', driverId),
    where('status', '==', 'rejected'),
    orderBy('closedAt', 'desc'),
    limit(REJECTED_OFFER_COUNT),
  );
}
