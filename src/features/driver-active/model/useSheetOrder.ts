import type {Order} from '@domain/order';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';
import {useActiveOrder} from './activeOrder';

/** The active order for a sheet route. The route closes once the order has ended or fails `isApplicable`. */
export function useSheetOrder(
  isApplicable: (order: Order) => boolean,
): Order | undefined {
  const order = useActiveOrder();
  const isOpen = order !== undefined && isApplicable(order);
  useCloseWhen(!isOpen);
  return isOpen ? order : undefined;
}
