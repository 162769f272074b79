export interface WalletBalance {
  balance: number;
  held: number;
}

/** `wallets/{userId}` */
export interface Wallet extends WalletBalance {
  userId: string;
  /** `seq` of the wallet's latest transaction. */
  lastTxnSeq: number;
}

export type WalletTxnType =
  'topup' | 'hold' | 'release' | 'charge' | 'refund' | 'adjustment';
export type WalletTxnStatus = 'pending' | 'succeeded' | 'failed';
export type ChargeKind = 'order' | 'cancellation_fee';
export type PaymentResult = 'succeeded' | 'failed' | 'cancelled';
export type TopUpStatus = PaymentResult | 'pending';

/** The event that wrote a hold, a release or a charge. The receipt shows it. */
export type WalletTxnCause =
  | 'offer_accepted'
  | 'delivered'
  | 'customer_cancelled'
  | 'driver_cancelled'
  | 'agent_cancelled';

/** `walletTxns/{id}` */
export interface WalletTxn {
  id: string;
  userId: string;
  /** Orders the rows of one wallet; rows of one transaction share `createdAt`. */
  seq: number;
  type: WalletTxnType;
  /** Positive, except that an adjustment is signed. */
  amount: number;
  status: WalletTxnStatus;
  chargeKind: ChargeKind | null;
  cause: WalletTxnCause | null;
  orderId: string | null;
  orderCode: string | null;
  idempotencyKey: string | null;
  providerRef: string | null;
  /** The gateway's result for a settled top-up. */
  paymentResult: PaymentResult | null;
  /** Who made a refund or an adjustment, and why. */
  agentId: string | null;
  reason: string | null;
  createdAt: number;
}

export type LedgerEntry = Pick<WalletTxn, 'type' | 'amount' | 'chargeKind'>;

export function calculateAvailableAmount({
  balance,
  held,
}: WalletBalance): number {
  return Math.max(0, balance - held);
}

export function calculateDebt({balance, held}: WalletBalance): number {
  return Math.max(0, held - balance);
}

/** The effect of one succeeded row. Every balance change goes through this function. */
export function applyLedgerEntry(
  {balance, held}: WalletBalance,
  {type, amount, chargeKind}: LedgerEntry,
): WalletBalance {
  switch (type) {
    case 'topup':
    case 'refund':
    case 'adjustment':
      return {balance: balance + amount, held};
    case 'hold':
      return {balance, held: held + amount};
    case 'release':
      return {balance, held: held - amount};
    case 'charge':
      return {
        balance: balance - amount,
        held: chargeKind === 'order' ? held - amount : held,
      };
  }
}
