import type {ServiceType} from './order';
import type {Role} from './user';

/** Holds no name, phone or message text, so that account deletion has no copy to erase here. */
export type NotificationPayload =
  | {
      type: 'request_nearby';
      orderId: string;
      serviceType: ServiceType;
      distanceMeters: number;
    }
  | {type: 'offer_received'; orderId: string; price: number; etaMinutes: number}
  | {type: 'offer_accepted'; orderId: string; price: number}
  | {
      type: 'status_changed';
      orderId: string;
      serviceType: ServiceType;
      status: 'driver_arriving' | 'in_progress' | 'delivered' | 'expired';
    }
  | {type: 'order_cancelled'; orderId: string; cancelledBy: Role}
  | {type: 'refund_issued'; orderId: string; amount: number}
  | {type: 'wallet_adjusted'; amount: number}
  | {type: 'message_received'; orderId: string}
  | {type: 'ticket_replied'; ticketId: string}
  | {type: 'approval_changed'; approved: boolean};

/** `users/{userId}/notifications/{id}`. A TTL policy on `expiresAt` removes it. */
export type UserNotification = NotificationPayload & {
  id: string;
  createdAt: number;
  expiresAt: number;
};
