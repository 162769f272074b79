import {DomainError} from '@domain/errors';
import {requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {takeDriverOffline} from '../drivers/takeDriverOffline';
import {isUnfinishedOrder} from '../orders/orderState';
import {completeDeletion} from './completeDeletion';

function createUnfinishedOrderError(userId: string): DomainError {
  return new DomainError(
    'ACCOUNT_HAS_UNFINISHED_ORDER',
    `userId=${userId} has an unfinished order`,
  );
}

/** Only an active order holds money, so the first check also covers `held`. */
async function assertCustomerDeletable(
  tx: TransactionContext,
  userId: string,
): Promise<void> {
  const orders = await tx.transaction.get(
    tx.orders
      .where('customerId', '==', userId)
      .where('isFinished', '==', false),
  );
  if (orders.docs.some(doc => isUnfinishedOrder(doc.data(), tx.nowMs))) {
    throw createUnfinishedOrderError(userId);
  }
  const pendingTopUps = await tx.transaction.get(
    tx.walletTxns
      .where('userId', '==', userId)
      .where('status', '==', 'pending')
      .limit(1),
  );
  if (!pendingTopUps.empty) {
    throw new DomainError(
      'ACCOUNT_HAS_PENDING_TOP_UP',
      `userId=${userId} has a pending top-up`,
    );
  }
}

export async function deleteAccount(context: CallContext): Promise<void> {
  const {uid, role} = requireRole(context, 'customer', 'driver', 'agent');

  await runTransaction(context, async tx => {
    const [user, profile] = await readDocuments(
      tx,
      tx.users.doc(uid),
      tx.driverProfiles.doc(uid),
    );
    assertFound(user, `userId=${uid}`);
    if (user.deletedAt !== null) {
      return;
    }
    if (role === 'customer') {
      await assertCustomerDeletable(tx, uid);
    }
    if (profile?.activeOrderId) {
      throw createUnfinishedOrderError(uid);
    }
    if (profile) {
      // rejectedAt keeps the profile out of the agents' approval queue.
      await takeDriverOffline(tx, profile, {
        approved: false,
        rejectedAt: tx.nowMs,
      });
    }
    updateDocument(tx, tx.users.doc(uid), {
      name: '',
      phone: '',
      photoUrl: null,
      deletedAt: tx.nowMs,
    });
  });

  await completeDeletion(context, uid);
}
