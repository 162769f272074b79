import type {profile as english} from '../en/profile';
import type {Translation} from '../translation';

export const profile: Translation<typeof english> = {
  edit: 'الاسم والصورة',
  driverPhotoHint: 'العملاء بيشوفوا صورتك على عروضك.',
  language: 'اللغة',
  languageName: {ar: 'العربية', en: 'English'},
  rating: 'تقييمك',
  noRatings: 'لسه مفيش تقييمات',
  ratingCount_zero: '{{count}} تقييم',
  ratingCount_one: 'تقييم واحد',
  ratingCount_two: 'تقييمين',
  ratingCount_few: '{{count}} تقييمات',
  ratingCount_many: '{{count}} تقييم',
  ratingCount_other: '{{count}} تقييم',
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تخرج من بكام؟',
    body: 'هتحتاج كود جديد عشان تدخل تاني.',
    cancel: 'خليني هنا',
    goesOffline: 'هتبقى أوفلاين، وأي عروض بعتّها هتتسحب.',
    unsentMessages_zero: 'كل رسايلك اتبعتت.',
    unsentMessages_one: 'في رسالة لسه متبعتتش. لو خرجت هتتمسح.',
    unsentMessages_two: 'في رسالتين لسه متبعتوش. لو خرجت هيتمسحوا.',
    unsentMessages_few: 'في {{count}} رسايل لسه متبعتتش. لو خرجت هتتمسح.',
    unsentMessages_many: 'في {{count}} رسالة لسه متبعتتش. لو خرجت هتتمسح.',
    unsentMessages_other: 'في {{count}} رسالة لسه متبعتتش. لو خرجت هتتمسح.',
    blockedTitle: 'مينفعش تخرج دلوقتي',
    blocker: {
      activeOrder: 'في عميل مستنيك. خلّص طلبك الحالي أو الغيه الأول.',
      noConnection:
        'محتاجين نت عشان نخليك أوفلاين، فمحدش يقبل عرضك بعد ما تخرج.',
    },
  },
  deletion: {
    title: 'حذف الحساب',
    effectsTitle: 'إيه اللي هيحصل',
    effect: {
      personalData: {
        title: 'بياناتك هتتمسح',
        body: 'اسمك ورقمك وصورتك هيتمسحوا نهائي.',
      },
      records: {
        title: 'سجلّك هيتقفل',
        body: 'بنحتفظ بسجل الطلبات والمدفوعات من غير اسمك، ومش هتقدر تفتحه.',
      },
      phone: {
        title: 'تقدر تبدأ من جديد',
        body: 'ينفع تسجّل بنفس الرقم بعدين كحساب جديد.',
      },
    },
    blocker: {
      unfinishedOrder: {
        title: 'عندك طلب لسه مخلصش',
        body: 'خلّصه أو الغيه قبل ما تحذف حسابك.',
        action: 'افتح الطلب',
      },
      pendingTopUp: {
        title: 'في عملية شحن لسه معلّقة',
        body: 'راجعها في المحفظة قبل ما تحذف حسابك.',
        action: 'افتح المحفظة',
      },
    },
    lostBalance: 'هتخسر {{amount}} في محفظتك',
    lostBalanceBody: 'استخدم رصيدك الأول، أو اسأل الدعم عنه قبل ما تحذف.',
    action: 'احذف حسابي',
    confirmTitle: 'تحذف حسابك؟',
    confirmBody: 'مش هينفع ترجّعه تاني.',
    confirm: 'احذفه نهائي',
    cancel: 'خلّي حسابي',
  },
};
