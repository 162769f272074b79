import type {Order} from '@domain/order';
import {useFirestore} from '@/shared/api/collections';
import {useLiveQuery} from '@/shared/api/liveData';
import {createUnreadQuery} from '../api/messageQueries';

export function useUnreadCount(
  {id: orderId, customerId, driverId}: Order,
  readerId: string,
): number {
  const firestore = useFirestore();
  const unreadQuery =
    driverId === null
      ? null
      : createUnreadQuery(firestore, {orderId, customerId, driverId}, readerId);
  return useLiveQuery(unreadQuery).data?.length ?? 0;
}
