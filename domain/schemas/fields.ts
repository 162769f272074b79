import {number, string, type NumberSchema, type StringSchema} from 'yup';
import {parseAmount} from '../input/amount';
import {normalizeCode, normalizeDigits} from '../input/digits';
import {isEgyptianMobile, parsePhone} from '../input/phone';
import {SIGN_IN_CODE_LENGTH} from '../limits';
import {encodeFieldError} from './fieldErrors';

export const REQUIRED_MESSAGE = encodeFieldError('required');

/** Ids become Firestore path segments, so separators and reserved `__name__` forms are excluded. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const idempotencyKeySchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,63}$/);

export const phoneSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? (parsePhone(value) ?? value.trim()) : value,
  )
  .required(REQUIRED_MESSAGE)
  .test(
    'phone',
    encodeFieldError('phoneInvalid'),
    value => !value || parsePhone(value) !== null,
  );

export const signInPhoneSchema = phoneSchema.test({
  name: 'phone',
  exclusive: true,
  message: encodeFieldError('phoneNotEgyptianMobile'),
  test: value => !value || isEgyptianMobile(value),
});

export const signInCodeSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeCode(value) : value,
  )
  .required(REQUIRED_MESSAGE)
  .matches(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    encodeFieldError('codeInvalid', SIGN_IN_CODE_LENGTH),
  );

export function createOptionalTextSchema(
  maxLength: number,
): StringSchema<string | undefined> {
  return string()
    .transform((value: unknown) =>
      typeof value === 'string' ? value.trim() : value,
    )
    .max(maxLength, encodeFieldError('tooLong', maxLength));
}

export function createTextSchema(maxLength: number): StringSchema<string> {
  return createOptionalTextSchema(maxLength).required(REQUIRED_MESSAGE);
}

export function createPhotoSchema(
  maxLength: number,
): StringSchema<string | undefined> {
  return string()
    .max(maxLength, encodeFieldError('photoTooLarge'))
    .matches(
      /^data:image\/(jpeg|png);base64,[A-Za-z0-9+/]+=*$/,
      encodeFieldError('photoInvalid'),
    );
}

/** A count, given as a number or as typed digits of either script. */
export function createIntegerSchema(
  min: number,
  max: number,
): NumberSchema<number | undefined> {
  return number()
    .transform((_value: unknown, original: unknown) => {
      if (typeof original !== 'string') {
        return original;
      }
      const digits = normalizeDigits(original).trim();
      return digits === '' ? undefined : Number(digits);
    })
    .typeError(encodeFieldError('notANumber'))
    .integer(encodeFieldError('notAnInteger'))
    .min(min, encodeFieldError('numberTooLow', min))
    .max(max, encodeFieldError('numberTooHigh', max));
}

/** Integer piastres. It is strict, because the unit of a string such as "200" would be a guess. */
export function createAmountSchema(
  min: number,
  max: number,
): NumberSchema<number> {
  return number()
    .strict()
    .required(REQUIRED_MESSAGE)
    .integer(encodeFieldError('notAnInteger'))
    .min(min, encodeFieldError('amountTooLow', min))
    .max(max, encodeFieldError('amountTooHigh', max));
}

/** Adapts an amount schema to a form field: typed pounds in, piastres out, with the same limits. */
export function createAmountInputSchema(
  amountSchema: NumberSchema<number>,
): NumberSchema<number> {
  return amountSchema
    .strict(false)
    .transform(
      (_value: unknown, text: unknown) =>
        parseAmount(String(text)).amount ?? NaN,
    )
    .typeError(({originalValue}) =>
      encodeFieldError(
        parseAmount(String(originalValue)).errorCode ?? 'notANumber',
      ),
    );
}

export const latitudeSchema = number().strict().required().min(-90).max(90);
export const longitudeSchema = number().strict().required().min(-180).max(180);
