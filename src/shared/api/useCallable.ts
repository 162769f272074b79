import {useRef, useState} from 'react';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@domain/callables';
import type {DomainError} from '@domain/errors';
import {useConnectionStore} from '../lib/connection';
import {useServices} from '../services/ServicesContext';
import {generateId, useFirestore} from './collections';

export type CallOutcome<Name extends CallableName> =
  | {isSuccess: true; result: CallableResult<Name>}
  | {isSuccess: false; error: DomainError | null};

export interface CallableState<Name extends CallableName> {
  /** Never rejects. While a call is in flight, another one sends nothing and has a null `error`. */
  call: (input: CallableInput<Name>) => Promise<CallOutcome<Name>>;
  isLoading: boolean;
  error: DomainError | null;
  clearError: () => void;
}

export function useCallable<Name extends CallableName>(
  name: Name,
): CallableState<Name> {
  const {callFunction} = useServices().firebase;
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<DomainError | null>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);

  async function call(input: CallableInput<Name>): Promise<CallOutcome<Name>> {
    if (isInFlightRef.current) {
      return {isSuccess: false, error: null};
    }
    isInFlightRef.current = true;
    setIsLoading(true);
    setError(null);
    try {
      return {isSuccess: true, result: await callFunction(name, input)};
    } catch (caughtError) {
      const callError = caughtError as DomainError;
      if (callError.errorCode === 'NETWORK_UNAVAILABLE') {
        useConnectionStore.setState({areFunctionsReachable: false});
      }
      setError(callError);
      return {isSuccess: false, error: callError};
    } finally {
      isInFlightRef.current = false;
      setIsLoading(false);
    }
  }

  return {call, isLoading, error, clearError: () => setError(null)};
}

/** A key that every retry of one user action reuses. Renew it only after the server has answered. */
export function useIdempotencyKey(): {
  idempotencyKey: string;
  renewIdempotencyKey: () => void;
} {
  const firestore = useFirestore();
  const [idempotencyKey, setIdempotencyKey] = useState(() =>
    generateId(firestore),
  );
  return {
    idempotencyKey,
    renewIdempotencyKey: () => setIdempotencyKey(generateId(firestore)),
  };
}
