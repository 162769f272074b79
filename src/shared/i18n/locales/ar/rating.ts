import type {rating as english} from '../en/rating';
import type {Translation} from '../translation';

export const rating: Translation<typeof english> = {
  skip: 'بعدين',
  question: 'إيه رأيك في {{name}}؟',
  starsLabel: 'تقييمك',
  starLabels: {
    none: 'اختار عدد النجوم',
    veryBad: 'وحش جدًا',
    bad: 'مش كويس',
    okay: 'معقول',
    good: 'كويس جدًا',
    excellent: 'ممتاز',
  },
  comment: 'اكتب تعليق (اختياري)',
  submit: 'ابعت التقييم',
  walletAmount: 'من محفظتك',
  cashAmount: 'كاش',
  total: 'إجمالي اللي دفعته',
};
