import type {Order, PaymentMode} from './order';
import {calculateAvailableAmount, type WalletBalance} from './wallet';

export interface PaymentSplit {
  walletAmount: number;
  cashAmount: number;
}

export function calculatePaymentSplit(
  order: Pick<Order, 'paymentMode' | 'requestedWalletAmount'>,
  price: number,
  wallet: WalletBalance,
): PaymentSplit {
  const walletLimitByMode: Record<PaymentMode, number> = {
    cash: 0,
    wallet_partial: order.requestedWalletAmount,
    wallet_full: price,
  };
  const walletAmount = Math.min(
    walletLimitByMode[order.paymentMode],
    price,
    calculateAvailableAmount(wallet),
  );
  return {walletAmount, cashAmount: price - walletAmount};
}
