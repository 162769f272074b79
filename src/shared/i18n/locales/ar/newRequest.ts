import type {newRequest as english} from '../en/newRequest';
import type {Translation} from '../translation';

export const newRequest: Translation<typeof english> = {
  title: 'طلب جديد',
  submit: 'شوف العروض',
  serviceLabel: 'الخدمة',
  stopCount: '{{stopCount}} من {{maxStopCount}}',
  emptyStop: {
    pickup: 'منين؟',
    dropoff: 'على فين؟',
  },
  missingAddress: 'اختار عنوان المحطة دي.',
  addStop: 'ضيف محطة {{kind}}',
  description: {
    label: 'هنوصّل إيه؟ (اختياري)',
    placeholder: 'أوردر أكل، ورق أو مفاتيح',
  },
  purchase: {
    title: 'قايمة المشتريات',
    item: 'صنف {{number}}',
    itemPlaceholder: 'الصنف والكمية',
    addItem: 'ضيف صنف',
    removeItem: 'امسح صنف {{number}}',
    goodsEstimate: 'تمنهم حوالي',
    hint: 'كل عرض شامل تمن المشتريات، يعني هتدفع سعر واحد.',
  },
  parcel: {
    size: 'حجم الطرد',
    sizeHint: {
      small: 'يدخل في شنطة ضهر.',
      medium: 'يتحط على كرسي عربية.',
      large: 'محتاج شنطة عربية أو فان.',
    },
    photo: 'صورة (اختياري)',
  },
  passengers: 'الركاب',
  payment: {
    title: 'الدفع',
    available: 'المتاح {{amount}}',
    walletAmount: 'من المحفظة لحد',
    hint: {
      wallet_full:
        'مش هنحجز حاجة غير لما تقبل عرض. لو رصيدك مكفّاش، تقدر تشحن أو تدفع الباقي كاش.',
      wallet_partial: 'هتدفع الباقي كاش. مش هنحجز حاجة غير لما تقبل عرض.',
      cash: 'هتدفع للكابتن السعر اللي اتفقتوا عليه في آخر محطة.',
    },
    topUp: 'اشحن محفظتك',
  },
};
