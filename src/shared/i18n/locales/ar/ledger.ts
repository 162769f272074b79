import type {ledger as english} from '../en/ledger';
import type {Translation} from '../translation';

export const ledger: Translation<typeof english> = {
  type: {
    topup: 'شحن',
    hold: 'حجز مبلغ',
    release: 'فك الحجز',
    charge: 'دفع من المحفظة',
    fee: 'رسوم إلغاء',
    refund: 'استرداد من الدعم',
    adjustment: 'تسوية من الدعم',
  },
  cause: {
    offer_accepted: 'قبول العرض',
    delivered: 'الطلب خلص',
    customer_cancelled: 'الطلب اتلغى',
    driver_cancelled: 'الكابتن لغى',
    agent_cancelled: 'الدعم لغى الطلب',
  },
  feeCause: 'الكابتن كان وصل',
  feeWaived: 'إعفاء من رسوم الإلغاء',
  receipt: 'الإيصال',
  agreedPrice: 'السعر المتفق عليه {{price}}',
  paidInCash: 'دفع كاش',
  cashCause: 'للكابتن',
  topUpStatus: {
    succeeded: 'تم بنجاح',
    failed: 'فشل ومفيش خصم',
    cancelled: 'اتلغى ومفيش خصم',
    pending: 'معلّق',
  },
};
