import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import type {Order} from '@domain/order';
import {getRefundTerms} from '@domain/refund';
import type {User} from '@domain/user';
import {requireAgentId} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {isAssignedOrder} from '../orders/orderState';
import {writeStatusChange} from '../orders/writeStatusChange';
import {
  buildHoldEntry,
  postLedgerEntries,
  type NewLedgerEntry,
} from '../wallet/ledger';
import {recordCancellation} from './endAssignment';

type Input = CallableInput<'agentRefund'>;

function assertRefundAllowed(
  order: Order,
  customer: User | undefined,
  {expectedStatus, expectedRefundedAmount, amount}: Input,
): void {
  const {id, status, refundedAmount} = order;
  if (status !== expectedStatus || refundedAmount !== expectedRefundedAmount) {
    throw new DomainError(
      'ORDER_CHANGED',
      `status=${status}, refundedAmount=${refundedAmount} differ from expectedStatus=${expectedStatus}, expectedRefundedAmount=${expectedRefundedAmount}`,
    );
  }
  const terms = getRefundTerms(order);
  if (!terms) {
    throw new DomainError(
      'REFUND_NOT_AVAILABLE',
      `orderId=${id} has status=${status}`,
    );
  }
  if (customer?.deletedAt !== null) {
    throw new DomainError(
      'REFUND_NOT_AVAILABLE',
      `customerId=${order.customerId} is deleted`,
    );
  }
  const {minAmount, maxAmount} = terms;
  if (amount < minAmount) {
    throw new DomainError(
      'INVALID_ARGUMENT',
      `amount=${amount} is below minAmount=${minAmount} for status=${status}`,
      {path: 'amount'},
    );
  }
  if (amount > maxAmount) {
    throw new DomainError(
      'REFUND_LIMIT_EXCEEDED',
      `amount=${amount} exceeds maxAmount=${maxAmount} for orderId=${id}`,
      {maxAmount},
    );
  }
}

/** Refunds to the wallet. An `in_progress` order is cancelled first, and its hold is charged. */
export async function agentRefund(
  context: CallContext,
  input: Input,
): Promise<void> {
  const agentId = await requireAgentId(context);
  const {idempotencyKey, orderId, amount, reason} = input;
  const request = createIdempotentRequest(context, 'agentRefund', input);

  await runTransaction(context, async tx => {
    const [record, order, orderLinks] = await readDocuments(
      tx,
      request.recordRef,
      tx.orders.doc(orderId),
      tx.orderLinks.doc(orderId),
    );
    assertFound(order, `orderId=${orderId}`);
    const {customerId, orderCode} = order;
    const [customer, wallet] = await readDocuments(
      tx,
      tx.users.doc(customerId),
      tx.wallets.doc(customerId),
    );
    assertFound(wallet, `the wallet of userId=${customerId}`);
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    assertRefundAllowed(order, customer, input);

    const refundedAmount = order.refundedAmount + amount;
    const refundEntry: NewLedgerEntry = {
      id: request.id,
      type: 'refund',
      amount,
      orderId,
      orderCode,
      idempotencyKey,
      agentId,
      reason,
    };
    if (isAssignedOrder(order)) {
      postLedgerEntries(tx, wallet, [
        buildHoldEntry(order, 'charge', 'agent_cancelled'),
        refundEntry,
      ]);
      recordCancellation(
        tx,
        order,
        {uid: agentId, role: 'agent'},
        {reason, fee: 0, refundedAmount},
      );
      writeStatusChange(
        tx,
        {order, orderLinks},
        {
          status: 'cancelled',
          cancelledBy: 'agent',
          cancelReason: reason,
          paidAmount: order.walletAmount,
          refundedAmount,
        },
      );
    } else {
      postLedgerEntries(tx, wallet, [refundEntry]);
      updateDocument(tx, tx.orders.doc(orderId), {refundedAmount});
    }
    if (order.status === 'cancelled' && order.acceptedOfferId !== null) {
      updateDocument(tx, tx.cancellations.doc(order.acceptedOfferId), {
        refundedAmount,
        reviewedAt: tx.nowMs,
        reviewedBy: agentId,
      });
    }
    if (amount > 0) {
      writeNotification(tx, customerId, {
        type: 'refund_issued',
        orderId,
        amount,
      });
    }
  });
}
