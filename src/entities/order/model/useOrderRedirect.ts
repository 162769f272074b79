import {useIsFocused, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Order} from '@domain/order';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {getOrderRoute} from './getOrderRoute';

function getLiveRoute({
  status,
  ratingStars,
}: Order): ReturnType<typeof getOrderRoute> | 'Rate' {
  if (status === 'delivered' && ratingStars === null) {
    return 'Rate';
  }
  return status === 'expired' ? 'Offers' : getOrderRoute(status);
}

/** Keeps a customer who follows an order on the screen for its status. It waits while another route is on top. */
export function useOrderRedirect(order: Order): void {
  const navigation = useAppNavigation();
  const currentRoute = useRoute().name;
  const isFocused = useIsFocused();
  const liveRoute = getLiveRoute(order);

  useEffect(() => {
    if (isFocused && liveRoute !== currentRoute) {
      navigation.replace(liveRoute, {orderId: order.id});
    }
  }, [isFocused, liveRoute, currentRoute, navigation, order.id]);
}
