import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {calculateDistanceMeters} from '@domain/geo';
import {ORDER_STATUSES, type Order, type Stop} from '@domain/order';
import {findCurrentStop, getNextDriverAction} from '@domain/orderStatus';
import {assertOwner, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {buildHoldEntry, postLedgerEntries, readWallet} from '../wallet/ledger';
import {isAssignedOrder, type AssignedOrder} from './orderState';
import {
  writeStatusChange,
  type LinkedOrder,
  type OrderChanges,
} from './writeStatusChange';

type Input = CallableInput<'advanceStatus'>;
type Progress = OrderChanges & {
  status: 'driver_arriving' | 'in_progress' | 'delivered';
};

function isCurrentStep(
  order: Order,
  {expectedStatus, expectedStopSeq}: Input,
): boolean {
  return (
    order.status === expectedStatus &&
    findCurrentStop(order)?.seq === expectedStopSeq
  );
}

function isCompletedStep(
  order: Order,
  {expectedStatus, expectedStopSeq}: Input,
): boolean {
  if (order.status === expectedStatus) {
    return order.stops.some(
      stop => stop.seq === expectedStopSeq && stop.doneAt !== null,
    );
  }
  return (
    order.status !== 'cancelled' &&
    ORDER_STATUSES.indexOf(order.status) >
      ORDER_STATUSES.indexOf(expectedStatus)
  );
}

function completeCurrentStop(order: Order, nowMs: number): Stop[] {
  const currentStop = findCurrentStop(order);
  return order.stops.map(stop =>
    stop === currentStop ? {...stop, doneAt: nowMs} : stop,
  );
}

function writeProgress(
  tx: TransactionContext,
  linkedOrder: LinkedOrder,
  progress: Progress,
): void {
  const {id: orderId, customerId, serviceType} = linkedOrder.order;
  writeStatusChange(tx, linkedOrder, progress);
  writeNotification(tx, customerId, {
    type: 'status_changed',
    orderId,
    serviceType,
    status: progress.status,
  });
}

async function applyNextAction(
  tx: TransactionContext,
  linkedOrder: LinkedOrder<AssignedOrder>,
): Promise<void> {
  const {order} = linkedOrder;
  const stops = completeCurrentStop(order, tx.nowMs);
  switch (getNextDriverAction(order)) {
    case 'arrived':
      return writeProgress(tx, linkedOrder, {
        status: 'driver_arriving',
        arrivalDistanceMeters:
          order.driverLocation &&
          calculateDistanceMeters(order.driverLocation, order.pickup),
      });
    case 'picked_up':
      return writeProgress(tx, linkedOrder, {status: 'in_progress', stops});
    case 'next_stop':
      return updateDocument(tx, tx.orders.doc(order.id), {stops});
    case 'delivered':
      postLedgerEntries(tx, await readWallet(tx, order.customerId), [
        buildHoldEntry(order, 'charge', 'delivered'),
      ]);
      return writeProgress(tx, linkedOrder, {
        status: 'delivered',
        stops,
        paidAmount: order.price,
      });
  }
}

export async function advanceStatus(
  context: CallContext,
  input: Input,
): Promise<void> {
  const {uid} = requireRole(context, 'driver');
  const {orderId, expectedStatus, expectedStopSeq} = input;

  await runTransaction(context, async tx => {
    const [order, orderLinks] = await readDocuments(
      tx,
      tx.orders.doc(orderId),
      tx.orderLinks.doc(orderId),
    );
    assertFound(order, `orderId=${orderId}`);
    assertOwner(uid, order.driverId);
    if (isCompletedStep(order, input)) {
      return;
    }
    if (!isCurrentStep(order, input) || !isAssignedOrder(order)) {
      throw new DomainError(
        'ORDER_CHANGED',
        `orderId=${orderId} with status=${order.status} is not at expectedStatus=${expectedStatus}, expectedStopSeq=${expectedStopSeq}`,
      );
    }
    await applyNextAction(tx, {order, orderLinks});
  });
}
