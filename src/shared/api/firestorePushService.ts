import {limit, orderBy, query, type Firestore} from 'firebase/firestore';
import type {UserNotification} from '@domain/notification';
import type {PushService} from '../services/deviceServices';
import {getCollectionRef} from './collections';
import {subscribeToQuery, subscribeWithRetry} from './subscriptions';

const RECENT_NOTIFICATION_COUNT = 5;

/** Delivers notifications through a Firestore listener. It cannot wake a closed app. */
export function createFirestorePushService(firestore: Firestore): PushService {
  const listeners = new Set<(notification: UserNotification) => void>();

  return {
    register(userId) {
      const recentQuery = query(
        getCollectionRef<UserNotification>(
          firestore,
          `users/${userId}/notifications`,
        ),
        orderBy('createdAt', 'desc'),
        limit(RECENT_NOTIFICATION_COUNT),
      );
      // The first snapshot only records what already exists, so nothing depends on the device clock.
      let previous: UserNotification[] | undefined;

      function isNew({id, createdAt}: UserNotification): boolean {
        return (
          previous?.every(known => known.id !== id) === true &&
          createdAt >= (previous.at(-1)?.createdAt ?? 0)
        );
      }

      return subscribeWithRetry(
        subscribeToQuery<UserNotification>,
        recentQuery,
        {
          onData: notifications => {
            for (const notification of notifications.filter(isNew).reverse()) {
              listeners.forEach(listener => listener(notification));
            }
            previous = notifications;
          },
          onError: console.warn,
        },
      );
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
