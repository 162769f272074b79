const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;
const LETTER_PATTERN = /[A-Za-z\u0621-\u064A]/;

/** The direction of the first letter of `text`. Text without a letter, such as a phone number, is left to right. */
export function detectTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = text.match(LETTER_PATTERN)?.[0] ?? '';
  return ARABIC_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
