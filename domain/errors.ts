export const ERROR_CODES = [
  'INVALID_ARGUMENT',
  'UNAUTHENTICATED',
  'PERMISSION_DENIED',
  'NOT_FOUND',
  'IDEMPOTENCY_KEY_CONFLICT',
  'PROVIDER_NOT_CONFIGURED',
  'TRANSACTION_ABORTED',
  'INTERNAL',
  'NETWORK_UNAVAILABLE',
  'SMS_DELIVERY_FAILED',
  'CODE_RESEND_TOO_SOON',
  'CODE_RATE_LIMITED',
  'CODE_INCORRECT',
  'CODE_EXPIRED',
  'CODE_LOCKED',
  'ACCOUNT_DELETED',
  'ACCOUNT_HAS_UNFINISHED_ORDER',
  'ACCOUNT_HAS_PENDING_TOP_UP',
  'DRIVER_NOT_APPROVED',
  'DRIVER_OFFLINE',
  'DRIVER_LOCATION_STALE',
  'DRIVER_OUT_OF_RANGE',
  'DRIVER_HAS_ACTIVE_ORDER',
  'DRIVER_CANCELLED_ORDER',
  'ORDER_LIMIT_REACHED',
  'ORDER_NOT_OPEN',
  'ORDER_EXPIRED',
  'ORDER_CHANGED',
  'ORDER_NOT_DELIVERED',
  'OFFER_ALREADY_PENDING',
  'OFFER_UNAVAILABLE',
  'PAYMENT_SPLIT_CHANGED',
  'CANCELLATION_FEE_CHANGED',
  'AGENT_REQUIRED',
  'REFUND_REQUIRED',
  'REFUND_NOT_AVAILABLE',
  'REFUND_LIMIT_EXCEEDED',
  'ADJUSTMENT_LIMIT_EXCEEDED',
  'ALREADY_RATED',
  'RATING_WINDOW_CLOSED',
  'TICKET_CLOSED',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that accompany an error code, so that a screen can name the cause. */
export interface ErrorValues {
  /** INVALID_ARGUMENT: the path of the rejected field. */
  path?: string;
  /** CODE_RESEND_TOO_SOON and CODE_RATE_LIMITED. */
  retryAfterSeconds?: number;
  /** CODE_INCORRECT. */
  remainingAttemptCount?: number;
  /** PAYMENT_SPLIT_CHANGED: the server's cash amount. */
  cashAmount?: number;
  /** CANCELLATION_FEE_CHANGED: the current fee. */
  fee?: number;
  /** REFUND_LIMIT_EXCEEDED and ADJUSTMENT_LIMIT_EXCEEDED. */
  maxAmount?: number;
}

/** The `details` of every HttpsError that a callable throws. */
export interface ErrorDetails extends ErrorValues {
  errorCode: ErrorCode;
}

/** An expected failure. Handlers throw it, and the app rebuilds it from the callable's `details`. */
export class DomainError extends Error {
  readonly errorCode: ErrorCode;
  readonly values: ErrorValues;

  constructor(errorCode: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'DomainError';
    this.errorCode = errorCode;
    this.values = values;
  }
}
