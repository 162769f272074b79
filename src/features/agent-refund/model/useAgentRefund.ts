import {useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {object} from 'yup';
import type {DomainError} from '@domain/errors';
import {parseAmount} from '@domain/input/amount';
import type {Order} from '@domain/order';
import type {RefundTerms} from '@domain/refund';
import {
  createAmountInputSchema,
  createAmountSchema,
} from '@domain/schemas/fields';
import {agentReasonSchema} from '@domain/schemas/money';
import {useCallable, useIdempotencyKey} from '@/shared/api/useCallable';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

interface AgentRefundState {
  form: UseFormReturn<
    {amount: string; reason: string},
    unknown,
    {amount: number; reason: string}
  >;
  /** The typed amount, when it can be read. */
  amount: number | undefined;
  /** True when the order changed after the agent saw it. Sending waits until they acknowledge that. */
  isOutdated: boolean;
  acknowledgeChange: () => void;
  submitRefund: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

export function useAgentRefund(
  order: Order,
  terms: RefundTerms,
): AgentRefundState {
  const navigation = useAppNavigation();
  const [expectedOrder, setExpectedOrder] = useState(order);
  const {idempotencyKey, renewIdempotencyKey} = useIdempotencyKey();
  const {call, isLoading, error, clearError} = useCallable('agentRefund');
  const form = useSchemaForm(
    object({
      amount: createAmountInputSchema(
        createAmountSchema(terms.minAmount, terms.maxAmount),
      ),
      reason: agentReasonSchema,
    }),
    {amount: '', reason: ''},
  );
  const amountText = useWatch({control: form.control, name: 'amount'});

  function acknowledgeChange(): void {
    setExpectedOrder(order);
    renewIdempotencyKey();
    clearError();
  }

  const submitRefund = form.handleSubmit(async values => {
    const outcome = await call({
      ...values,
      idempotencyKey,
      orderId: order.id,
      expectedStatus: expectedOrder.status,
      expectedRefundedAmount: expectedOrder.refundedAmount,
    });
    if (outcome.isSuccess) {
      navigation.goBack();
    }
  });

  return {
    form,
    amount: parseAmount(amountText).amount,
    isOutdated:
      !isLoading &&
      (order.status !== expectedOrder.status ||
        order.refundedAmount !== expectedOrder.refundedAmount),
    acknowledgeChange,
    submitRefund,
    isLoading,
    error,
  };
}
