import type {Message} from '@domain/message';
import type {DisplayMessage} from '@/shared/ui/MessageBubble';
import type {OutboxMessage} from './outboxStore';

function convertServerMessage(
  {id, text, sentAt, senderId, readAt}: Message,
  userId: string,
): DisplayMessage {
  if (senderId !== userId) {
    return {id, text, sentAt, isOwn: false};
  }
  return {
    id,
    text,
    sentAt,
    isOwn: true,
    status: readAt === null ? 'sent' : 'read',
  };
}

function convertOutboxMessage({
  id,
  text,
  queuedAt,
  status,
}: OutboxMessage): DisplayMessage {
  return {id, text, sentAt: queuedAt, isOwn: true, status};
}

/**
 * Returns `serverMessages` (given newest first) oldest first, then the rest of the outbox
 * in queue order. No times are compared, so the device clock cannot change the order.
 */
export function mergeChatMessages(
  serverMessages: Message[],
  outboxMessages: OutboxMessage[],
  userId: string,
): DisplayMessage[] {
  const serverIds = new Set(serverMessages.map(({id}) => id));
  return [
    ...serverMessages
      .map(message => convertServerMessage(message, userId))
      .reverse(),
    ...outboxMessages
      .filter(({id}) => !serverIds.has(id))
      .map(convertOutboxMessage),
  ];
}
