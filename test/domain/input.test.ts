import {formatAmountInput, parseAmount} from '@domain/input/amount';
import {normalizeCode} from '@domain/input/digits';
import {formatPhone, parsePhone} from '@domain/input/phone';

describe('parseAmount', () => {
  it.each([
    ['200', 200_00],
    ['٢٠٠', 200_00],
    ['۲۰۰', 200_00],
    ['1,000', 1000_00],
    ['1 000', 1000_00],
    ['١٬٠٠٠', 1000_00],
    ['99.5', 99_50],
    ['٩٩٫٥', 99_50],
    ['19.99', 19_99],
    ['1,250.05', 1250_05],
    ['.5', 50],
    ['20.', 20_00],
    [' 200 EGP ', 200_00],
    ['٢٠٠ ج.م', 200_00],
    ['\u200F200', 200_00],
    ['0', 0],
  ])('reads %j as %i piastres', (text, amount) => {
    expect(parseAmount(text)).toEqual({amount});
  });

  it.each([
    ['', 'required'],
    ['-5', 'amountNegative'],
    ['1.234', 'amountTooManyDecimals'],
    ['12,5', 'amountAmbiguousComma'],
    ['0,500', 'amountAmbiguousComma'],
    ['1,00,000', 'amountAmbiguousComma'],
    ['12 5', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['.', 'notANumber'],
    ['10 جنيه 500', 'notANumber'],
    ['5le50', 'notANumber'],
  ])('refuses %j with %s', (text, errorCode) => {
    expect(parseAmount(text)).toEqual({errorCode});
  });
});

it.each([
  [200_00, '200'],
  [99_50, '99.50'],
  [5, '0.05'],
])('formatAmountInput writes %i piastres as %j', (amount, expectedText) => {
  expect(formatAmountInput(amount)).toBe(expectedText);
});

describe('parsePhone', () => {
  it.each([
    '01012345678',
    '1012345678',
    '010 1234 5678',
    '010-1234-5678',
    '٠١٠١٢٣٤٥٦٧٨',
    '+201012345678',
    '+20 010 1234 5678',
    '00201012345678',
    '201012345678',
    '\u202A+20 10 1234 5678\u202C',
  ])('reads %j as +201012345678', text => {
    expect(parsePhone(text)).toBe('+201012345678');
  });

  it.each(['', '0101234', '0101234567', '010123456789', 'call 01012345678'])(
    'refuses %j',
    text => {
      expect(parsePhone(text)).toBeNull();
    },
  );
});

it.each([
  ['+201012345678', '010 1234 5678'],
  ['+14155552671', '+14155552671'],
])('formatPhone writes %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

it.each([
  ['١٢٣ ٤٥٦', '123456'],
  [' k7m-2qx ', 'K7M2QX'],
])('normalizeCode reads %j as %s', (text, expectedCode) => {
  expect(normalizeCode(text)).toBe(expectedCode);
});
