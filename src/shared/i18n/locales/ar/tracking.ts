import type {tracking as english} from '../en/tracking';
import type {Translation} from '../translation';

export const tracking: Translation<typeof english> = {
  live: 'مباشر',
  locationDelayed: 'الموقع متأخر · {{age}}',
  headline: {
    assigned: 'كابتن {{name}} في الطريق',
    driver_arriving: 'كابتن {{name}} عند أول محطة',
    in_progress: 'طلبك في الطريق',
    in_progress_ride: 'توصل بالسلامة',
  },
  stopProgress: 'محطة {{seq}} من {{stopCount}}',
  minuteUnit: 'د',
  dueNow: 'على وصول',
  late: 'تأخير {{duration}}',
  cashDue: 'جهّز {{cash}} كاش',
  noCashDue: 'مش محتاج كاش',
  split: 'الإجمالي {{price}} · {{held}} من المحفظة',
  finalPrice: 'السعر نهائي وشامل كل الرسوم',
  cancelFree: 'إلغاء الطلب · ببلاش',
  cancelWithFee: 'إلغاء الطلب · رسوم {{fee}}',
  cancelThroughSupport: 'الإلغاء عن طريق الدعم',
};
