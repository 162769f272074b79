import {
  orderBy,
  query,
  where,
  type CollectionReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Cancellation} from '@domain/cancellation';
import {getCollectionRef} from '@/shared/api/collections';

function getCancellationsRef(
  firestore: Firestore,
): CollectionReference<Cancellation> {
  return getCollectionRef(firestore, 'cancellations');
}

/** Unreviewed cancellations, oldest first. */
export function createReviewQueueQuery(
  firestore: Firestore,
): Query<Cancellation> {
  return query(
    getCancellationsRef(firestore),
    where('reviewedAt', '==', null),
    orderBy('createdAt'),
  );
}

export function createOrderCancellationsQuery(
  firestore: Firestore,
  orderId: string,
): Query<Cancellation> {
  return query(
    getCancellationsRef(firestore),
    where('orderId', '==', orderId),
    orderBy('createdAt'),
  );
}
