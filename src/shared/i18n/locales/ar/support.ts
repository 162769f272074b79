import type {support as english} from '../en/support';
import type {Translation} from '../translation';

export const support: Translation<typeof english> = {
  ticket: 'تذكرة دعم',
  newTicket: 'تذكرة جديدة',
  teamName: 'دعم بكام',
  emptyTitle: 'نساعدك إزاي؟',
  emptyBody: 'اسألنا عن طلب أو فلوس أو حسابك، وهنرد عليك هنا.',
  awaitingReply: 'رسالتك وصلتنا وهنرد عليك هنا.',
  closed: 'التذكرة دي اتقفلت.',
  followUp: 'لسه محتاج مساعدة',
  activeOrder: 'طلب شغّال',
  status: {open: 'مفتوحة', answered: 'تم الرد', closed: 'مقفولة'},
  topic: {
    fee_dispute: 'اعتراض على رسوم الإلغاء',
    cancel_order: 'محتاج ألغي طلبي',
    order_help: 'محتاج مساعدة في طلب',
    approval: 'بخصوص تفعيل حساب الكابتن',
    remaining_balance: 'بخصوص رصيدي الباقي',
  },
  form: {
    subject: 'الموضوع',
    subjectPlaceholder: 'بخصوص إيه؟',
    order: 'الطلب (اختياري)',
    chooseOrder: 'اختار طلب',
    pickerTitle: 'بخصوص أنهي طلب؟',
    noOrder: 'مش بخصوص طلب',
    olderOrders: 'اعرض طلبات أقدم',
    messagePlaceholder: 'احكيلنا اللي حصل',
    messageHint: 'عمرنا ما هنطلب منك كود الدخول.',
    submit: 'ابعت للدعم',
  },
  close: {
    action: 'اقفل التذكرة',
    title: 'تقفل التذكرة دي؟',
    body: 'هتفضل موجودة، بس محدش هيقدر يرد عليها.',
    keep: 'سيبها مفتوحة',
  },
  queue: {
    filter: 'حالة التذكرة',
    emptyTitle: {
      open: 'مفيش حد مستني',
      answered: 'مفيش تذاكر اترد عليها',
      closed: 'مفيش تذاكر مقفولة',
    },
    emptyBody: {
      open: 'التذاكر الجديدة هتظهر هنا أول ما توصل.',
      answered: 'التذاكر اللي مستنية رد العميل أو الكابتن بتظهر هنا.',
      closed: 'التذاكر بتظهر هنا بعد ما تتقفل.',
    },
  },
};
