import type {CallableInput} from '@domain/callables';
import {requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {assertApproved} from './driverState';
import {takeDriverOffline} from './takeDriverOffline';

export async function setDriverOnline(
  context: CallContext,
  {online, lat, lng}: CallableInput<'setDriverOnline'>,
): Promise<void> {
  const {uid} = requireRole(context, 'driver');

  await runTransaction(context, async tx => {
    const profileRef = tx.driverProfiles.doc(uid);
    const [profile] = await readDocuments(tx, profileRef);
    assertFound(profile, `driverId=${uid}`);
    if (online) {
      assertApproved(profile);
      updateDocument(tx, profileRef, {online, lat, lng, lastSeen: tx.nowMs});
    } else {
      await takeDriverOffline(tx, profile);
    }
  });
}
