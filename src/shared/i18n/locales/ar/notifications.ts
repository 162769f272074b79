import type {notifications as english} from '../en/notifications';
import type {Translation} from '../translation';

export const notifications: Translation<typeof english> = {
  channelName: 'الطلبات والرسايل',
  requestNearby: {
    title: 'طلب جديد قريب منك',
    body: '{{service}} على بعد {{distance}}. ابعت سعرك.',
  },
  offerReceived: {
    title: 'عرض جديد: {{amount}}',
    body: 'الكابتن يقدر يوصل في {{duration}}.',
  },
  offerAccepted: {
    title: 'عرضك اتقبل',
    body: 'الاتفاق على {{amount}}. اتحرك لأول محطة.',
  },
  status: {
    driver_arriving: {
      title: 'الكابتن وصل',
      title_ride: 'الكابتن مستنيك',
      body: 'هو عند أول محطة دلوقتي.',
    },
    in_progress: {
      title: 'الكابتن استلم طلبك',
      title_ride: 'مشوارك بدأ',
      body: 'تابعه لحظة بلحظة على الخريطة.',
    },
    delivered: {
      title: 'طلبك اتسلّم',
      title_ride: 'حمد الله على السلامة',
      body: 'شوف الإيصال وقيّم الكابتن.',
    },
    expired: {
      title: 'طلبك انتهى وقته',
      title_ride: 'طلب المشوار انتهى وقته',
      body: 'مدفعتش حاجة. تقدر تنشره تاني.',
    },
  },
  cancelledBy: {
    customer: {title: 'العميل لغى الطلب', body: 'تقدر تاخد طلب تاني.'},
    driver: {
      title: 'الكابتن لغى',
      body: 'مدفعتش حاجة، وطلبك اتفتح لعروض جديدة.',
    },
    agent: {title: 'الدعم لغى الطلب', body: 'دوس عشان تشوف التفاصيل.'},
  },
  refundTitle: 'فلوسك رجعتلك',
  adjustmentTitle: 'الدعم عدّل رصيدك',
  walletCredited: 'ضفنا {{amount}} لمحفظتك.',
  walletDebited: 'خصمنا {{amount}} من محفظتك.',
  message: {title: 'رسالة جديدة', body: 'دوس عشان تقراها وترد.'},
  ticketReply: {title: 'الدعم رد عليك', body: 'دوس عشان تقرا الرد.'},
  approved: {title: 'حسابك اتفعّل', body: 'خليك أونلاين عشان توصلك الطلبات.'},
  rejected: {title: 'حسابك متقبلش', body: 'كلّم الدعم عشان تعرف السبب.'},
};
