import {array, number, object, string, type InferType, type Schema} from 'yup';
import type {CallableInput} from '@domain/callables';
import {MAX_AMOUNT, MAX_ITEM_LENGTH} from '@domain/limits';
import {PARCEL_SIZES} from '@domain/order';
import {encodeFieldError} from '@domain/schemas/fieldErrors';
import {
  createAmountInputSchema,
  createAmountSchema,
  createOptionalTextSchema,
} from '@domain/schemas/fields';
import {positiveAmountSchema} from '@domain/schemas/money';
import {createOrderSchema, stopsSchema} from '@domain/schemas/orders';
import {createConditionalSchema} from './createConditionalSchema';

const shoppingListSchema = array(
  object({name: createOptionalTextSchema(MAX_ITEM_LENGTH)}),
).test(
  (items, {path, createError}) =>
    items?.some(item => item.name) ||
    createError({
      path: `${path}[0].name`,
      message: encodeFieldError('itemsRequired'),
    }),
);

function createWalletAmountSchema(
  maxAmount: number,
): Schema<number | undefined> {
  return createConditionalSchema(
    'paymentMode',
    'wallet_partial',
    createAmountInputSchema(createAmountSchema(1, maxAmount)),
  );
}

const requestSchema = createOrderSchema
  .pick(['serviceType', 'paymentMode'])
  .shape({
    stops: stopsSchema,
    description: createConditionalSchema(
      'serviceType',
      'delivery',
      createOptionalTextSchema(MAX_ITEM_LENGTH),
    ),
    items: createConditionalSchema(
      'serviceType',
      'purchase',
      shoppingListSchema,
    ),
    goodsEstimate: createConditionalSchema(
      'serviceType',
      'purchase',
      createAmountInputSchema(positiveAmountSchema),
    ),
    parcelSize: createConditionalSchema(
      'serviceType',
      'parcel',
      string().oneOf(PARCEL_SIZES),
    ),
    parcelPhotoUrl: createConditionalSchema(
      'serviceType',
      'parcel',
      string().nullable(),
    ),
    passengerCount: createConditionalSchema('serviceType', 'ride', number()),
    requestedWalletAmount: createWalletAmountSchema(MAX_AMOUNT),
  });

export type RequestSchema = typeof requestSchema;

export function createRequestSchema(availableAmount: number): RequestSchema {
  return requestSchema.shape({
    requestedWalletAmount: createWalletAmountSchema(
      Math.min(availableAmount, MAX_AMOUNT),
    ),
  });
}

/** A delivery's description and a purchase's list both become the first stop's `items`. */
export function createOrderInput({
  stops,
  description,
  items = [],
  parcelPhotoUrl,
  ...fields
}: InferType<RequestSchema>): Omit<
  CallableInput<'createOrder'>,
  'idempotencyKey'
> {
  const itemNames = [description, ...items.map(item => item.name)].flatMap(
    name => name || [],
  );
  return {
    ...fields,
    parcelPhotoUrl: parcelPhotoUrl ?? undefined,
    stops: stops.map((stop, index) => ({
      ...stop,
      items: index === 0 ? itemNames : [],
    })),
  };
}
