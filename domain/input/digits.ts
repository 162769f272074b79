const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const EXTENDED_ARABIC_INDIC_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
/** Invisible marks that come along when a number is copied from right-to-left text. */
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Converts Arabic digits and separators to ASCII, and removes bidirectional control characters. */
export function normalizeDigits(text: string): string {
  return text
    .replace(BIDI_CONTROL_PATTERN, '')
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit =>
      String(EXTENDED_ARABIC_INDIC_DIGITS.indexOf(digit)),
    )
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',');
}

/** Normalizes a typed sign-in code or order code: ASCII digits, upper case, no spaces or hyphens. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(/[\s-]/g, '').toUpperCase();
}
