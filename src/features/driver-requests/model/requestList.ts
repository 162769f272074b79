import isEqual from 'fast-deep-equal';
import {calculateDistanceMeters, type Coordinates} from '@domain/geo';
import {NEARBY_RADIUS_METERS} from '@domain/limits';
import type {Order} from '@domain/order';

/** The orders whose pickup is within the nearby radius of `position`, nearest first. */
export function selectOrdersInRange(
  orders: Order[],
  position: Coordinates,
): Order[] {
  return orders
    .map(order => ({
      order,
      distanceMeters: calculateDistanceMeters(position, order.pickup),
    }))
    .filter(({distanceMeters}) => distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .map(({order}) => order);
}

/**
 * Listed orders keep their sequence and new ones are appended, so the list never reorders.
 * An order in `quotedOrderIds` stays listed out of range, so that its offer can be withdrawn.
 */
export function mergeRequests(
  listedOrders: Order[],
  ordersInRange: Order[],
  quotedOrderIds: string[],
): Order[] {
  const ordersById = new Map(listedOrders.map(order => [order.id, order]));
  for (const order of ordersInRange) {
    if (!isEqual(ordersById.get(order.id), order)) {
      ordersById.set(order.id, order);
    }
  }
  const retainedIds = new Set([
    ...ordersInRange.map(order => order.id),
    ...quotedOrderIds,
  ]);
  return [...ordersById.values()].filter(order => retainedIds.has(order.id));
}
