import {
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import {DomainError, type ErrorCode} from '@domain/errors';
import {SECOND_MS} from '@domain/limits';
import type {Unsubscribe} from '../services/deviceServices';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

const ERROR_CODE_BY_FIRESTORE_CODE: Partial<
  Record<FirestoreError['code'], ErrorCode>
> = {
  'permission-denied': 'PERMISSION_DENIED',
  unauthenticated: 'UNAUTHENTICATED',
  unavailable: 'NETWORK_UNAVAILABLE',
};

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: DomainError) => void;
}

export function convertFirestoreError(error: FirestoreError): DomainError {
  return new DomainError(
    ERROR_CODE_BY_FIRESTORE_CODE[error.code] ?? 'INTERNAL',
    error.message,
  );
}

// Both subscriptions report only what the server has confirmed. A snapshot from
// the memory cache can be empty or partial, and must not replace saved data.

export function subscribeToQuery<Model>(
  query: Query<Model>,
  {onData, onError}: Observer<Model[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    {includeMetadataChanges: true},
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onData(
          snapshot.docs
            .filter(item => !item.metadata.hasPendingWrites)
            .map(item => item.data()),
        );
      }
    },
    error => onError(convertFirestoreError(error)),
  );
}

export function subscribeToDocument<Model>(
  reference: DocumentReference<Model>,
  {onData, onError}: Observer<Model>,
): Unsubscribe {
  return onSnapshot(
    reference,
    {includeMetadataChanges: true},
    snapshot => {
      if (snapshot.metadata.fromCache) {
        return;
      }
      if (snapshot.exists()) {
        onData(snapshot.data());
      } else {
        onError(
          new DomainError('NOT_FOUND', `No document at path=${reference.path}`),
        );
      }
    },
    error => onError(convertFirestoreError(error)),
  );
}

/** Firestore ends a listener at its first error. This restarts one that must last the whole session. */
export function subscribeWithRetry<Source, Data>(
  subscribe: (source: Source, observer: Observer<Data>) => Unsubscribe,
  source: Source,
  observer: Observer<Data>,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = startListener();

  function startListener(): Unsubscribe {
    return subscribe(source, {
      onData: observer.onData,
      onError: error => {
        observer.onError(error);
        unsubscribe();
        retryTimer = setTimeout(
          () => (unsubscribe = startListener()),
          RESUBSCRIBE_DELAY_MS,
        );
      },
    });
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
