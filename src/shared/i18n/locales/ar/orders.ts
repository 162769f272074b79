import type {orders as english} from '../en/orders';
import type {Translation} from '../translation';

export const orders: Translation<typeof english> = {
  active: 'الحالية',
  past: 'السابقة',
  emptyTitle: 'لسه مفيش طلبات',
  emptyBody: 'قول محتاج إيه، والكباتن القريبين هيبعتولك أسعارهم.',
  emptyAction: 'اعمل طلب',
  rate: 'قيّم {{name}}',
};
