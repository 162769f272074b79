import type {FirebaseApp} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import {
  getFunctions,
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import {
  FUNCTIONS_REGION,
  type CallableName,
  type CallableInput,
  type CallableResult,
  type CallFunction,
} from '@domain/callables';
import {DomainError, type ErrorDetails} from '@domain/errors';
import {SECOND_MS} from '@domain/limits';

const CALLABLE_TIMEOUT_MS = 20 * SECOND_MS;

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  callFunction: CallFunction;
}

/** The server puts `details` on every failure of a handler, so an error without them never reached one. */
function convertToDomainError(error: FunctionsError): DomainError {
  if (error.details) {
    const {errorCode, ...values} = error.details as ErrorDetails;
    return new DomainError(errorCode, error.message, values);
  }
  return new DomainError(
    error.code === 'functions/unauthenticated'
      ? 'UNAUTHENTICATED'
      : 'NETWORK_UNAVAILABLE',
    error.message,
  );
}

/** `auth` and `firestore` are arguments because their persistence and transport depend on the entry point. */
export function createFirebaseClient(
  app: FirebaseApp,
  auth: Auth,
  firestore: Firestore,
): FirebaseClient {
  const functions = getFunctions(app, FUNCTIONS_REGION);

  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>> {
    const callable = httpsCallable<unknown, CallableResult<Name>>(
      functions,
      name,
      {timeout: CALLABLE_TIMEOUT_MS},
    );
    try {
      // The SDK would send an undefined field as null; the JSON round trip omits it.
      const response = await callable(JSON.parse(JSON.stringify(input)));
      return response.data;
    } catch (error) {
      throw convertToDomainError(error as FunctionsError);
    }
  }

  return {auth, firestore, functions, callFunction};
}
