import type {CallableInput} from '@domain/callables';
import {assertAccountExists, requireAgentId} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {takeDriverOffline} from './takeDriverOffline';

/** Revoking fails with DRIVER_HAS_ACTIVE_ORDER until the agent has cancelled that order. */
export async function setDriverApproval(
  context: CallContext,
  {driverId, approved, reason}: CallableInput<'setDriverApproval'>,
): Promise<void> {
  const agentId = await requireAgentId(context);

  await runTransaction(context, async tx => {
    const profileRef = tx.driverProfiles.doc(driverId);
    const [profile, user] = await readDocuments(
      tx,
      profileRef,
      tx.users.doc(driverId),
    );
    assertFound(profile, `driverId=${driverId}`);
    assertAccountExists(user, driverId);
    const isRepeat = approved ? profile.approved : profile.rejectedAt !== null;
    if (isRepeat) {
      return;
    }
    const review = {
      approved,
      rejectedAt: approved ? null : tx.nowMs,
      reviewedBy: agentId,
      reviewReason: reason || null,
    };
    if (approved) {
      updateDocument(tx, profileRef, review);
    } else {
      await takeDriverOffline(tx, profile, review);
    }
    writeNotification(tx, driverId, {type: 'approval_changed', approved});
  });
}
