import {
  getCancellationOutcome,
  isOutsideArrivalRadius,
} from '@domain/cancellation';
import type {Order} from '@domain/order';
import {getNextDriverAction} from '@domain/orderStatus';
import {getDistanceMeters} from '@/entities/position/model/distance';

/** The sheet that must confirm the current step, or null when the step needs no confirmation. */
export function getConfirmationRoute(
  order: Order,
): 'ConfirmArrival' | 'CollectCash' | null {
  switch (getNextDriverAction(order)) {
    case 'arrived': {
      const distanceMeters = getDistanceMeters(order.pickup);
      return distanceMeters === null || isOutsideArrivalRadius(distanceMeters)
        ? 'ConfirmArrival'
        : null;
    }
    case 'delivered':
      return order.cashAmount > 0 ? 'CollectCash' : null;
    default:
      return null;
  }
}

export function canDriverCancel(order: Order): boolean {
  return getCancellationOutcome(order, 'driver').kind === 'allowed';
}
