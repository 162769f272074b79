import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {InferType} from 'yup';
import type {DomainError} from '@domain/errors';
import {useIdempotentCallable} from '@/shared/api/useIdempotentCallable';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {createOrderInput, type RequestSchema} from './requestSchema';

export interface RequestSubmission {
  submitRequest: (values: InferType<RequestSchema>) => Promise<void>;
  isLoading: boolean;
  isCreated: boolean;
  error: DomainError | null;
}

export function useSubmitRequest(): RequestSubmission {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {call, isLoading, error} = useIdempotentCallable('createOrder');
  const [orderId, setOrderId] = useState<string | null>(null);

  // In an effect, so that the discard guard sees `isCreated` before the route is replaced.
  useEffect(() => {
    if (orderId !== null && isFocused) {
      navigation.replace('Offers', {orderId});
    }
  }, [orderId, isFocused, navigation]);

  async function submitRequest(
    values: InferType<RequestSchema>,
  ): Promise<void> {
    const outcome = await call(createOrderInput(values));
    if (outcome.isSuccess) {
      setOrderId(outcome.result.orderId);
    }
  }

  return {submitRequest, isLoading, isCreated: orderId !== null, error};
}
