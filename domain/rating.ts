import type {ErrorCode} from './errors';
import {RATING_WINDOW_MS} from './limits';
import type {Order} from './order';

/** `ratings/{orderId}` */
export interface Rating {
  id: string;
  orderId: string;
  driverId: string;
  customerId: string;
  stars: number;
  comment: string | null;
  createdAt: number;
}

/** Why the order cannot be rated at `nowMs`, or null when it can. */
export function findRatingErrorCode(
  order: Pick<Order, 'status' | 'finishedAt' | 'ratingStars'>,
  nowMs: number,
): ErrorCode | null {
  if (order.status !== 'delivered' || order.finishedAt === null) {
    return 'ORDER_NOT_DELIVERED';
  }
  if (order.ratingStars !== null) {
    return 'ALREADY_RATED';
  }
  return nowMs - order.finishedAt > RATING_WINDOW_MS
    ? 'RATING_WINDOW_CLOSED'
    : null;
}
