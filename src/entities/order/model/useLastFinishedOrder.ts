import type {Order} from '@domain/order';
import {useOrderStore} from './orderStore';

/** The user's order with the latest `finishedAt`. */
export function useLastFinishedOrder(): Order | undefined {
  return useOrderStore(({items = []}) => {
    const lastFinishedAt = Math.max(
      ...items.map(order => order.finishedAt ?? 0),
    );
    return items.find(order => order.finishedAt === lastFinishedAt);
  });
}
