import {onAuthStateChanged} from 'firebase/auth';
import {useEffect, useRef, useState} from 'react';
import type {KeyValueStorage} from '@/shared/services/deviceServices';
import {useServices} from '@/shared/services/ServicesContext';
import {USER_STORES} from './userStores';

/** Names the owner of the saved data, so that it is also removed when a session ended while the app was closed. */
const STORED_USER_ID_KEY = 'storedUserId';

async function switchUserStores(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<void> {
  const storedUserId = await storage.getItem(STORED_USER_ID_KEY);
  if (storedUserId !== null && storedUserId !== userId) {
    await Promise.all(
      USER_STORES.map(store => store.clearForUser(storage, storedUserId)),
    );
    await storage.removeItem(STORED_USER_ID_KEY);
  }
  if (userId !== null) {
    await storage.setItem(STORED_USER_ID_KEY, userId);
    await Promise.all(
      USER_STORES.map(store => store.loadForUser(storage, userId)),
    );
  }
}

/** The signed-in user's id, or null when signed out. Undefined until the stores hold only that user's data. */
export function useSignedInUserId(): string | null | undefined {
  const {firebase, storage} = useServices();
  const [authUserId, setAuthUserId] = useState<string | null>();
  const [loadedUserId, setLoadedUserId] = useState<string | null>();
  const lastSwitchRef = useRef(Promise.resolve());

  useEffect(
    () =>
      onAuthStateChanged(firebase.auth, user =>
        setAuthUserId(user?.uid ?? null),
      ),
    [firebase],
  );

  // Firebase Auth reports only after a network request, which can hang for a minute. Saved data opens meanwhile.
  useEffect(() => {
    storage.getItem(STORED_USER_ID_KEY).then(storedUserId => {
      if (storedUserId !== null) {
        setAuthUserId(userId => (userId === undefined ? storedUserId : userId));
      }
    });
  }, [storage]);

  useEffect(() => {
    if (authUserId !== undefined) {
      // One switch at a time, so that a slow load cannot restore data after it was cleared.
      lastSwitchRef.current = lastSwitchRef.current
        .then(() => switchUserStores(storage, authUserId))
        .catch(console.warn)
        .then(() => setLoadedUserId(authUserId));
    }
  }, [storage, authUserId]);

  return authUserId === loadedUserId ? authUserId : undefined;
}
