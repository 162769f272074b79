import type {Cancellation} from '@domain/cancellation';
import {MINUTE_MS, ORDER_EXPIRY_MS} from '@domain/limits';
import type {CallerWithRole} from '../callable/authorization';
import type {TransactionContext} from '../database/transaction';
import {
  notifyNearbyDrivers,
  type NearbyDriver,
} from '../notifications/notifyNearbyDrivers';
import {writeNotification} from '../notifications/writeNotification';
import {closeOffers} from '../offers/pendingOffers';
import {OPEN_ORDER_FIELDS} from '../orders/newOrder';
import type {AssignedOrder} from '../orders/orderState';
import {writeStatusChange, type LinkedOrder} from '../orders/writeStatusChange';

/** Writes the record for the agents' review queue, and notifies the parties other than `caller`. */
export function recordCancellation(
  tx: TransactionContext,
  order: AssignedOrder,
  caller: CallerWithRole,
  details: Pick<Cancellation, 'reason' | 'fee' | 'refundedAmount'>,
): void {
  const {id: orderId, acceptedOfferId, customerId, driverId} = order;
  const isReviewed = caller.role === 'agent';
  tx.transaction.create(tx.cancellations.doc(acceptedOfferId), {
    ...details,
    id: acceptedOfferId,
    orderId,
    orderCode: order.orderCode,
    customerId,
    driverId,
    cancelledBy: caller.role,
    cancelledByUserId: caller.uid,
    orderStatus: order.status,
    price: order.price,
    heldAmount: order.walletAmount,
    minutesSinceAcceptance: Math.max(
      0,
      Math.floor((tx.nowMs - order.acceptedAt) / MINUTE_MS),
    ),
    etaMinutes: order.etaMinutes,
    arrivalDistanceMeters: order.arrivalDistanceMeters,
    createdAt: tx.nowMs,
    reviewedAt: isReviewed ? tx.nowMs : null,
    reviewedBy: isReviewed ? caller.uid : null,
  });
  for (const userId of [customerId, driverId].filter(id => id !== caller.uid)) {
    writeNotification(tx, userId, {
      type: 'order_cancelled',
      orderId,
      cancelledBy: caller.role,
    });
  }
}

export function reopenOrder(
  tx: TransactionContext,
  linkedOrder: LinkedOrder<AssignedOrder>,
  nearbyDrivers: NearbyDriver[],
): void {
  const {order} = linkedOrder;
  const cancelledDriverIds = [...order.cancelledDriverIds, order.driverId];
  writeStatusChange(tx, linkedOrder, {
    ...OPEN_ORDER_FIELDS,
    expiresAt: tx.nowMs + ORDER_EXPIRY_MS,
    cancelledDriverIds,
  });
  closeOffers(tx, [order.acceptedOfferId], 'driver_cancelled');
  notifyNearbyDrivers(tx, {...order, cancelledDriverIds}, nearbyDrivers);
}
