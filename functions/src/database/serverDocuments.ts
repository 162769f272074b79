// Documents that no client can read. The id lists let a transaction find related documents in its
// first read, where a query would add a round trip and lock an index range.

/** `authCodes/{SHA-256 of the phone}`. A TTL policy on `expiresAt` removes it. */
export interface AuthCode {
  /** Null once the code has been used. */
  codeHash: string | null;
  salt: string;
  codeExpiresAt: number;
  failedAttemptCount: number;
  resendAllowedAt: number;
  /** The sends of the last hour, oldest first. */
  sends: {sentAt: number}[];
  expiresAt: number;
}

/** `idempotencyRecords/{requestId}`: written by the transaction in which the call took effect. */
export interface IdempotencyRecord {
  inputHash: string;
  createdAt: number;
}

/** `orderLinks/{orderId}`: the documents that follow the order's status. */
export interface OrderLinks {
  pendingOfferIds?: string[];
  ticketIds?: string[];
}

/** `driverLinks/{driverId}` */
export interface DriverLinks {
  /** A superset of the driver's offers that can still be accepted. */
  recentOffers: {offerId: string; createdAt: number}[];
}

/** `customerLinks/{customerId}` */
export interface CustomerLinks {
  /** A superset of the customer's unfinished orders. */
  recentOrderIds: string[];
}
