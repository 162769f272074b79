import {PIASTRES_PER_EGP} from '../limits';
import {normalizeDigits} from './digits';

export type AmountErrorCode =
  | 'required'
  | 'amountNegative'
  | 'amountAmbiguousComma'
  | 'amountTooManyDecimals'
  | 'notANumber';

export type AmountParseResult =
  | {amount: number; errorCode?: never}
  | {amount?: never; errorCode: AmountErrorCode};

const CURRENCY_NAMES = /egp|l\.?e\.?|جنيه|ج\.?م\.?/.source;
const CURRENCY_PATTERN = new RegExp(
  `^(${CURRENCY_NAMES})|(${CURRENCY_NAMES})$`,
  'i',
);
const NUMBER_PATTERN = /^(\d[\d,\s]*)?(?:\.(\d*))?$/;
const POUNDS_PATTERN = /^(\d*|[1-9]\d{0,2}([,\s]\d{3})+)$/;

/** Parses typed pounds into piastres. `12,5` and `1.234` are ambiguous, so they are errors. */
export function parseAmount(text: string): AmountParseResult {
  const numberText = normalizeDigits(text)
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .trim();
  if (numberText === '') {
    return {errorCode: 'required'};
  }
  if (/^[-−–]/.test(numberText)) {
    return {errorCode: 'amountNegative'};
  }
  const match = NUMBER_PATTERN.exec(numberText);
  if (!match || numberText === '.') {
    return {errorCode: 'notANumber'};
  }
  const [, pounds = '', decimals = ''] = match;
  if (!POUNDS_PATTERN.test(pounds)) {
    return {
      errorCode: pounds.includes(',') ? 'amountAmbiguousComma' : 'notANumber',
    };
  }
  if (decimals.length > 2) {
    return {errorCode: 'amountTooManyDecimals'};
  }
  return {
    amount:
      Number(pounds.replace(/\D/g, '')) * PIASTRES_PER_EGP +
      Number(decimals.padEnd(2, '0')),
  };
}

/** The inverse of `parseAmount`, for prefilling a field. */
export function formatAmountInput(amount: number): string {
  return (amount / PIASTRES_PER_EGP).toFixed(
    amount % PIASTRES_PER_EGP === 0 ? 0 : 2,
  );
}
