import type {FieldErrorCode} from '@domain/schemas/fieldErrors';

export const fieldErrors: Record<FieldErrorCode, string> = {
  invalid: 'Check this field.',
  required: 'This is required.',
  tooLong: 'Use {{limit}} characters or fewer.',
  tooManyItems: 'You can add up to {{limit}} items.',
  notANumber: 'Enter a number, using digits only.',
  notAnInteger: 'Enter a whole number.',
  numberTooLow: 'The minimum is {{limit}}.',
  numberTooHigh: 'The maximum is {{limit}}.',
  amountNegative: 'The amount can’t be negative.',
  amountAmbiguousComma:
    'Use a dot for piastres, as in 12.5. A comma is for thousands.',
  amountTooManyDecimals: 'Use at most two digits after the dot.',
  amountTooLow: 'The minimum is {{amount}}.',
  amountTooHigh: 'The maximum is {{amount}}.',
  phoneInvalid: 'Enter a full phone number, like 010 1234 5678.',
  phoneNotEgyptianMobile:
    'Enter an 11-digit Egyptian mobile number, like 010 1234 5678.',
  codeInvalid: 'Enter the {{limit}} digits from the text.',
  photoInvalid: 'We couldn’t use that photo. Try another one.',
  photoTooLarge: 'That photo is too large. Try another one.',
  tooFewStops: 'Add a pickup and a drop-off.',
  tooManyStops: 'A request can have up to {{limit}} stops.',
  firstStopNotPickup: 'The first stop must be a pickup.',
  lastStopNotDropoff: 'The last stop must be a drop-off.',
  rideHasSeveralPickups: 'A ride has one pickup only.',
  itemsRequired: 'Add at least one item to buy.',
};
