import * as logger from 'firebase-functions/logger';
import type {CallableInput, CallableResult} from '@domain/callables';
import type {PaymentResult} from '@domain/wallet';
import {requireActiveUser, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
  type IdempotentRequest,
} from '../callable/idempotency';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {
  requireProvider,
  type PaymentRequest,
  type PaymentResponse,
} from '../providers';
import {postLedgerEntries, readWallet, writeWallet} from './ledger';

/** Writes the pending row of a first call. Returns the result of a row that is already settled. */
async function beginTopUp(
  tx: TransactionContext,
  request: IdempotentRequest,
  {userId, amount, idempotencyKey}: PaymentRequest,
): Promise<PaymentResult | null> {
  const [record, user, wallet, row] = await readDocuments(
    tx,
    request.recordRef,
    tx.users.doc(userId),
    tx.wallets.doc(userId),
    tx.walletTxns.doc(request.id),
  );
  requireActiveUser(user);
  assertFound(wallet, `the wallet of userId=${userId}`);
  if (!registerRequest(tx, request, record).isRepeat) {
    postLedgerEntries(tx, wallet, [
      {
        id: request.id,
        type: 'topup',
        amount,
        status: 'pending',
        idempotencyKey,
      },
    ]);
  }
  return row?.paymentResult ?? null;
}

/** Rereads the row, so that concurrent repeats credit the wallet once. */
async function settleTopUp(
  tx: TransactionContext,
  rowId: string,
  {result, providerRef}: PaymentResponse,
): Promise<PaymentResult> {
  const rowRef = tx.walletTxns.doc(rowId);
  const [row] = await readDocuments(tx, rowRef);
  assertFound(row, `walletTxnId=${rowId}`);
  if (row.paymentResult !== null) {
    return row.paymentResult;
  }
  const wallet = await readWallet(tx, row.userId);
  const status = result === 'succeeded' ? 'succeeded' : 'failed';
  updateDocument(tx, rowRef, {status, paymentResult: result, providerRef});
  writeWallet(tx, wallet, [{...row, status}]);
  return result;
}

export async function topUp(
  context: CallContext,
  input: CallableInput<'topUp'>,
): Promise<CallableResult<'topUp'>> {
  const {uid} = requireRole(context, 'customer');
  const paymentGateway = requireProvider(context.providers, 'paymentGateway');
  const request = createIdempotentRequest(context, 'topUp', input);
  const payment = {...input, userId: uid};

  const settledResult = await runTransaction(context, tx =>
    beginTopUp(tx, request, payment),
  );
  if (settledResult) {
    return {status: settledResult};
  }

  let response: PaymentResponse;
  try {
    response = await paymentGateway.start(payment);
  } catch (error) {
    logger.error(
      `paymentGateway.start failed; walletTxnId=${request.id} stays pending`,
      error,
    );
    return {status: 'pending'};
  }
  return {
    status: await runTransaction(context, tx =>
      settleTopUp(tx, request.id, response),
    ),
  };
}
