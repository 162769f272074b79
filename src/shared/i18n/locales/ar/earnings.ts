import type {earnings as english} from '../en/earnings';
import type {Translation} from '../translation';

export const earnings: Translation<typeof english> = {
  periodLabel: 'الفترة',
  period: {today: 'النهارده', week: 'الأسبوع ده', month: 'الشهر ده'},
  orderCount_zero: 'مفيش طلبات',
  orderCount_one: 'طلب واحد',
  orderCount_two: 'طلبين',
  orderCount_few: '{{count}} طلبات',
  orderCount_many: '{{count}} طلب',
  orderCount_other: '{{count}} طلب',
  cash: 'حصّلته كاش',
  wallet: 'مدفوع من المحفظة',
  earned: 'كسبت',
  walletPayout: 'بكام بيدفعلك جزء المحفظة لوحده.',
  cancelledOrder: 'الطلب ده اتلغى، فمش محسوب في أرباحك.',
  weekday: {
    saturday: 'سبت',
    sunday: 'حد',
    monday: 'اتنين',
    tuesday: 'تلات',
    wednesday: 'أربع',
    thursday: 'خميس',
    friday: 'جمعة',
  },
  emptyTitle: 'لسه مفيش أرباح',
  emptyBody: 'خلّص أول طلب وهتلاقي اللي كسبته هنا.',
};
