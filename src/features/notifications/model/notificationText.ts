import type {NotificationPayload} from '@domain/notification';
import {getServiceContext} from '@/entities/order/model/orderText';
import {formatDistance, formatEgp} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';
import type {LocalNotification} from '@/shared/services/deviceServices';

function translateNotification(
  payload: NotificationPayload,
): Pick<LocalNotification, 'title' | 'body'> {
  const t = i18n.getFixedT(null, null, 'notifications');
  switch (payload.type) {
    case 'request_nearby':
      return {
        title: t('requestNearby.title'),
        body: t('requestNearby.body', {
          service: i18n.t(`order.service.${payload.serviceType}`),
          distance: formatDistance(payload.distanceMeters),
        }),
      };
    case 'offer_received':
      return {
        title: t('offerReceived.title', {amount: formatEgp(payload.price)}),
        body: t('offerReceived.body', {
          duration: i18n.t('common.minutes', {count: payload.etaMinutes}),
        }),
      };
    case 'offer_accepted':
      return {
        title: t('offerAccepted.title'),
        body: t('offerAccepted.body', {amount: formatEgp(payload.price)}),
      };
    case 'status_changed': {
      const context = getServiceContext(payload.serviceType);
      return {
        title: t(`status.${payload.status}.title`, {context}),
        body: t(`status.${payload.status}.body`),
      };
    }
    case 'order_cancelled':
      return {
        title: t(`cancelledBy.${payload.cancelledBy}.title`),
        body: t(`cancelledBy.${payload.cancelledBy}.body`),
      };
    case 'refund_issued':
      return {
        title: t('refundTitle'),
        body: t('walletCredited', {amount: formatEgp(payload.amount)}),
      };
    case 'wallet_adjusted':
      return {
        title: t('adjustmentTitle'),
        body: t(payload.amount > 0 ? 'walletCredited' : 'walletDebited', {
          amount: formatEgp(Math.abs(payload.amount)),
        }),
      };
    case 'message_received':
      return {title: t('message.title'), body: t('message.body')};
    case 'ticket_replied':
      return {title: t('ticketReply.title'), body: t('ticketReply.body')};
    case 'approval_changed': {
      const result = payload.approved ? 'approved' : 'rejected';
      return {title: t(`${result}.title`), body: t(`${result}.body`)};
    }
  }
}

/** A notification replaces the previous one with its id, so the tray holds only an order's latest state. */
function getNotificationId(payload: NotificationPayload): string {
  switch (payload.type) {
    case 'wallet_adjusted':
    case 'approval_changed':
    case 'request_nearby':
      return payload.type;
    case 'ticket_replied':
      return `${payload.type}:${payload.ticketId}`;
    case 'message_received':
    case 'refund_issued':
      return `${payload.type}:${payload.orderId}`;
    default:
      return `order:${payload.orderId}`;
  }
}

export function buildLocalNotification(
  payload: NotificationPayload,
): LocalNotification {
  return {
    ...translateNotification(payload),
    id: getNotificationId(payload),
    channelName: i18n.t('notifications.channelName'),
    payload,
  };
}
