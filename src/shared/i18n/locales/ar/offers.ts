import type {offers as english} from '../en/offers';
import type {Translation} from '../translation';

export const offers: Translation<typeof english> = {
  title: 'اختار الكابتن',
  timeLeft: 'باقي {{time}}',
  waitingTitle: 'بنسأل الكباتن اللي حواليك',
  waitingBody: 'العروض هتظهر هنا أول ما توصل.',
  sortBy: 'رتّب العروض',
  sort: {price: 'أقل سعر', eta: 'الأسرع', rating: 'الأعلى تقييمًا'},
  highlight: {price: 'أقل سعر', eta: 'الأسرع', rating: 'أعلى تقييم'},
  accept: 'قبول',
  acceptLabel: 'قبول عرض {{name}} بسعر {{price}}',
  priceIsFinal: 'السعر نهائي وشامل كل الرسوم',
  yourDriver: 'الكابتن',
  reopened: 'وصلنا اعتذار من {{name}}. مخصمناش حاجة، وطلبك رجع يستقبل عروض.',
  reopenedWithRelease:
    'وصلنا اعتذار من {{name}}. {{amount}} رجعوا لمحفظتك، وطلبك رجع يستقبل عروض.',
  expiredTitle: 'وقت الطلب خلص',
  expiredWithoutOffers: 'مفيش كابتن بعت سعر في الوقت. مخصمناش منك حاجة.',
  expiredWithOffers: 'وقت اختيار العرض خلص. مخصمناش منك حاجة.',
  postAgain: 'انشره تاني',
  held: 'محجوز من محفظتك',
  cash: 'كاش عند التسليم',
  cash_ride: 'كاش عند الوصول',
  finalPrice: 'السعر النهائي',
  policy: 'الإلغاء ببلاش لحد ما الكابتن يوصل أول محطة. بعد كده رسومه {{fee}}.',
  walletShort: 'المتاح في محفظتك {{amount}} بس.',
  topUp: 'اشحن',
  payRestInCash: 'ادفع الباقي كاش',
  acceptFor: 'اقبل بـ {{price}}',
  unavailable: 'العرض ده مبقاش متاح. محجزناش حاجة.',
  seeOthers: 'شوف باقي العروض',
};
