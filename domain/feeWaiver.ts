import type {CallableInput} from './callables';
import type {Cancellation} from './cancellation';

/** The stored reason of a one-tap waiver. It is a code, so that each reader sees it in their own language. */
export const FEE_WAIVER_REASON = 'fee_waived';

/** The `agentRefund` input that returns what remains of a cancellation's fee. */
export function createFeeWaiver(
  {orderId, fee, refundedAmount}: Cancellation,
  idempotencyKey: string,
): CallableInput<'agentRefund'> {
  return {
    idempotencyKey,
    orderId,
    expectedStatus: 'cancelled',
    expectedRefundedAmount: refundedAmount,
    amount: fee - refundedAmount,
    reason: FEE_WAIVER_REASON,
  };
}
