import type {Order} from '@domain/order';
import {useUnfinishedOrders} from '@/entities/order/model/orderHooks';
import {
  useMapLocationStatus,
  type MapLocationStatus,
} from '@/entities/position/model/mappedPosition';
import {useIsShortScreen} from '@/shared/ui/useIsShortScreen';

export type LocationIssue = Exclude<
  MapLocationStatus,
  'available' | 'locating'
>;

interface HomeState {
  visibleOrders: Order[];
  /** Shown only while the sheet is expanded. */
  overflowOrders: Order[];
  locationIssue: LocationIssue | null;
  hasCompactTiles: boolean;
}

/** Limits the collapsed sheet's content, so that the map stays visible above it. */
export function useHome(): HomeState {
  const orders = useUnfinishedOrders();
  const status = useMapLocationStatus();
  const isShortScreen = useIsShortScreen();
  const visibleOrderCount = isShortScreen ? 1 : 2;
  const locationIssue =
    status === 'available' || status === 'locating' ? null : status;

  return {
    visibleOrders: orders.slice(0, visibleOrderCount),
    overflowOrders: orders.slice(visibleOrderCount),
    locationIssue,
    hasCompactTiles:
      orders.length > 0 || (locationIssue !== null && isShortScreen),
  };
}
