import type {cancellation as english} from '../en/cancellation';
import type {Translation} from '../translation';

export const cancellation: Translation<typeof english> = {
  freeTitle: 'الإلغاء ببلاش',
  feeTitle: 'تلغي برسوم {{fee}}؟',
  nothingAccepted: 'لسه مقبلتش عرض، فمفيش حاجة محجوزة',
  driverNotAtPickup: 'كابتن {{name}} لسه في الطريق',
  driverAtPickup: 'كابتن {{name}} عند أول محطة',
  backInWallet: 'هيرجع لمحفظتك',
  chargedToWallet: 'هيتخصم من محفظتك',
  debt: 'رصيدك مش مكفّي الرسوم. هيبقى عليك {{amount}}، وهتتخصم من أول شحن.',
  reasonQuestion: 'بتلغي ليه؟',
  cancelRequest: 'إلغاء الطلب',
  cancelOrder: 'إلغاء الطلب',
  cancelAndPay: 'الغي وادفع {{fee}}',
  keepOrder: 'كمّل الطلب',
  supportTitle: 'الدعم يقدر يلغيه لك',
  pastPickup: 'الكابتن استلم خلاص',
  pastPickup_ride: 'المشوار بدأ خلاص',
  supportBody:
    'احكيلنا اللي حصل. الدعم هيحدد المبلغ اللي يرجعلك ويضيفه لمحفظتك.',
};
