import dayjs from 'dayjs';
import type {Firestore, FirestoreError} from 'firebase/firestore';
import {useEffect, useState} from 'react';
import {MINUTE_MS} from '@domain/limits';
import {
  fetchEarningsTotals,
  type EarningsTotals,
} from '@/entities/order/api/earningsQueries';
import {useLastFinishedOrder} from '@/entities/order/model/useLastFinishedOrder';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useFirestore} from '@/shared/api/collections';
import type {LiveData} from '@/shared/api/liveData';
import {convertFirestoreError} from '@/shared/api/subscriptions';
import {useIsOffline} from '@/shared/lib/connection';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {
  getElapsedWeekdayRanges,
  getMonthRange,
  type EarningsPeriod,
} from './periods';

const LOADING_STATE = {data: undefined, error: null};

export interface Earnings extends Record<EarningsPeriod, EarningsTotals> {
  /** The amount earned on each day from Saturday to today. */
  dailyAmounts: number[];
}

export function calculateEarnedAmount({
  cashAmount,
  walletAmount,
}: EarningsTotals): number {
  return cashAmount + walletAmount;
}

function sumTotals(totalsList: EarningsTotals[]): EarningsTotals {
  return totalsList.reduce((sum, totals) => ({
    orderCount: sum.orderCount + totals.orderCount,
    cashAmount: sum.cashAmount + totals.cashAmount,
    walletAmount: sum.walletAmount + totals.walletAmount,
  }));
}

async function fetchEarnings(
  firestore: Firestore,
  driverId: string,
  todayMs: number,
): Promise<Earnings> {
  const [month, ...days] = await Promise.all([
    fetchEarningsTotals(firestore, driverId, getMonthRange(todayMs)),
    ...getElapsedWeekdayRanges(todayMs).map(range =>
      fetchEarningsTotals(firestore, driverId, range),
    ),
  ]);
  return {
    today: sumTotals(days.slice(-1)),
    week: sumTotals(days),
    month,
    dailyAmounts: days.map(calculateEarnedAmount),
  };
}

/** Aggregations have no listener, so they run again after a delivery, at midnight and on reconnection. */
export function useEarnings(): LiveData<Earnings> {
  const firestore = useFirestore();
  const driverId = useCurrentUser().id;
  const isOffline = useIsOffline();
  const lastFinishedOrderId = useLastFinishedOrder()?.id;
  const todayMs = dayjs(useServerNowMs(MINUTE_MS)).startOf('day').valueOf();
  const [retryCount, setRetryCount] = useState(0);
  const [earnings, setEarnings] = useState<LiveData<Earnings>>(LOADING_STATE);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    let isCurrent = true;
    fetchEarnings(firestore, driverId, todayMs)
      .then(
        data => ({data, error: null}),
        (error: FirestoreError) => ({
          data: undefined,
          error: convertFirestoreError(error),
        }),
      )
      .then(result => isCurrent && setEarnings(result));
    return () => {
      isCurrent = false;
    };
  }, [
    firestore,
    driverId,
    todayMs,
    isOffline,
    lastFinishedOrderId,
    retryCount,
  ]);

  function retry(): void {
    setEarnings(LOADING_STATE);
    setRetryCount(retryCount + 1);
  }

  return {...earnings, retry};
}
