import {useEffect, useState} from 'react';
import {PAGE_SIZE} from '@domain/limits';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery, type PagedData} from '@/shared/api/liveData';
import type {DisplayMessage} from '@/shared/ui/MessageBubble';
import {createChatQuery, type Conversation} from '../api/messageQueries';
import {useConversationStore} from './conversationStore';
import {mergeChatMessages} from './mergeChatMessages';
import {
  getSentMessageIds,
  removeOutboxMessages,
  useOutboxStore,
} from './outboxStore';

/** The conversation's delivered and queued messages, oldest first. */
export function useChatMessages(
  conversation: Conversation,
  userId: string,
): PagedData<DisplayMessage> {
  const firestore = useFirestore();
  const source = usePagedQuery(createChatQuery(firestore, conversation));
  const serverMessages = source.data;
  const recentMessages = useConversationStore(state => state.recentMessages);
  const outboxMessages = useOutboxStore(state => state.messages);
  // The listener's first result covers these, also when they are older than its first page.
  const [previouslySentIds] = useState(getSentMessageIds);

  useEffect(() => {
    if (serverMessages) {
      useConversationStore.setState({
        recentMessages: serverMessages.slice(0, PAGE_SIZE),
      });
      removeOutboxMessages([
        ...previouslySentIds,
        ...serverMessages.map(({id}) => id),
      ]);
    }
  }, [serverMessages, previouslySentIds]);

  function isInConversation({orderId, driverId}: Conversation): boolean {
    return (
      orderId === conversation.orderId && driverId === conversation.driverId
    );
  }

  const messages = mergeChatMessages(
    serverMessages ?? recentMessages.filter(isInConversation),
    outboxMessages.filter(isInConversation),
    userId,
  );
  const hasResult =
    !source.error && (serverMessages !== undefined || messages.length > 0);
  return {...source, data: hasResult ? messages : undefined};
}
