import {DomainError} from '@domain/errors';
import type {ActiveStatus, Order, OrderDocument} from '@domain/order';
import {
  getEffectiveStatus,
  isActiveStatus,
  isFinishedStatus,
} from '@domain/orderStatus';

/** An active order, whose acceptance fields are therefore set. */
export interface AssignedOrder extends OrderDocument {
  status: ActiveStatus;
  acceptedOfferId: string;
  acceptedAt: number;
  driverId: string;
  etaMinutes: number;
}

export function isAssignedOrder(order: OrderDocument): order is AssignedOrder {
  return isActiveStatus(order.status);
}

/** Unlike the stored `isFinished`, this does not wait for `expireOrders`. */
export function isUnfinishedOrder(order: Order, nowMs: number): boolean {
  return !isFinishedStatus(getEffectiveStatus(order, nowMs));
}

export function assertOrderOpen(order: Order, nowMs: number): void {
  const status = getEffectiveStatus(order, nowMs);
  if (status !== 'open') {
    throw new DomainError(
      status === 'expired' ? 'ORDER_EXPIRED' : 'ORDER_NOT_OPEN',
      `orderId=${order.id} has status=${status}`,
    );
  }
}

/** The participants are the customer, the driver and every driver who has cancelled the order. */
export function assertParticipant(userId: string, order: Order): void {
  if (
    ![order.customerId, order.driverId, ...order.cancelledDriverIds].includes(
      userId,
    )
  ) {
    throw new DomainError(
      'PERMISSION_DENIED',
      `userId=${userId} is not a participant of orderId=${order.id}`,
    );
  }
}
