import {useWatch} from 'react-hook-form';
import {object} from 'yup';
import type {DomainError} from '@domain/errors';
import {parseAmount} from '@domain/input/amount';
import {NEARBY_RADIUS_METERS} from '@domain/limits';
import type {Order} from '@domain/order';
import {createAmountInputSchema} from '@domain/schemas/fields';
import {etaMinutesSchema, priceSchema} from '@domain/schemas/orders';
import {getDistanceMeters} from '@/entities/position/model/distance';
import {useIdempotentCallable} from '@/shared/api/useIdempotentCallable';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

export const ETA_PRESET_MINUTES = [3, 6, 10] as const;
const CITY_SPEED_METERS_PER_MINUTE = 300;

const quoteSchema = object({
  price: createAmountInputSchema(priceSchema),
  etaMinutes: etaMinutesSchema,
});

export type QuoteControl = SchemaForm<
  {price: string; etaMinutes: string},
  typeof quoteSchema
>['control'];

interface QuoteFormState {
  control: QuoteControl;
  /** The typed price in piastres, or undefined while the text is not an amount. */
  price: number | undefined;
  sendOffer: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

/** The travel time, rounded up to a preset when one covers it. */
function suggestEtaMinutes(distanceMeters: number): number {
  const travelMinutes = Math.ceil(
    distanceMeters / CITY_SPEED_METERS_PER_MINUTE,
  );
  return (
    ETA_PRESET_MINUTES.find(preset => preset >= travelMinutes) ?? travelMinutes
  );
}

export function useQuoteForm(order: Order): QuoteFormState {
  const navigation = useAppNavigation();
  const {call, isLoading, error} = useIdempotentCallable('createOffer');
  const {control, handleSubmit} = useSchemaForm(quoteSchema, {
    price: '',
    etaMinutes: String(
      suggestEtaMinutes(
        getDistanceMeters(order.pickup) ?? NEARBY_RADIUS_METERS,
      ),
    ),
  });
  const price = parseAmount(useWatch({control, name: 'price'})).amount;

  const sendOffer = handleSubmit(async quote => {
    const {isSuccess} = await call({...quote, orderId: order.id});
    // An acceptance that overtakes the reply has already closed this screen.
    if (isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return {control, price, sendOffer, isLoading, error};
}
