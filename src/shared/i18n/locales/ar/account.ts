import type {account as english} from '../en/account';
import type {Translation} from '../translation';

export const account: Translation<typeof english> = {
  title: 'أهلاً بيك في بكام',
  roleTitle: 'هتستخدم بكام إزاي؟',
  roleDescription: {
    customer: 'اطلب توصيل أو مشوار، واختار السعر اللي يناسبك.',
    driver: 'شوف الطلبات اللي جنبك، وقول سعرك.',
  },
  nameLabel: 'اسمك',
  nameHint: {
    customer: 'الكابتن هيشوفه بعد ما تقبل عرضه.',
    driver: 'العملاء هيشوفوه على عروضك.',
  },
  vehicleTitle: 'مركبتك',
  plateLabel: 'رقم اللوحة',
  plateHint: 'الحروف والأرقام زي ما هي على اللوحة.',
  approvalNote: 'فريقنا بيراجع حساب كل كابتن قبل أول طلب.',
  signedInAs: 'بتسجّل برقم {{phone}}',
  useAnotherNumber: 'استخدم رقم تاني',
  create: 'اعمل الحساب',
};
