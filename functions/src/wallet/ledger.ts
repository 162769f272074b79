import {
  applyLedgerEntry,
  type LedgerEntry,
  type Wallet,
  type WalletTxn,
  type WalletTxnCause,
} from '@domain/wallet';
import {
  assertFound,
  readDocuments,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import type {AssignedOrder} from '../orders/orderState';

export type NewLedgerEntry = Pick<WalletTxn, 'id' | 'type' | 'amount'> &
  Partial<Omit<WalletTxn, 'userId' | 'seq' | 'createdAt'>>;

type PayableOrder = Pick<
  AssignedOrder,
  'id' | 'orderCode' | 'acceptedOfferId' | 'walletAmount'
>;

export async function readWallet(
  tx: TransactionContext,
  userId: string,
): Promise<Wallet> {
  const [wallet] = await readDocuments(tx, tx.wallets.doc(userId));
  assertFound(wallet, `the wallet of userId=${userId}`);
  return wallet;
}

/**
 * The entry that holds, releases or charges the order's `walletAmount`. The release and the charge
 * share one id, so the database itself refuses to resolve a hold twice.
 */
export function buildHoldEntry(
  order: PayableOrder,
  type: 'hold' | 'release' | 'charge',
  cause: WalletTxnCause,
): NewLedgerEntry {
  return {
    id: `${order.acceptedOfferId}_${type === 'hold' ? 'hold' : 'resolution'}`,
    type,
    amount: order.walletAmount,
    chargeKind: type === 'charge' ? 'order' : null,
    cause,
    orderId: order.id,
    orderCode: order.orderCode,
  };
}

export function buildFeeEntry(
  order: PayableOrder,
  fee: number,
): NewLedgerEntry {
  return {
    id: `${order.acceptedOfferId}_fee`,
    type: 'charge',
    amount: fee,
    chargeKind: 'cancellation_fee',
    cause: 'customer_cancelled',
    orderId: order.id,
    orderCode: order.orderCode,
  };
}

/** The only write of `balance` and `held`: applies the succeeded ones of `rows` to `wallet`. */
export function writeWallet(
  tx: TransactionContext,
  wallet: Wallet,
  rows: (LedgerEntry & Pick<WalletTxn, 'status'>)[],
): void {
  const {balance, held} = rows
    .filter(row => row.status === 'succeeded')
    .reduce(applyLedgerEntry, wallet);
  updateDocument(tx, tx.wallets.doc(wallet.userId), {
    balance,
    held,
    lastTxnSeq: wallet.lastTxnSeq,
  });
}

/** Appends a row for each entry with a non-zero amount. Call it at most once in a transaction. */
export function postLedgerEntries(
  tx: TransactionContext,
  wallet: Wallet,
  entries: NewLedgerEntry[],
): void {
  const rows = entries
    .filter(entry => entry.amount !== 0)
    .map((entry, index): WalletTxn => ({
      status: 'succeeded',
      chargeKind: null,
      cause: null,
      orderId: null,
      orderCode: null,
      idempotencyKey: null,
      providerRef: null,
      paymentResult: null,
      agentId: null,
      reason: null,
      ...entry,
      userId: wallet.userId,
      seq: wallet.lastTxnSeq + index + 1,
      createdAt: tx.nowMs,
    }));
  if (rows.length === 0) {
    return;
  }
  for (const row of rows) {
    tx.transaction.create(tx.walletTxns.doc(row.id), row);
  }
  writeWallet(
    tx,
    {...wallet, lastTxnSeq: wallet.lastTxnSeq + rows.length},
    rows,
  );
}
