import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Order} from '@domain/order';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useActiveOrder} from './activeOrder';

interface OrderSheetState {
  order: Order | undefined;
  closeSheet: () => void;
}

/** The active order for a sheet route. The route closes once the order has ended or fails `isApplicable`. */
export function useOrderSheet(
  isApplicable: (order: Order) => boolean,
): OrderSheetState {
  const navigation = useAppNavigation();
  const activeOrder = useActiveOrder();
  const isOpen = activeOrder !== undefined && isApplicable(activeOrder);
  const closeSheet = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        closeSheet();
      }
    }, [isOpen, closeSheet]),
  );

  return {order: isOpen ? activeOrder : undefined, closeSheet};
}
