import type {CallableInput} from '@domain/callables';
import {requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {assertApproved, assertOnline} from './driverState';

export async function updateDriverLocation(
  context: CallContext,
  {lat, lng, heading}: CallableInput<'updateDriverLocation'>,
): Promise<void> {
  const {uid} = requireRole(context, 'driver');

  await runTransaction(context, async tx => {
    const profileRef = tx.driverProfiles.doc(uid);
    const [profile] = await readDocuments(tx, profileRef);
    assertApproved(profile);
    assertOnline(profile);
    updateDocument(tx, profileRef, {lat, lng, lastSeen: tx.nowMs});
    // The order needs no read: the transaction that ends an assignment also clears activeOrderId.
    if (profile.activeOrderId !== null) {
      updateDocument(tx, tx.orders.doc(profile.activeOrderId), {
        driverLocation: {
          lat,
          lng,
          heading: heading ?? null,
          updatedAt: tx.nowMs,
        },
      });
    }
  });
}
