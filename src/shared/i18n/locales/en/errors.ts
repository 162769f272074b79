import type {ErrorCode} from '@domain/errors';

export const errors: Record<ErrorCode, string> = {
  INVALID_ARGUMENT:
    'Something you entered isn’t right. Check it and try again.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  PERMISSION_DENIED: 'Your account doesn’t have access to this.',
  NOT_FOUND: 'We couldn’t find that.',
  IDEMPOTENCY_KEY_CONFLICT:
    'Your earlier attempt already went through. Check it before sending another.',
  PROVIDER_NOT_CONFIGURED: 'This service isn’t available yet.',
  TRANSACTION_ABORTED: 'We’re busy right now. Try again.',
  INTERNAL: 'Something went wrong on our side. Try again.',
  NETWORK_UNAVAILABLE:
    'We can’t reach Bikam. Check your connection and try again.',
  SMS_DELIVERY_FAILED: 'We couldn’t send the text. Try again in a minute.',
  CODE_RESEND_TOO_SOON:
    'We’ve just sent a code. You can ask for another in {{time}}.',
  CODE_RATE_LIMITED: 'Too many codes for this number. Try again in {{time}}.',
  CODE_INCORRECT: 'That code isn’t right. Tries left: {{attemptCount}}.',
  CODE_EXPIRED: 'That code has expired. Ask for a new one.',
  CODE_LOCKED: 'Too many wrong tries. Ask for a new code.',
  ACCOUNT_DELETED: 'This account has been deleted.',
  ACCOUNT_HAS_UNFINISHED_ORDER: 'Finish or cancel your current order first.',
  ACCOUNT_HAS_PENDING_TOP_UP:
    'A top-up is still pending. Check it in your wallet first.',
  DRIVER_NOT_APPROVED: 'Your account hasn’t been approved yet.',
  DRIVER_OFFLINE: 'Go online first.',
  DRIVER_LOCATION_STALE:
    'We haven’t had your location for a while. Check your GPS and try again.',
  DRIVER_OUT_OF_RANGE: 'You’re more than 5 km from the pickup.',
  DRIVER_HAS_ACTIVE_ORDER: 'Finish your current order first.',
  DRIVER_CANCELLED_ORDER:
    'You cancelled this order, so you can’t offer on it again.',
  ORDER_LIMIT_REACHED:
    'You can have {{orderLimit}} orders at a time. Finish or cancel one first.',
  ORDER_NOT_OPEN: 'This request is no longer taking offers.',
  ORDER_EXPIRED: 'This request has expired.',
  ORDER_CHANGED: 'This order has just changed. Check it and try again.',
  ORDER_NOT_DELIVERED: 'You can rate an order once it’s complete.',
  OFFER_ALREADY_PENDING:
    'You’ve already sent a price. Withdraw it to send another.',
  OFFER_UNAVAILABLE: 'This offer is no longer available.',
  PAYMENT_SPLIT_CHANGED:
    'Your wallet has changed, so the cash part is now {{amount}}. Nothing was held.',
  CANCELLATION_FEE_CHANGED:
    'Your captain has just arrived, so a fee now applies. You haven’t been charged.',
  AGENT_REQUIRED: 'This order is under way, so only support can cancel it.',
  REFUND_REQUIRED: 'This order is past pickup. Use a refund instead.',
  REFUND_NOT_AVAILABLE: 'There’s nothing to refund on this order.',
  REFUND_LIMIT_EXCEEDED: 'You can refund up to {{amount}}.',
  ADJUSTMENT_LIMIT_EXCEEDED: 'You can deduct up to {{amount}}.',
  ALREADY_RATED: 'You’ve already rated this order.',
  RATING_WINDOW_CLOSED: 'Orders can be rated for 7 days only.',
  TICKET_CLOSED:
    'This ticket is closed. Open a new one if you still need help.',
};
