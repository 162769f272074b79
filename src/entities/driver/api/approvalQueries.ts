import {
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {DriverProfile} from '@domain/driver';
import {getCollectionRef} from '@/shared/api/collections';

/** Drivers whom no agent has decided on yet, oldest first. */
export function createApprovalQueueQuery(
  firestore: Firestore,
): Query<DriverProfile> {
  return query(
    getCollectionRef<DriverProfile>(firestore, 'driverProfiles'),
    where('approved', '==', false),
    where('rejectedAt', '==', null),
    orderBy('createdAt'),
  );
}
