import type {NotificationPayload} from '@domain/notification';
import type {Order} from '@domain/order';
import type {Role} from '@domain/user';
import {getLiveOrderRoute} from '@/entities/order/model/getOrderRoute';
import type {AppRoutes} from '@/shared/navigation/routes';

export type NotificationRoute = {
  [Name in keyof AppRoutes]: {name: Name; params: AppRoutes[Name]};
}[keyof AppRoutes];

interface VisibleRoute {
  name: string;
  params?: object;
}

const ORDER_SCREENS = ['Offers', 'Tracking', 'Rate', 'OrderDetail'];

/** The screens that show each event by themselves. */
const SCREENS_BY_TYPE: Record<NotificationPayload['type'], string[]> = {
  request_nearby: ['Requests', 'Quote'],
  offer_received: ['Offers', 'AcceptOffer'],
  offer_accepted: ['Active'],
  status_changed: ORDER_SCREENS,
  order_cancelled: [...ORDER_SCREENS, 'Active'],
  refund_issued: ['OrderDetail', 'Wallet'],
  wallet_adjusted: ['Wallet'],
  message_received: ['Chat'],
  ticket_replied: ['Ticket'],
  approval_changed: ['Requests'],
};

function getSubjectId({
  orderId,
  ticketId,
}: {orderId?: string; ticketId?: string} = {}): string | undefined {
  return orderId ?? ticketId;
}

/** Whether `route` already shows the event. A route about another order or ticket does not. */
export function isShownOnRoute(
  payload: NotificationPayload,
  route: VisibleRoute,
): boolean {
  const routeSubjectId = getSubjectId(route.params);
  return (
    SCREENS_BY_TYPE[payload.type].includes(route.name) &&
    (routeSubjectId === undefined ||
      routeSubjectId === getSubjectId(payload as object))
  );
}

/** The route that a press opens. An order's route follows its status in `orders`, which can be newer than `payload`. */
export function getNotificationRoute(
  payload: NotificationPayload,
  role: Role,
  orders: Pick<Order, 'id' | 'status' | 'ratingStars'>[],
): NotificationRoute {
  switch (payload.type) {
    case 'message_received':
      return {name: 'Chat', params: {orderId: payload.orderId}};
    case 'ticket_replied':
      return {name: 'Ticket', params: {ticketId: payload.ticketId}};
    case 'refund_issued':
      return {name: 'OrderDetail', params: {orderId: payload.orderId}};
    case 'wallet_adjusted':
      return {name: 'CustomerTabs', params: {screen: 'Wallet'}};
    case 'request_nearby':
      return {name: 'Quote', params: {orderId: payload.orderId}};
    case 'approval_changed':
      return {name: 'DriverTabs', params: {screen: 'Requests'}};
    default: {
      if (role === 'driver') {
        return {name: 'DriverTabs', params: {screen: 'Active'}};
      }
      const {orderId} = payload;
      const order = orders.find(({id}) => id === orderId);
      return {
        name: order ? getLiveOrderRoute(order) : 'OrderDetail',
        params: {orderId},
      };
    }
  }
}
