import {
  orderBy,
  query,
  where,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {calculateBoundingBox, type Coordinates} from '@domain/geo';
import {NEARBY_RADIUS_METERS} from '@domain/limits';
import type {OrderContacts, OrderDocument, ParcelPhoto} from '@domain/order';
import type {SelectableRole} from '@domain/user';
import {getCollectionRef, getDocumentRef} from '@/shared/api/collections';

/** A driver can move this far from a nearby query's centre before it must be rebuilt. */
export const NEARBY_QUERY_PADDING_METERS = 300;

export function getOrdersRef(
  firestore: Firestore,
): CollectionReference<OrderDocument> {
  return getCollectionRef(firestore, 'orders');
}

export function getOrderRef(
  firestore: Firestore,
  orderId: string,
): DocumentReference<OrderDocument> {
  return getDocumentRef(firestore, 'orders', orderId);
}

export function getOrderContactsRef(
  firestore: Firestore,
  orderId: string,
): DocumentReference<OrderContacts> {
  return getDocumentRef(firestore, `orders/${orderId}/private`, 'contacts');
}

export function getParcelPhotoRef(
  firestore: Firestore,
  orderId: string,
): DocumentReference<ParcelPhoto> {
  return getDocumentRef(firestore, `orders/${orderId}/photos`, 'parcel');
}

/** Unfinished orders first, then the newest. */
export function createUserOrdersQuery(
  firestore: Firestore,
  userId: string,
  role: SelectableRole,
): Query<OrderDocument> {
  return query(
    getOrdersRef(firestore),
    where(`${role}Id`, '==', userId),
    orderBy('isFinished'),
    orderBy('createdAt', 'desc'),
  );
}

/** Open orders in a box around `center`. The caller filters them by exact distance. */
export function createNearbyOrdersQuery(
  firestore: Firestore,
  center: Coordinates,
): Query<OrderDocument> {
  const box = calculateBoundingBox(
    center,
    NEARBY_RADIUS_METERS + NEARBY_QUERY_PADDING_METERS,
  );
  return query(
    getOrdersRef(firestore),
    where('status', '==', 'open'),
    where('pickup.lng', '>=', box.west),
    where('pickup.lng', '<=', box.east),
    where('pickup.lat', '>=', box.south),
    where('pickup.lat', '<=', box.north),
    orderBy('pickup.lng'),
    orderBy('pickup.lat'),
  );
}
