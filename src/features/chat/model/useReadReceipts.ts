import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {SECOND_MS} from '@domain/limits';
import {
  createUnreadQuery,
  type Conversation,
} from '@/entities/message/api/messageQueries';
import {useLiveQuery} from '@/shared/api/liveData';
import {useIsOffline} from '@/shared/lib/connection';
import {useIsAppActive} from '@/shared/lib/useIsAppActive';
import {useServices} from '@/shared/services/ServicesContext';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Marks received messages as read while the chat is on screen. */
export function useReadReceipts(
  conversation: Conversation,
  readerId: string,
): void {
  const {firestore, callFunction} = useServices().firebase;
  const unreadMessages = useLiveQuery(
    createUnreadQuery(firestore, conversation, readerId),
  ).data;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const canMarkRead = isFocused && isAppActive && !isOffline;
  const {orderId} = conversation;

  useEffect(() => {
    if (!canMarkRead || !unreadMessages?.length) {
      return undefined;
    }
    function markMessagesRead(): void {
      callFunction('markMessagesRead', {orderId}).catch(console.warn);
    }
    markMessagesRead();
    // A successful call empties `unreadMessages`, which stops the timer.
    const timer = setInterval(markMessagesRead, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canMarkRead, unreadMessages, callFunction, orderId]);
}
