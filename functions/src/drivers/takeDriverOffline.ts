import type {DriverProfile} from '@domain/driver';
import {
  readDocuments,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {
  closeOffers,
  filterPendingOfferIds,
  listRecentOfferIds,
} from '../offers/pendingOffers';
import {assertIdle} from './driverState';

/** Also withdraws the driver's pending offers. It reads, so call it before the transaction's first write. */
export async function takeDriverOffline(
  tx: TransactionContext,
  profile: DriverProfile,
  otherChanges: Partial<DriverProfile> = {},
): Promise<void> {
  assertIdle(profile);
  const [driverLinks] = await readDocuments(
    tx,
    tx.driverLinks.doc(profile.userId),
  );
  const offerIds = await filterPendingOfferIds(
    tx,
    listRecentOfferIds(driverLinks),
  );
  closeOffers(tx, offerIds, 'driver_offline');
  updateDocument(tx, tx.driverProfiles.doc(profile.userId), {
    ...otherChanges,
    online: false,
  });
}
