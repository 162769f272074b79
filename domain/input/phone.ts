import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {normalizeDigits} from './digits';

const EGYPTIAN_MOBILE_PATTERN = /^\+20(1[0125])(\d{4})(\d{4})$/;
const EGYPTIAN_MOBILE_PREFIX_PATTERN = /^\+201[0125]/;

/** Returns the E.164 form of a valid number, or null. A number without a country code is Egyptian. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(normalizeDigits(text).trim(), {
    defaultCountry: 'EG',
    extract: false,
  });
  if (!phone?.isValid()) {
    return null;
  }
  // The `min` metadata checks only lengths, and a mobile number less one digit has a landline's length.
  const isIncompleteMobile =
    EGYPTIAN_MOBILE_PREFIX_PATTERN.test(phone.number) &&
    !isEgyptianMobile(phone.number);
  return isIncompleteMobile ? null : phone.number;
}

export function isEgyptianMobile(e164Phone: string): boolean {
  return EGYPTIAN_MOBILE_PATTERN.test(e164Phone);
}

/** Groups an Egyptian mobile number as `010 1234 5678`. Other numbers stay in E.164. */
export function formatPhone(e164Phone: string): string {
  return e164Phone.replace(EGYPTIAN_MOBILE_PATTERN, '0$1 $2 $3');
}
