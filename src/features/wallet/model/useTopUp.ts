import {useState} from 'react';
import {object} from 'yup';
import type {DomainError} from '@domain/errors';
import {formatAmountInput} from '@domain/input/amount';
import {MIN_TOP_UP_AMOUNT} from '@domain/limits';
import {createAmountInputSchema} from '@domain/schemas/fields';
import {topUpAmountSchema} from '@domain/schemas/money';
import type {TopUpStatus, WalletTxn} from '@domain/wallet';
import {useWalletHistory} from '@/entities/wallet/model/walletHooks';
import {useCallable, useIdempotencyKey} from '@/shared/api/useCallable';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';

const topUpFormSchema = object({
  amount: createAmountInputSchema(topUpAmountSchema),
});

export interface TopUpOutcome {
  status: TopUpStatus;
  amount: number;
}

export interface TopUpState {
  form: SchemaForm<{amount: string}, typeof topUpFormSchema>;
  /** Null until the server has reported on the current attempt. */
  outcome: TopUpOutcome | null;
  submitTopUp: () => void;
  /** Every call of one attempt sends the same idempotency key, so it also checks a pending top-up. */
  sendTopUp: (amount: number) => Promise<void>;
  startNewAttempt: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

/**
 * The attempt's ledger row reports the outcome even when the call's reply is lost.
 * `reply` is undefined until the first call ends, and null when that call failed.
 */
function resolveOutcome(
  txn: WalletTxn | undefined,
  reply: TopUpOutcome | null | undefined,
): TopUpOutcome | null {
  if (txn && (txn.paymentResult !== null || reply === null)) {
    return {status: txn.paymentResult ?? 'pending', amount: txn.amount};
  }
  return reply ?? null;
}

export function useTopUp(suggestedAmount: number | undefined): TopUpState {
  const form = useSchemaForm(topUpFormSchema, {
    amount:
      suggestedAmount === undefined
        ? ''
        : formatAmountInput(Math.max(suggestedAmount, MIN_TOP_UP_AMOUNT)),
  });
  const {call, isLoading, error, clearError} = useCallable('topUp');
  const {idempotencyKey, renewIdempotencyKey} = useIdempotencyKey();
  const [repliesByKey, setRepliesByKey] = useState<
    Record<string, TopUpOutcome | null>
  >({});
  const txn = useWalletHistory().data?.find(
    item => item.idempotencyKey === idempotencyKey,
  );

  async function sendTopUp(amount: number): Promise<void> {
    const response = await call({idempotencyKey, amount});
    setRepliesByKey(replies => ({
      [idempotencyKey]: response.isSuccess
        ? {status: response.result.status, amount}
        : (replies[idempotencyKey] ?? null),
    }));
  }

  function startNewAttempt(): void {
    clearError();
    renewIdempotencyKey();
  }

  return {
    form,
    outcome: resolveOutcome(txn, repliesByKey[idempotencyKey]),
    submitTopUp: form.handleSubmit(({amount}) => sendTopUp(amount)),
    sendTopUp,
    startNewAttempt,
    isLoading,
    error,
  };
}
