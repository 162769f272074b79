import type {OrderStatus} from '@domain/order';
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
