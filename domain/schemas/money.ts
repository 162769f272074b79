import {object, string} from 'yup';
import {MAX_AMOUNT, MAX_NOTE_LENGTH, MIN_TOP_UP_AMOUNT} from '../limits';
import {ORDER_STATUSES} from '../order';
import {
  createAmountSchema,
  createOptionalTextSchema,
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
} from './fields';

export const nonNegativeAmountSchema = createAmountSchema(0, MAX_AMOUNT);
export const positiveAmountSchema = createAmountSchema(1, MAX_AMOUNT);
export const topUpAmountSchema = createAmountSchema(
  MIN_TOP_UP_AMOUNT,
  MAX_AMOUNT,
);
export const agentReasonSchema = createTextSchema(MAX_NOTE_LENGTH);

export const topUpSchema = object({
  idempotencyKey: idempotencyKeySchema,
  amount: topUpAmountSchema,
});

export const cancelOrderSchema = object({
  orderId: idSchema,
  /** Null or absent while the order is open. */
  expectedOfferId: idSchema.nullable().default(null),
  expectedFee: nonNegativeAmountSchema.optional(),
  reason: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const agentRefundSchema = object({
  idempotencyKey: idempotencyKeySchema,
  orderId: idSchema,
  expectedStatus: string().oneOf(ORDER_STATUSES).required(),
  expectedRefundedAmount: nonNegativeAmountSchema,
  amount: nonNegativeAmountSchema,
  reason: agentReasonSchema,
});

export const adjustWalletSchema = object({
  idempotencyKey: idempotencyKeySchema,
  userId: idSchema,
  amount: createAmountSchema(-MAX_AMOUNT, MAX_AMOUNT).notOneOf([0]),
  reason: agentReasonSchema,
});

export const markCancellationReviewedSchema = object({
  cancellationId: idSchema,
});
