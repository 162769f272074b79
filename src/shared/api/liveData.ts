import {
  limit,
  query,
  queryEqual,
  refEqual,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import {useEffect, useState} from 'react';
import type {DomainError} from '@domain/errors';
import {PAGE_SIZE} from '@domain/limits';
import type {Unsubscribe} from '../services/deviceServices';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './subscriptions';

export interface LiveData<Data> {
  /** Undefined until the first result. */
  data: Data | undefined;
  error: DomainError | null;
  /** Absent when the source retries by itself. */
  retry?: () => void;
}

export interface PagedData<Item> extends LiveData<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface SubscriptionState<Source, Data> {
  source: Source | null;
  /** Replacing this object subscribes again. */
  request: {itemLimit: number};
  data?: Data;
  /** The `itemLimit` that produced `data`. */
  loadedLimit: number;
  error: DomainError | null;
}

function createInitialState<Source, Data>(
  source: Source | null,
): SubscriptionState<Source, Data> {
  return {source, request: {itemLimit: PAGE_SIZE}, loadedLimit: 0, error: null};
}

function useSubscription<Source, Data>(
  currentSource: Source | null,
  isEqual: (left: Source, right: Source) => boolean,
  subscribe: (
    source: Source,
    observer: Observer<Data>,
    itemLimit: number,
  ) => Unsubscribe,
): LiveData<Data> & {
  loadedLimit: number;
  setItemLimit: (itemLimit: number) => void;
} {
  const [state, setState] = useState(
    createInitialState<Source, Data>(currentSource),
  );
  const {source, request} = state;

  // Callers build their query on every render, so it is compared by value.
  const isSameSource =
    source && currentSource
      ? isEqual(source, currentSource)
      : source === currentSource;
  if (!isSameSource) {
    setState(createInitialState(currentSource));
  }

  useEffect(() => {
    if (!source) {
      return undefined;
    }
    const observer: Observer<Data> = {
      onData: data =>
        setState(previous => ({
          ...previous,
          data,
          loadedLimit: request.itemLimit,
          error: null,
        })),
      onError: error =>
        setState(previous => ({...previous, data: undefined, error})),
    };
    return subscribe(source, observer, request.itemLimit);
  }, [source, request, subscribe]);

  return {
    data: state.data,
    error: state.error,
    loadedLimit: state.loadedLimit,
    retry: () =>
      setState(previous => ({
        ...previous,
        request: {...previous.request},
        error: null,
      })),
    setItemLimit: itemLimit =>
      setState(previous =>
        previous.request.itemLimit === itemLimit
          ? previous
          : {...previous, request: {itemLimit}},
      ),
  };
}

function subscribeToPages<Model>(
  source: Query<Model>,
  observer: Observer<Model[]>,
  itemLimit: number,
): Unsubscribe {
  return subscribeToQuery(query(source, limit(itemLimit)), observer);
}

/** Listens to a document while the component is mounted. Null listens to nothing. */
export function useLiveDocument<Model>(
  reference: DocumentReference<Model> | null,
): LiveData<Model> {
  return useSubscription(reference, refEqual, subscribeToDocument<Model>);
}

/** Listens to a query whose result is small. A list that grows uses `usePagedQuery`. */
export function useLiveQuery<Model>(
  source: Query<Model> | null,
): LiveData<Model[]> {
  return useSubscription(source, queryEqual, subscribeToQuery<Model>);
}

/** Listens to the first page of a query. `loadMore` extends the listener by one page. */
export function usePagedQuery<Model>(
  source: Query<Model> | null,
): PagedData<Model> {
  const {loadedLimit, setItemLimit, ...liveData} = useSubscription(
    source,
    queryEqual,
    subscribeToPages<Model>,
  );
  const hasMore = liveData.data?.length === loadedLimit;

  function loadMore(): void {
    if (hasMore) {
      setItemLimit(loadedLimit + PAGE_SIZE);
    }
  }

  return {...liveData, hasMore, loadMore};
}
