import type {fieldErrors as english} from '../en/fieldErrors';
import type {Translation} from '../translation';

export const fieldErrors: Translation<typeof english> = {
  invalid: 'راجع الخانة دي.',
  required: 'الخانة دي مطلوبة.',
  tooLong: 'آخرك {{limit}} حرف.',
  tooManyItems: 'تقدر تضيف لحد {{limit}} صنف.',
  notANumber: 'اكتب أرقام بس.',
  notAnInteger: 'اكتب رقم من غير كسور.',
  numberTooLow: 'أقل حاجة {{limit}}.',
  numberTooHigh: 'أقصى حاجة {{limit}}.',
  amountNegative: 'المبلغ مينفعش يكون بالسالب.',
  amountAmbiguousComma: 'استخدم النقطة للقروش، زي 12.5. الفاصلة للآلاف.',
  amountTooManyDecimals: 'آخرك رقمين بعد النقطة.',
  amountTooLow: 'أقل مبلغ {{amount}}.',
  amountTooHigh: 'أقصى مبلغ {{amount}}.',
  phoneInvalid: 'اكتب الرقم كامل، زي 01012345678.',
  phoneNotEgyptianMobile: 'اكتب رقم موبايل مصري من 11 رقم، زي 01012345678.',
  codeInvalid: 'اكتب الـ {{limit}} أرقام اللي في الرسالة.',
  photoInvalid: 'معرفناش نستخدم الصورة دي. جرّب صورة تانية.',
  photoTooLarge: 'الصورة دي حجمها كبير. جرّب صورة تانية.',
  tooFewStops: 'ضيف مكان استلام ومكان تسليم.',
  tooManyStops: 'الطلب آخره {{limit}} محطات.',
  firstStopNotPickup: 'أول محطة لازم تكون استلام.',
  lastStopNotDropoff: 'آخر محطة لازم تكون تسليم.',
  rideHasSeveralPickups: 'المشوار له مكان ركوب واحد بس.',
  itemsRequired: 'ضيف صنف واحد على الأقل.',
};
