import {
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {OrderDocument} from '@domain/order';
import {getOrdersRef} from './orderQueries';

export function createLatestOrdersQuery(
  firestore: Firestore,
): Query<OrderDocument> {
  return query(getOrdersRef(firestore), orderBy('createdAt', 'desc'));
}

export function createOrderByCodeQuery(
  firestore: Firestore,
  orderCode: string,
): Query<OrderDocument> {
  return query(getOrdersRef(firestore), where('orderCode', '==', orderCode));
}
