import type {chat as english} from '../en/chat';
import type {Translation} from '../translation';

export const chat: Translation<typeof english> = {
  message: 'الرسالة',
  send: 'ابعت',
  offline: 'مفيش اتصال. رسايلك هتتبعت أول ما يرجع.',
  readOnly: 'المحادثة دي خلصت. تقدر تقراها بس.',
  emptyTitle: 'مفيش رسايل',
  emptyCustomer: 'قول للكابتن أي حاجة تساعده، زي علامة مميزة أو رقم الدور.',
  emptyDriver: 'عرّف العميل إنت فين بضغطة واحدة.',
  emptyInactive: 'المحادثة بتبقى مفتوحة بس طول ما في كابتن على الطلب.',
  status: {
    pending: 'في الانتظار',
    sent: 'اتبعتت',
    read: 'اتقرت',
    failed: 'متبعتتش',
  },
  quickReplies: {onMyWay: 'في الطريق', arrived: 'أنا وصلت', callMe: 'اتصل بيا'},
};
