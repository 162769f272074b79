import type {orderDetail as english} from '../en/orderDetail';
import type {Translation} from '../translation';

export const orderDetail: Translation<typeof english> = {
  returned: 'رجّعنا {{amount}} لمحفظتك.',
  nothingPaid: 'الطلب ده مكلّفكش حاجة.',
  cancelledByYou: 'إنت لغيت الطلب',
  cancelledBySupport: 'الدعم لغى الطلب',
  youPaid: 'اللي دفعته',
  paidSoFar: 'المدفوع لحد دلوقتي',
  rate: 'قيّم',
  rated: 'تقييمك {{stars}}',
  disputeFee: 'اعترض على الرسوم',
  getHelp: 'محتاج مساعدة',
  requestAgain: 'اطلبه تاني',
  seeOffers: 'شوف العروض',
  track: 'تابع الطلب',
};
