import {FieldPath} from 'firebase-admin/firestore';
import type {CallableInput, CallableResult} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {MAX_UNFINISHED_ORDER_COUNT} from '@domain/limits';
import type {StopInput} from '@domain/schemas/orders';
import {requireActiveUser, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {getContactsRef, getParcelPhotoRef} from '../database/collections';
import {
  readDocuments,
  runTransaction,
  type TransactionContext,
} from '../database/transaction';
import {
  findNearbyDrivers,
  notifyNearbyDrivers,
} from '../notifications/notifyNearbyDrivers';
import {
  buildNewContacts,
  buildNewOrder,
  generateUnusedOrderCode,
} from './newOrder';
import {isUnfinishedOrder} from './orderState';

/** Drops the finished orders once the list is full. A finished order stays finished, so the read takes no lock. */
async function pruneOrderIds(
  tx: TransactionContext,
  orderIds: string[],
): Promise<string[]> {
  if (orderIds.length < MAX_UNFINISHED_ORDER_COUNT) {
    return orderIds;
  }
  const {docs} = await tx.orders
    .where(FieldPath.documentId(), 'in', orderIds)
    .get();
  return docs
    .filter(doc => isUnfinishedOrder(doc.data(), tx.nowMs))
    .map(doc => doc.id);
}

export async function createOrder(
  context: CallContext,
  input: CallableInput<'createOrder'>,
): Promise<CallableResult<'createOrder'>> {
  const {uid: customerId} = requireRole(context, 'customer');
  const request = createIdempotentRequest(context, 'createOrder', input);
  const orderId = request.id;
  const {lat, lng} = input.stops[0] as StopInput;
  const pickup = {lat, lng};
  const [orderCode, nearbyDrivers] = await Promise.all([
    generateUnusedOrderCode(context.db),
    findNearbyDrivers(context, pickup),
  ]);

  await runTransaction(context, async tx => {
    const linksRef = tx.customerLinks.doc(customerId);
    const [record, user, customerLinks] = await readDocuments(
      tx,
      request.recordRef,
      tx.users.doc(customerId),
      linksRef,
    );
    requireActiveUser(user);
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    const recentOrderIds = await pruneOrderIds(
      tx,
      customerLinks?.recentOrderIds ?? [],
    );
    if (recentOrderIds.length >= MAX_UNFINISHED_ORDER_COUNT) {
      throw new DomainError(
        'ORDER_LIMIT_REACHED',
        `customerId=${customerId} has ${recentOrderIds.length} unfinished orders`,
      );
    }

    const order = buildNewOrder(
      {id: orderId, orderCode, customerId, pickup, createdAt: tx.nowMs},
      input,
    );
    tx.transaction.create(tx.orders.doc(orderId), order);
    tx.transaction.create(
      getContactsRef(tx.db, orderId),
      buildNewContacts(input.stops),
    );
    if (order.hasParcelPhoto && input.parcelPhotoUrl) {
      tx.transaction.create(getParcelPhotoRef(tx.db, orderId), {
        photoUrl: input.parcelPhotoUrl,
      });
    }
    tx.transaction.set(linksRef, {
      recentOrderIds: [...recentOrderIds, orderId],
    });
    notifyNearbyDrivers(tx, order, nearbyDrivers);
  });
  return {orderId};
}
