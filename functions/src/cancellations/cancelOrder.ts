import type {CallableInput} from '@domain/callables';
import {
  getCancellationOutcome,
  type AllowedCancellation,
} from '@domain/cancellation';
import {DomainError} from '@domain/errors';
import type {Order} from '@domain/order';
import {getEffectiveStatus} from '@domain/orderStatus';
import {
  assertOwner,
  requireAgentId,
  requireRole,
  type CallerWithRole,
} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
} from '../database/transaction';
import {findNearbyDrivers} from '../notifications/notifyNearbyDrivers';
import {isAssignedOrder} from '../orders/orderState';
import {writeStatusChange} from '../orders/writeStatusChange';
import {
  buildFeeEntry,
  buildHoldEntry,
  postLedgerEntries,
  readWallet,
} from '../wallet/ledger';
import {recordCancellation, reopenOrder} from './endAssignment';

type Input = CallableInput<'cancelOrder'>;

async function authorizeCaller(
  context: CallContext,
  {reason}: Input,
): Promise<CallerWithRole> {
  const caller = requireRole(context, 'customer', 'driver', 'agent');
  if (caller.role === 'agent') {
    await requireAgentId(context);
    if (!reason) {
      throw new DomainError(
        'INVALID_ARGUMENT',
        'reason is required for role=agent',
        {path: 'reason'},
      );
    }
  }
  return caller;
}

/** Checks the policy's outcome against what the caller was shown. Returns null when the call has nothing to change. */
function resolveOutcome(
  order: Order,
  {uid, role}: CallerWithRole,
  {expectedOfferId, expectedFee = 0}: Input,
  nowMs: number,
): AllowedCancellation | null {
  if (order.cancelledDriverIds.includes(uid)) {
    return null;
  }
  if (role !== 'agent') {
    assertOwner(uid, role === 'driver' ? order.driverId : order.customerId);
  }
  const outcome = getCancellationOutcome(
    {...order, status: getEffectiveStatus(order, nowMs)},
    role,
  );
  if (outcome.kind === 'already_ended') {
    return null;
  }
  if (order.acceptedOfferId !== expectedOfferId) {
    throw new DomainError(
      'ORDER_CHANGED',
      `acceptedOfferId=${order.acceptedOfferId} differs from expectedOfferId=${expectedOfferId}`,
    );
  }
  if (outcome.kind === 'agent_required') {
    throw new DomainError(
      role === 'agent' ? 'REFUND_REQUIRED' : 'AGENT_REQUIRED',
      `orderId=${order.id} has status=${order.status}, which requires agentRefund`,
    );
  }
  if (outcome.fee > expectedFee) {
    throw new DomainError(
      'CANCELLATION_FEE_CHANGED',
      `fee=${outcome.fee} exceeds expectedFee=${expectedFee}`,
      {fee: outcome.fee},
    );
  }
  return outcome;
}

export async function cancelOrder(
  context: CallContext,
  input: Input,
): Promise<void> {
  const caller = await authorizeCaller(context, input);
  const {orderId} = input;
  const reason = input.reason || null;

  await runTransaction(context, async tx => {
    // Only a customer has a wallet. Other callers need a second read, once the order has named its customer.
    const [order, orderLinks, callerWallet] = await readDocuments(
      tx,
      tx.orders.doc(orderId),
      tx.orderLinks.doc(orderId),
      tx.wallets.doc(caller.uid),
    );
    assertFound(order, `orderId=${orderId}`);
    const outcome = resolveOutcome(order, caller, input, tx.nowMs);
    if (!outcome) {
      return;
    }
    const {fee, nextStatus} = outcome;

    if (isAssignedOrder(order)) {
      const [wallet, nearbyDrivers] = await Promise.all([
        callerWallet?.userId === order.customerId
          ? callerWallet
          : readWallet(tx, order.customerId),
        nextStatus === 'open' ? findNearbyDrivers(tx, order.pickup) : [],
      ]);
      postLedgerEntries(tx, wallet, [
        buildHoldEntry(order, 'release', `${caller.role}_cancelled`),
        buildFeeEntry(order, fee),
      ]);
      recordCancellation(tx, order, caller, {reason, fee, refundedAmount: 0});
      if (nextStatus === 'open') {
        reopenOrder(tx, {order, orderLinks}, nearbyDrivers);
        return;
      }
    }
    writeStatusChange(
      tx,
      {order, orderLinks},
      {
        status: 'cancelled',
        cancelledBy: caller.role,
        cancelReason: reason,
        cancellationFee: fee,
        paidAmount: fee,
      },
    );
  });
}
