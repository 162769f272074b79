import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStorage} from '../services/deviceServices';

/** Raising this requires a `migrate` option, so that stored data stays readable. */
const STORAGE_VERSION = 1;

const DETACHED_STORAGE = {
  getItem: () => null,
  setItem: () => {},
  removeItem: () => {},
};

export interface UserStoreLifecycle {
  /** Restores the state saved for `userId`, and saves every later change. */
  loadForUser(storage: KeyValueStorage, userId: string): Promise<void>;
  /** Removes the state from storage and from memory. */
  clearForUser(storage: KeyValueStorage, userId: string): Promise<void>;
}

export type UserStore<State> = UseBoundStore<StoreApi<State>> &
  UserStoreLifecycle;

/** Creates a store that belongs to the signed-in user. Add it to `USER_STORES` in `app/providers`. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
  selectPersistedState: (state: State) => Partial<State> = state => state,
): UserStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: STORAGE_VERSION,
      storage: DETACHED_STORAGE,
      partialize: selectPersistedState,
      skipHydration: true,
    }),
  );

  async function loadForUser(
    storage: KeyValueStorage,
    userId: string,
  ): Promise<void> {
    store.persist.setOptions({
      name: `${name}:${userId}`,
      storage: createJSONStorage(() => storage),
    });
    await store.persist.rehydrate();
  }

  async function clearForUser(
    storage: KeyValueStorage,
    userId: string,
  ): Promise<void> {
    store.persist.setOptions({storage: DETACHED_STORAGE});
    store.setState(initialState, true);
    await storage.removeItem(`${name}:${userId}`);
  }

  return Object.assign(store, {loadForUser, clearForUser});
}
