import type {wallet as english} from '../en/wallet';
import type {Translation} from '../translation';

export const wallet: Translation<typeof english> = {
  balance: 'الرصيد',
  available: '{{amount}} متاح',
  held: '{{amount}} محجوز لطلباتك',
  debt: 'عليك {{amount}}، وهتتخصم من أول شحن.',
  emptyTitle: 'لسه مفيش معاملات',
  emptyBody: 'اشحن محفظتك وادفع طلباتك من غير كاش.',
  emptyAction: 'ضيف رصيد',
  topUp: 'اشحن',
  topUpAmount: 'اشحن {{amount}}',
  topUpTitle: 'اشحن محفظتك',
  topUpRange: 'أي مبلغ من {{minAmount}} لحد {{maxAmount}}',
  presets: 'مبالغ جاهزة',
  amount: 'المبلغ',
  debtFirst: 'عليك {{amount}} هتتخصم من الشحن ده',
  currentBalance: 'رصيدك دلوقتي {{amount}}',
  balanceAfter: 'رصيدك بعد الشحن: {{amount}}',
  checkAgain: 'راجع تاني',
  stillPending: 'لسه موصلناش رد على الدفع. راجع تاني بعد شوية.',
  result: {
    succeeded: {
      title: 'ضفنا {{amount}}',
      body: 'محفظتك اتشحنت.',
    },
    failed: {
      title: 'الدفع منجحش',
      body: 'مخصمناش منك حاجة، ورصيدك زي ما هو.',
    },
    cancelled: {
      title: 'الشحن اتلغى',
      body: 'مخصمناش منك حاجة، ورصيدك زي ما هو.',
    },
    pending: {
      title: 'مستنيين تأكيد الدفع',
      body: 'لسه منعرفش لو مبلغ {{amount}} اتدفع. راجع تاني براحتك، مش هيتخصم مرتين.',
    },
  },
};
