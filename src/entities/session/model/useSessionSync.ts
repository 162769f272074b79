import {signOut} from 'firebase/auth';
import {useEffect} from 'react';
import {DomainError} from '@domain/errors';
import type {User} from '@domain/user';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {subscribeWithRetry, type Observer} from '@/shared/api/subscriptions';
import {i18n} from '@/shared/i18n/i18n';
import type {Unsubscribe} from '@/shared/services/deviceServices';
import {useServices} from '@/shared/services/ServicesContext';
import {getUserRef, refreshRoleClaim, subscribeToOwnUser} from '../api/userApi';
import {useSessionStore} from './sessionStore';

/** Reports the user once the ID token carries their role, and signs a deleted account out. */
function subscribeToSession(
  {firebase, userId}: {firebase: FirebaseClient; userId: string},
  observer: Observer<User | null>,
): Unsubscribe {
  let isSubscribed = true;

  function handleUser(user: User | null): void {
    if (!user) {
      observer.onData(null);
    } else if (user.deletedAt !== null) {
      signOut(firebase.auth);
    } else {
      refreshRoleClaim(firebase, user).then(
        () => isSubscribed && observer.onData(user),
        (error: Error) =>
          isSubscribed &&
          observer.onError(
            new DomainError('NETWORK_UNAVAILABLE', error.message),
          ),
      );
    }
  }

  const unsubscribe = subscribeToOwnUser(
    getUserRef(firebase.firestore, userId),
    {onData: handleUser, onError: observer.onError},
  );
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export function useSessionSync(userId: string): void {
  const {firebase} = useServices();
  const language = useSessionStore(state => state.user?.language);

  useEffect(
    () =>
      subscribeWithRetry(
        subscribeToSession,
        {firebase, userId},
        {
          onData: user => useSessionStore.setState({user, error: null}),
          onError: error => useSessionStore.setState({error}),
        },
      ),
    [firebase, userId],
  );

  useEffect(() => {
    if (language) {
      i18n.changeLanguage(language);
    }
  }, [language]);
}
