import type {signIn as english} from '../en/signIn';
import type {Translation} from '../translation';

export const signIn: Translation<typeof english> = {
  tagline: 'اطلب مرة، واختار سعرك.',
  phoneTitle: 'رقم موبايلك كام؟',
  phoneBody: 'هنبعتلك كود من {{digitCount}} أرقام في رسالة.',
  phoneLabel: 'رقم الموبايل',
  sendCode: 'ابعت الكود',
  enterExistingCode: 'معايا كود',
  offline: 'مفيش اتصال. رقمك محفوظ لحد ما يرجع.',
  codeTitle: 'اكتب الكود',
  codeSentTo: 'بعتناه في رسالة على',
  codeLabel: 'كود الدخول',
  changeNumber: 'غيّر الرقم',
  resendCountdown: 'تقدر تطلب كود جديد بعد {{time}}',
  resend: 'ابعت كود جديد',
  verify: 'كمّل',
};
