import {
  count,
  getAggregateFromServer,
  query,
  sum,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {OrderDocument} from '@domain/order';
import {getOrdersRef} from './orderQueries';

/** From `startMs` up to, and not including, `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface EarningsTotals {
  orderCount: number;
  cashAmount: number;
  walletAmount: number;
}

function createDeliveredOrdersQuery(
  firestore: Firestore,
  driverId: string,
): Query<OrderDocument> {
  return query(
    getOrdersRef(firestore),
    where('driverId', '==', driverId),
    where('status', '==', 'delivered'),
  );
}

/** Sums the orders delivered in a range on the server, without downloading them. */
export async function fetchEarningsTotals(
  firestore: Firestore,
  driverId: string,
  {startMs, endMs}: TimeRange,
): Promise<EarningsTotals> {
  const snapshot = await getAggregateFromServer(
    query(
      createDeliveredOrdersQuery(firestore, driverId),
      where('finishedAt', '>=', new Date(startMs)),
      where('finishedAt', '<', new Date(endMs)),
    ),
    {
      orderCount: count(),
      cashAmount: sum('cashAmount'),
      walletAmount: sum('walletAmount'),
    },
  );
  return snapshot.data();
}
