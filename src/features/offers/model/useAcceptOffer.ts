import type {DomainError} from '@domain/errors';
import {MAX_AMOUNT, MIN_TOP_UP_AMOUNT} from '@domain/limits';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {calculatePaymentSplit, type PaymentSplit} from '@domain/paymentSplit';
import {calculateDebt, type WalletBalance} from '@domain/wallet';
import {useOffer} from '@/entities/offer/model/offerHooks';
import {useEffectiveStatus} from '@/entities/order/model/orderHooks';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import type {LiveData} from '@/shared/api/liveData';
import {useCallable} from '@/shared/api/useCallable';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';

export interface PaymentPreview extends PaymentSplit {
  /** The top-up that lets the wallet pay its requested share, or 0 when it already can. */
  topUpAmount: number;
}

interface AcceptOfferState {
  payment: LiveData<PaymentPreview>;
  isOfferUnavailable: boolean;
  isLoading: boolean;
  error: DomainError | null;
  acceptOffer: (shownPayment: PaymentSplit) => void;
}

function createPaymentPreview(
  order: Order,
  price: number,
  wallet: WalletBalance,
): PaymentPreview {
  const split = calculatePaymentSplit(order, price, wallet);
  const fundedSplit = calculatePaymentSplit(order, price, {
    balance: price,
    held: 0,
  });
  const shortfall = fundedSplit.walletAmount - split.walletAmount;
  const topUpAmount = Math.min(
    Math.max(shortfall + calculateDebt(wallet), MIN_TOP_UP_AMOUNT),
    MAX_AMOUNT,
  );
  return {...split, topUpAmount: shortfall > 0 ? topUpAmount : 0};
}

export function useAcceptOffer(order: Order, offer: Offer): AcceptOfferState {
  const wallet = useOwnWallet();
  const liveOffer = useOffer(offer.id).data ?? offer;
  const {call, isLoading, error} = useCallable('acceptOffer');
  useCloseWhen(useEffectiveStatus(order) !== 'open');

  return {
    payment: {
      ...wallet,
      data:
        wallet.data && createPaymentPreview(order, offer.price, wallet.data),
    },
    isOfferUnavailable:
      liveOffer.closeReason !== null ||
      error?.errorCode === 'OFFER_UNAVAILABLE',
    isLoading,
    error,
    acceptOffer: ({cashAmount}) =>
      call({offerId: offer.id, expectedCashAmount: cashAmount}),
  };
}
