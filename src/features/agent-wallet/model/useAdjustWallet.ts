import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {object} from 'yup';
import type {DomainError} from '@domain/errors';
import {parseAmount} from '@domain/input/amount';
import {createAmountInputSchema} from '@domain/schemas/fields';
import {agentReasonSchema, positiveAmountSchema} from '@domain/schemas/money';
import {useIdempotentCallable} from '@/shared/api/useIdempotentCallable';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

export const ADJUSTMENT_DIRECTIONS = ['add', 'deduct'] as const;

type AdjustmentDirection = (typeof ADJUSTMENT_DIRECTIONS)[number];

const adjustmentFormSchema = object({
  amount: createAmountInputSchema(positiveAmountSchema),
  reason: agentReasonSchema,
});

interface AdjustWalletState {
  form: SchemaForm<
    {amount: string; reason: string},
    typeof adjustmentFormSchema
  >;
  direction: AdjustmentDirection;
  setDirection: (direction: AdjustmentDirection) => void;
  /** 0 while the typed amount cannot be read. */
  signedAmount: number;
  submitAdjustment: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

export function useAdjustWallet(userId: string): AdjustWalletState {
  const navigation = useAppNavigation();
  const {call, isLoading, error} = useIdempotentCallable('adjustWallet');
  const [direction, setDirection] = useState<AdjustmentDirection>('add');
  const form = useSchemaForm(adjustmentFormSchema, {amount: '', reason: ''});
  const {amount = 0} = parseAmount(
    useWatch({control: form.control, name: 'amount'}),
  );
  const signedAmount = direction === 'add' ? amount : -amount;

  const submitAdjustment = form.handleSubmit(async ({reason}) => {
    const outcome = await call({
      userId,
      amount: signedAmount,
      reason,
    });
    if (outcome.isSuccess) {
      navigation.goBack();
    }
  });

  return {
    form,
    direction,
    setDirection,
    signedAmount,
    submitAdjustment,
    isLoading,
    error,
  };
}
