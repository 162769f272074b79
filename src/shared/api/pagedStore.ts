import isEqual from 'fast-deep-equal';
import {limit, query, type Query} from 'firebase/firestore';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {DomainError} from '@domain/errors';
import {PAGE_SIZE} from '@domain/limits';
import {createUserStore, type UserStore} from '../lib/userStore';
import type {PagedData} from './liveData';
import {subscribeToQuery, subscribeWithRetry} from './subscriptions';

interface PagedState<Item> {
  items: Item[] | undefined;
  itemLimit: number;
  hasMore: boolean;
  error: DomainError | null;
}

export type PagedStore<Item> = UserStore<PagedState<Item>>;

/** A paged list whose first page stays readable offline. */
export function createPagedStore<Item>(name: string): PagedStore<Item> {
  return createUserStore<PagedState<Item>>(
    name,
    {items: undefined, itemLimit: PAGE_SIZE, hasMore: false, error: null},
    ({items}) => ({items: items?.slice(0, PAGE_SIZE)}),
  );
}

/** Unchanged items keep their identity, and an unchanged list causes no render and no storage write. */
export function storePagedItems<Item extends {id: string}>(
  store: PagedStore<Item>,
  newItems: Item[],
): void {
  const state = store.getState();
  const storedItemsById = new Map(state.items?.map(item => [item.id, item]));
  const items = newItems.map(item => {
    const storedItem = storedItemsById.get(item.id);
    return storedItem && isEqual(storedItem, item) ? storedItem : item;
  });
  const nextState = {
    ...state,
    items,
    hasMore: items.length >= state.itemLimit,
    error: null,
  };
  if (!isEqual(state, nextState)) {
    store.setState(nextState);
  }
}

/** Listens to as many pages of `source` as the store asks for. `source` and `onData` must be stable. */
export function usePagedStoreSync<Item, Model>(
  store: PagedStore<Item>,
  source: Query<Model>,
  onData: (models: Model[]) => void,
): void {
  const itemLimit = useStore(store, state => state.itemLimit);

  useEffect(
    () =>
      subscribeWithRetry(
        subscribeToQuery<Model>,
        query(source, limit(itemLimit)),
        {onData, onError: error => store.setState({error})},
      ),
    [source, itemLimit, onData, store],
  );
}

export function usePagedStoreData<Item>(
  store: PagedStore<Item>,
): PagedData<Item> {
  const {items, itemLimit, hasMore, error} = useStore(store);

  function loadMore(): void {
    if (items?.length === itemLimit) {
      store.setState({itemLimit: itemLimit + PAGE_SIZE});
    }
  }

  return {data: items, error, hasMore, loadMore};
}
