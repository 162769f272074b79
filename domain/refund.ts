import type {Order} from './order';

export interface RefundTerms {
  /** True in `in_progress`, where the refund also cancels the order and charges its hold. */
  cancelsOrder: boolean;
  minAmount: number;
  maxAmount: number;
}

/** What `agentRefund` may do to the order, or null in a status that has no refund. */
export function getRefundTerms(
  order: Pick<
    Order,
    'status' | 'walletAmount' | 'paidAmount' | 'refundedAmount'
  >,
): RefundTerms | null {
  const unrefundedAmount = order.paidAmount - order.refundedAmount;
  switch (order.status) {
    case 'in_progress':
      return {
        cancelsOrder: true,
        minAmount: 0,
        maxAmount: unrefundedAmount + order.walletAmount,
      };
    case 'delivered':
    case 'cancelled':
      return {cancelsOrder: false, minAmount: 1, maxAmount: unrefundedAmount};
    default:
      return null;
  }
}
