import {limit, orderBy, query, type Firestore} from 'firebase/firestore';
import type {UserNotification} from '@domain/notification';
import type {PushService} from '../services/deviceServices';
import {getCollectionRef} from './collections';
import {subscribeToQuery, subscribeWithRetry} from './subscriptions';

const RECENT_NOTIFICATION_COUNT = 10;

/** Compares two snapshots (newest first), and returns the added notifications oldest first. */
export function findNewNotifications(
  previous: UserNotification[],
  current: UserNotification[],
): UserNotification[] {
  // A deletion moves an older notification into a full snapshot.
  const minCreatedAt = previous[RECENT_NOTIFICATION_COUNT - 1]?.createdAt ?? 0;
  const previousIds = new Set(previous.map(({id}) => id));
  return current
    .filter(
      ({id, createdAt}) => !previousIds.has(id) && createdAt >= minCreatedAt,
    )
    .reverse();
}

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

      return subscribeWithRetry(
        subscribeToQuery<UserNotification>,
        recentQuery,
        {
          onData: notifications => {
            for (const notification of findNewNotifications(
              previous ?? notifications,
              notifications,
            )) {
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
