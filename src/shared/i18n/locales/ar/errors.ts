import type {errors as english} from '../en/errors';
import type {Translation} from '../translation';

export const errors: Translation<typeof english> = {
  INVALID_ARGUMENT: 'في بيانات مش مظبوطة. راجعها وحاول تاني.',
  UNAUTHENTICATED: 'الجلسة انتهت. سجّل دخولك تاني.',
  PERMISSION_DENIED: 'حسابك مش مسموح له بده.',
  NOT_FOUND: 'ملقيناش اللي بتدوّر عليه.',
  IDEMPOTENCY_KEY_CONFLICT:
    'محاولتك اللي فاتت وصلت بالفعل. راجعها قبل ما تبعت تاني.',
  PROVIDER_NOT_CONFIGURED: 'الخدمة دي لسه مش متاحة.',
  TRANSACTION_ABORTED: 'في ضغط دلوقتي. حاول تاني.',
  INTERNAL: 'حصلت مشكلة عندنا. حاول تاني.',
  NETWORK_UNAVAILABLE: 'مش قادرين نوصل لبكام. اتأكد من النت وحاول تاني.',
  SMS_DELIVERY_FAILED: 'معرفناش نبعت الرسالة. حاول تاني بعد دقيقة.',
  CODE_RESEND_TOO_SOON: 'لسه باعتين كود. تقدر تطلب غيره بعد {{time}}.',
  CODE_RATE_LIMITED: 'طلبت أكواد كتير للرقم ده. حاول تاني بعد {{time}}.',
  CODE_INCORRECT: 'الكود مش صحيح. المحاولات الباقية: {{attemptCount}}.',
  CODE_EXPIRED: 'الكود ده انتهى. اطلب كود جديد.',
  CODE_LOCKED: 'محاولات غلط كتير. اطلب كود جديد.',
  ACCOUNT_DELETED: 'الحساب ده اتحذف.',
  ACCOUNT_HAS_UNFINISHED_ORDER: 'خلّص طلبك الحالي أو الغيه الأول.',
  ACCOUNT_HAS_PENDING_TOP_UP:
    'في عملية شحن لسه معلّقة. راجعها في المحفظة الأول.',
  DRIVER_NOT_APPROVED: 'حسابك لسه متفعّلش.',
  DRIVER_OFFLINE: 'خليك أونلاين الأول.',
  DRIVER_LOCATION_STALE:
    'موقعك موصلناش من فترة. اتأكد من تشغيل الموقع وحاول تاني.',
  DRIVER_OUT_OF_RANGE: 'إنت أبعد من 5 كم عن مكان الاستلام.',
  DRIVER_HAS_ACTIVE_ORDER: 'خلّص طلبك الحالي الأول.',
  DRIVER_CANCELLED_ORDER: 'إنت لغيت الطلب ده، فمينفعش تقدّم عليه تاني.',
  ORDER_LIMIT_REACHED:
    'آخرك {{orderLimit}} طلبات في نفس الوقت. خلّص واحد أو الغيه الأول.',
  ORDER_NOT_OPEN: 'الطلب ده مبقاش بيستقبل عروض.',
  ORDER_EXPIRED: 'وقت الطلب ده خلص.',
  ORDER_CHANGED: 'الطلب لسه متغيّر. راجعه وحاول تاني.',
  ORDER_NOT_DELIVERED: 'تقدر تقيّم الطلب بعد ما يخلص.',
  OFFER_ALREADY_PENDING: 'إنت بعتّ سعر بالفعل. اسحبه عشان تبعت غيره.',
  OFFER_UNAVAILABLE: 'العرض ده مبقاش متاح.',
  PAYMENT_SPLIT_CHANGED: 'رصيدك اتغيّر، فالكاش بقى {{amount}}. محجزناش حاجة.',
  CANCELLATION_FEE_CHANGED:
    'الكابتن لسه واصل، فبقى في رسوم إلغاء. مخصمناش منك حاجة.',
  AGENT_REQUIRED: 'الطلب بدأ، فالدعم بس اللي يقدر يلغيه.',
  REFUND_REQUIRED: 'الطلب عدّى مرحلة الاستلام. استخدم الاسترداد.',
  REFUND_NOT_AVAILABLE: 'مفيش مبلغ يترد في الطلب ده.',
  REFUND_LIMIT_EXCEEDED: 'تقدر ترد لحد {{amount}}.',
  ADJUSTMENT_LIMIT_EXCEEDED: 'تقدر تخصم لحد {{amount}}.',
  ALREADY_RATED: 'إنت قيّمت الطلب ده قبل كده.',
  RATING_WINDOW_CLOSED: 'التقييم متاح لمدة 7 أيام بس.',
  TICKET_CLOSED: 'التذكرة دي اتقفلت. افتح واحدة جديدة لو لسه محتاج مساعدة.',
};
