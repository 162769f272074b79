import {FieldValue} from 'firebase-admin/firestore';
import type {CallableInput, CallableResult} from '@domain/callables';
import type {Order} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';
import {requireActiveUser, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {
  assertFound,
  readDocuments,
  runTransaction,
  type TransactionContext,
} from '../database/transaction';
import {assertParticipant} from '../orders/orderState';
import {buildMessagePreview, writeTicketMessage} from './ticketThread';

async function readOwnOrder(
  tx: TransactionContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  const [order] = await readDocuments(tx, tx.orders.doc(orderId));
  assertFound(order, `orderId=${orderId}`);
  assertParticipant(userId, order);
  return order;
}

export async function createTicket(
  context: CallContext,
  input: CallableInput<'createTicket'>,
): Promise<CallableResult<'createTicket'>> {
  const caller = requireRole(context, 'customer', 'driver');
  const {subject, text, orderId} = input;
  const request = createIdempotentRequest(context, 'createTicket', input);
  const ticketId = request.id;

  await runTransaction(context, async tx => {
    const [record, user] = await readDocuments(
      tx,
      request.recordRef,
      tx.users.doc(caller.uid),
    );
    const {name} = requireActiveUser(user);
    const order = orderId ? await readOwnOrder(tx, caller.uid, orderId) : null;
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    tx.transaction.create(tx.tickets.doc(ticketId), {
      id: ticketId,
      userId: caller.uid,
      userName: name,
      userRole: caller.role,
      orderId: order?.id ?? null,
      orderCode: order?.orderCode ?? null,
      hasActiveOrder: order !== null && isActiveStatus(order.status),
      subject,
      status: 'open',
      lastMessagePreview: buildMessagePreview(text),
      closedBy: null,
      createdAt: tx.nowMs,
      updatedAt: tx.nowMs,
    });
    writeTicketMessage(tx, caller, {id: request.id, ticketId, text});
    if (order && !order.isFinished) {
      tx.transaction.set(
        tx.orderLinks.doc(order.id),
        {ticketIds: FieldValue.arrayUnion(ticketId)},
        {merge: true},
      );
    }
  });
  return {ticketId};
}
