import type {Order} from '@domain/order';
import {formatEgp} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';

/** One sentence on the money that a finished order returned, or null when it returned none of what was paid. */
export function formatOutcome(order: Order): string | null {
  const returnedAmount =
    order.status === 'cancelled'
      ? order.walletAmount - order.paidAmount + order.refundedAmount
      : order.refundedAmount;
  if (returnedAmount > 0) {
    return i18n.t('orderDetail.returned', {amount: formatEgp(returnedAmount)});
  }
  return order.isFinished && order.paidAmount === order.refundedAmount
    ? i18n.t('orderDetail.nothingPaid')
    : null;
}
