import {ACTIVE_STATUSES, FINISHED_STATUSES} from './order';
import type {ActiveStatus, Order, OrderStatus, Stop} from './order';

export type DriverAction = 'arrived' | 'picked_up' | 'next_stop' | 'delivered';

export function isActiveStatus(status: OrderStatus): status is ActiveStatus {
  return ACTIVE_STATUSES.some(activeStatus => activeStatus === status);
}

export function isFinishedStatus(status: OrderStatus): boolean {
  return FINISHED_STATUSES.some(finishedStatus => finishedStatus === status);
}

/** An open order is expired from `expiresAt` on, even before `expireOrders` has written that status. */
export function getEffectiveStatus(
  order: Pick<Order, 'status' | 'expiresAt'>,
  nowMs: number,
): OrderStatus {
  return order.status === 'open' && nowMs >= order.expiresAt
    ? 'expired'
    : order.status;
}

/** The first unfinished stop. */
export function findCurrentStop(order: Pick<Order, 'stops'>): Stop | undefined {
  return order.stops.find(stop => stop.doneAt === null);
}

/** The only step that the driver can take next, or null when the order is not active. */
export function getNextDriverAction(
  order: Pick<Order, 'status' | 'stops'>,
): DriverAction | null {
  switch (order.status) {
    case 'assigned':
      return 'arrived';
    case 'driver_arriving':
      return 'picked_up';
    case 'in_progress':
      return findCurrentStop(order)?.seq === order.stops.length
        ? 'delivered'
        : 'next_stop';
    default:
      return null;
  }
}
