import {array, object, string, type InferType} from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT,
  MAX_ETA_MINUTES,
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PARCEL_PHOTO_LENGTH,
  MAX_PASSENGER_COUNT,
  MAX_RATING_STARS,
  MAX_STOP_COUNT,
  MIN_PRICE,
  MIN_STOP_COUNT,
} from '../limits';
import {
  ACTIVE_STATUSES,
  PARCEL_SIZES,
  PAYMENT_MODES,
  SERVICE_TYPES,
  STOP_KINDS,
} from '../order';
import {nameSchema} from './accounts';
import {encodeFieldError} from './fieldErrors';
import {
  createAmountSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createPhotoSchema,
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  REQUIRED_MESSAGE,
} from './fields';
import {nonNegativeAmountSchema, positiveAmountSchema} from './money';

export const priceSchema = createAmountSchema(MIN_PRICE, MAX_AMOUNT);
export const etaMinutesSchema = createIntegerSchema(
  1,
  MAX_ETA_MINUTES,
).required(REQUIRED_MESSAGE);
const itemsSchema = array(createTextSchema(MAX_ITEM_LENGTH)).max(
  MAX_ITEM_COUNT,
  encodeFieldError('tooManyItems', MAX_ITEM_COUNT),
);

export const stopSchema = object({
  kind: string().oneOf(STOP_KINDS).required(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  contactName: nameSchema,
  contactPhone: phoneSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  items: itemsSchema,
});

export type StopInput = InferType<typeof stopSchema>;

// yup runs an array's tests before it validates the elements, so a test can meet a null stop.
export const stopsSchema = array(stopSchema.required())
  .required(REQUIRED_MESSAGE)
  .min(MIN_STOP_COUNT, encodeFieldError('tooFewStops', MIN_STOP_COUNT))
  .max(MAX_STOP_COUNT, encodeFieldError('tooManyStops', MAX_STOP_COUNT))
  .test(
    'firstStop',
    encodeFieldError('firstStopNotPickup'),
    stops => stops[0]?.kind === 'pickup',
  )
  .test(
    'lastStop',
    encodeFieldError('lastStopNotDropoff'),
    stops => stops.at(-1)?.kind === 'dropoff',
  )
  .when('serviceType', {
    is: 'ride',
    then: schema =>
      schema.test(
        'ridePickup',
        encodeFieldError('rideHasSeveralPickups'),
        stops => stops.filter(stop => stop?.kind === 'pickup').length <= 1,
      ),
  });

export const createOrderSchema = object({
  idempotencyKey: idempotencyKeySchema,
  serviceType: string().oneOf(SERVICE_TYPES).required(),
  stops: stopsSchema.when('serviceType', {
    is: 'purchase',
    then: schema =>
      schema.test('purchaseItems', encodeFieldError('itemsRequired'), stops =>
        stops.some(stop => stop?.items?.length),
      ),
  }),
  paymentMode: string().oneOf(PAYMENT_MODES).required(),
  requestedWalletAmount: nonNegativeAmountSchema
    .optional()
    .when('paymentMode', {
      is: 'wallet_partial',
      then: () => positiveAmountSchema,
    }),
  goodsEstimate: positiveAmountSchema
    .optional()
    .when('serviceType', {is: 'purchase', then: () => positiveAmountSchema}),
  passengerCount: createIntegerSchema(1, MAX_PASSENGER_COUNT).when(
    'serviceType',
    {is: 'ride', then: schema => schema.required(REQUIRED_MESSAGE)},
  ),
  parcelSize: string()
    .oneOf(PARCEL_SIZES)
    .when('serviceType', {
      is: 'parcel',
      then: schema => schema.required(REQUIRED_MESSAGE),
    }),
  parcelPhotoUrl: createPhotoSchema(MAX_PARCEL_PHOTO_LENGTH),
});

export const createOfferSchema = object({
  idempotencyKey: idempotencyKeySchema,
  orderId: idSchema,
  price: priceSchema,
  etaMinutes: etaMinutesSchema,
});

export const withdrawOfferSchema = object({offerId: idSchema});

export const acceptOfferSchema = object({
  offerId: idSchema,
  expectedCashAmount: nonNegativeAmountSchema,
});

export const advanceStatusSchema = object({
  orderId: idSchema,
  expectedStatus: string().oneOf(ACTIVE_STATUSES).required(),
  expectedStopSeq: createIntegerSchema(1, MAX_STOP_COUNT).required(),
});

export const submitRatingSchema = object({
  orderId: idSchema,
  stars: createIntegerSchema(1, MAX_RATING_STARS).required(REQUIRED_MESSAGE),
  comment: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
