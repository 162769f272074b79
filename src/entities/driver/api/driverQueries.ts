import type {DocumentReference, Firestore} from 'firebase/firestore';
import type {DriverProfile} from '@domain/driver';
import {getDocumentRef} from '@/shared/api/collections';

export function getDriverProfileRef(
  firestore: Firestore,
  driverId: string,
): DocumentReference<DriverProfile> {
  return getDocumentRef(firestore, 'driverProfiles', driverId);
}
