import type {Order, OrderStatus} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';

/** The customer's screen for an order in `status`. */
export function getOrderRoute(
  status: OrderStatus,
): 'Offers' | 'Tracking' | 'OrderDetail' {
  if (status === 'open') {
    return 'Offers';
  }
  return isActiveStatus(status) ? 'Tracking' : 'OrderDetail';
}

/** The screen that follows a status change as it happens: Rate after delivery, and "Post again" after expiry. */
export function getLiveOrderRoute({
  status,
  ratingStars,
}: Pick<Order, 'status' | 'ratingStars'>):
  ReturnType<typeof getOrderRoute> | 'Rate' {
  if (status === 'delivered' && ratingStars === null) {
    return 'Rate';
  }
  return status === 'expired' ? 'Offers' : getOrderRoute(status);
}
