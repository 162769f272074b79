/** Schemas report these codes instead of sentences, so that a form can show them in either language. */
export const FIELD_ERROR_CODES = [
  'invalid',
  'required',
  'tooLong',
  'tooManyItems',
  'notANumber',
  'notAnInteger',
  'numberTooLow',
  'numberTooHigh',
  'amountNegative',
  'amountAmbiguousComma',
  'amountTooManyDecimals',
  'amountTooLow',
  'amountTooHigh',
  'phoneInvalid',
  'phoneNotEgyptianMobile',
  'codeInvalid',
  'photoInvalid',
  'photoTooLarge',
  'tooFewStops',
  'tooManyStops',
  'firstStopNotPickup',
  'lastStopNotDropoff',
  'rideHasSeveralPickups',
  'itemsRequired',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export interface FieldError {
  code: FieldErrorCode;
  limit: number;
}

/** Builds a yup message such as `tooLong:60`. */
export function encodeFieldError(code: FieldErrorCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

/** Reads a message of `encodeFieldError`. Any of yup's own messages becomes `invalid`. */
export function decodeFieldError(message: string): FieldError {
  const [codeText, limitText = '0'] = message.split(':');
  const code = FIELD_ERROR_CODES.find(candidate => candidate === codeText);
  return code ? {code, limit: Number(limitText)} : {code: 'invalid', limit: 0};
}
