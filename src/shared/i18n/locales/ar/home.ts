import type {home as english} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof english> = {
  title: 'محتاج إيه يا {{name}}؟',
  subtitle: 'الكباتن القريبين منك هيبعتولك أسعارهم.',
  walletLabel: 'رصيد المحفظة {{amount}}',
  serviceHint: {
    delivery: 'هات لي طلبي',
    purchase: 'اشتري ووصّل',
    parcel: 'ابعت حاجة لحد',
    ride: 'وصّلني',
  },
  activeOrders: 'طلباتك الحالية',
  showAllOrders: 'اسحب لفوق وشوف الكل ({{orderCount}})',
  destination: 'إلى {{address}}',
  location: {
    undetermined: 'شارك موقعك عشان تحدد العناوين أسرع.',
    denied: 'الموقع مقفول. تقدر تختار العناوين بنفسك.',
    unavailable: 'مش عارفين نحدد مكانك. تقدر تختار العناوين بنفسك.',
    outside: 'إنت برّه حدود خريطتنا. تقدر تطلب لأي عنوان جوّاها.',
  },
  locationAction: {undetermined: 'اسمح', denied: 'الإعدادات'},
};
