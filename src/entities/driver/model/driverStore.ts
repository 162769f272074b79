import {useEffect} from 'react';
import type {DriverProfile} from '@domain/driver';
import {useFirestore} from '@/shared/api/collections';
import {
  createDocumentStore,
  syncDocumentStore,
} from '@/shared/api/documentStore';
import {getDriverProfileRef} from '../api/driverQueries';

/** The position is left out, so that a location update causes no render and no storage write. */
export type OwnDriverProfile = Omit<DriverProfile, 'lat' | 'lng' | 'lastSeen'>;

/** The signed-in driver's profile. Its `data` stays undefined for the other roles. */
export const useDriverProfileStore =
  createDocumentStore<OwnDriverProfile>('driverProfile');

export function useDriverProfileSync(driverId: string): void {
  const firestore = useFirestore();
  useEffect(
    () =>
      syncDocumentStore(
        useDriverProfileStore,
        getDriverProfileRef(firestore, driverId),
        ({lat, lng, lastSeen, ...profile}) => profile,
      ),
    [firestore, driverId],
  );
}
