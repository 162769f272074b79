import {
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {PAGE_SIZE} from '@domain/limits';
import type {Message} from '@domain/message';
import {getCollectionRef} from '@/shared/api/collections';

export type Conversation = Pick<Message, 'orderId' | 'customerId' | 'driverId'>;

function createOrderMessagesQuery(
  firestore: Firestore,
  orderId: string,
): Query<Message> {
  return query(
    getCollectionRef<Message>(firestore, 'messages'),
    where('orderId', '==', orderId),
  );
}

function createConversationQuery(
  firestore: Firestore,
  {orderId, customerId, driverId}: Conversation,
): Query<Message> {
  return query(
    createOrderMessagesQuery(firestore, orderId),
    where('customerId', '==', customerId),
    where('driverId', '==', driverId),
  );
}

export function createChatQuery(
  firestore: Firestore,
  conversation: Conversation,
): Query<Message> {
  return query(
    createConversationQuery(firestore, conversation),
    orderBy('sentAt', 'desc'),
  );
}

export function createUnreadQuery(
  firestore: Firestore,
  conversation: Conversation,
  readerId: string,
): Query<Message> {
  const senderId =
    readerId === conversation.customerId
      ? conversation.driverId
      : conversation.customerId;
  return query(
    createConversationQuery(firestore, conversation),
    where('senderId', '==', senderId),
    where('readAt', '==', null),
    limit(PAGE_SIZE),
  );
}

/** For agents: the order's messages with every driver it has had, newest first. */
export function createTranscriptQuery(
  firestore: Firestore,
  orderId: string,
): Query<Message> {
  return query(
    createOrderMessagesQuery(firestore, orderId),
    orderBy('sentAt', 'desc'),
  );
}
