import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {calculateAvailableAmount} from '@domain/wallet';
import {assertAccountExists, requireAgentId} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {
  assertFound,
  readDocuments,
  runTransaction,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {postLedgerEntries} from './ledger';

export async function adjustWallet(
  context: CallContext,
  input: CallableInput<'adjustWallet'>,
): Promise<void> {
  const agentId = await requireAgentId(context);
  const {idempotencyKey, userId, amount, reason} = input;
  const request = createIdempotentRequest(context, 'adjustWallet', input);

  await runTransaction(context, async tx => {
    const [record, user, wallet] = await readDocuments(
      tx,
      request.recordRef,
      tx.users.doc(userId),
      tx.wallets.doc(userId),
    );
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    assertAccountExists(user, userId);
    assertFound(wallet, `the wallet of userId=${userId}`);
    const maxAmount = calculateAvailableAmount(wallet);
    if (-amount > maxAmount) {
      throw new DomainError(
        'ADJUSTMENT_LIMIT_EXCEEDED',
        `amount=${amount} deducts more than availableAmount=${maxAmount} from userId=${userId}`,
        {maxAmount},
      );
    }
    postLedgerEntries(tx, wallet, [
      {
        id: request.id,
        type: 'adjustment',
        amount,
        idempotencyKey,
        agentId,
        reason,
      },
    ]);
    writeNotification(tx, userId, {type: 'wallet_adjusted', amount});
  });
}
