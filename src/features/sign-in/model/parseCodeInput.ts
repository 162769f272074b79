import {normalizeDigits} from '@domain/input/digits';
import {SIGN_IN_CODE_LENGTH} from '@domain/limits';

/** The digits of typed or pasted `text`. Digits that do not fit after `previousCode` replace it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isOverflow =
    digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
