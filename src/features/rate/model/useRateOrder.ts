import {useState} from 'react';
import type {DomainError, ErrorCode} from '@domain/errors';
import {MINUTE_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {findRatingErrorCode} from '@domain/rating';
import {submitRatingSchema} from '@domain/schemas/orders';
import {useCallable} from '@/shared/api/useCallable';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';

const ratingFormSchema = submitRatingSchema.omit(['orderId']);
const DEFAULT_VALUES = {stars: 0, comment: ''};

export type RatingForm = SchemaForm<
  typeof DEFAULT_VALUES,
  typeof ratingFormSchema
>;

interface RateOrderState {
  form: RatingForm;
  /** Why the order cannot be rated, or null while the form is shown. */
  blockingErrorCode: ErrorCode | null;
  hasDraft: boolean;
  isLoading: boolean;
  error: DomainError | null;
  submitRating: () => void;
}

export function useRateOrder(order: Order): RateOrderState {
  const nowMs = useServerNowMs(MINUTE_MS);
  const form = useSchemaForm(ratingFormSchema, DEFAULT_VALUES);
  const {call, isLoading, error} = useCallable('submitRating');
  const [isSent, setIsSent] = useState(false);
  const {isSubmitting, dirtyFields} = form.formState;
  // The rated order's snapshot can arrive before the callable's response.
  const blockingErrorCode =
    isSubmitting || isSent ? null : findRatingErrorCode(order, nowMs);

  useCloseWhen(isSent);

  return {
    form,
    blockingErrorCode,
    hasDraft: Boolean(dirtyFields.comment) && !isSent && !blockingErrorCode,
    isLoading,
    error,
    submitRating: form.handleSubmit(async values => {
      const {isSuccess} = await call({orderId: order.id, ...values});
      setIsSent(isSuccess);
    }),
  };
}
