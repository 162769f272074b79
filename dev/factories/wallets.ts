import {randomUUID} from 'node:crypto';
import type {TopUpStatus} from '@domain/wallet';
import {PAYMENT_RESULTS_COLLECTION} from '../devDocuments';
import {db} from '../emulatorAdmin';
import type {Account} from './accounts';

export async function topUpWallet(
  customer: Account,
  amount: number,
  nowMs?: number,
): Promise<void> {
  await customer.call('topUp', {idempotencyKey: randomUUID(), amount}, nowMs);
}

/** Sets the gateway's result for the customer's next top-ups. */
export async function setPaymentResult(
  customer: Account,
  result: TopUpStatus,
): Promise<void> {
  await db
    .collection(PAYMENT_RESULTS_COLLECTION)
    .doc(customer.id)
    .set({result});
}
