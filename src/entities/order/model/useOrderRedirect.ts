import {useIsFocused, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Order} from '@domain/order';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {getLiveOrderRoute} from './getOrderRoute';

/** Keeps a customer who follows an order on the screen for its status. It waits while another route is on top. */
export function useOrderRedirect(order: Order): void {
  const navigation = useAppNavigation();
  const currentRoute = useRoute().name;
  const isFocused = useIsFocused();
  const liveRoute = getLiveOrderRoute(order);

  useEffect(() => {
    if (isFocused && liveRoute !== currentRoute) {
      navigation.replace(liveRoute, {orderId: order.id});
    }
  }, [isFocused, liveRoute, currentRoute, navigation, order.id]);
}
