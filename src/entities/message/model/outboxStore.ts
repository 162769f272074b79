import {getServerNowMs} from '@/shared/lib/serverClock';
import {createUserStore} from '@/shared/lib/userStore';
import type {DeliveryResult, NewMessage} from '../api/deliverMessage';

export interface OutboxMessage extends NewMessage {
  queuedAt: number;
  /** A `sent` message stays until the chat's listener reports it, because the acknowledgement arrives first. */
  status: 'pending' | DeliveryResult;
}

/** The user's chat messages that no listener has reported yet, oldest first. */
export const useOutboxStore = createUserStore<{messages: OutboxMessage[]}>(
  'outbox',
  {messages: []},
  ({messages}) => ({
    messages: messages.filter(({status}) => status !== 'sent'),
  }),
);

export function enqueueMessage(message: NewMessage): void {
  useOutboxStore.setState(({messages}) => ({
    messages: [
      ...messages,
      {...message, queuedAt: getServerNowMs(), status: 'pending'},
    ],
  }));
}

export function setDeliveryResult(
  messageId: string,
  status: DeliveryResult,
): void {
  useOutboxStore.setState(({messages}) => ({
    messages: messages.map(message =>
      message.id === messageId ? {...message, status} : message,
    ),
  }));
}

export function getSentMessageIds(): string[] {
  return useOutboxStore
    .getState()
    .messages.filter(({status}) => status === 'sent')
    .map(({id}) => id);
}

export function removeOutboxMessages(messageIds: string[]): void {
  const {messages} = useOutboxStore.getState();
  const remainingMessages = messages.filter(({id}) => !messageIds.includes(id));
  if (remainingMessages.length < messages.length) {
    useOutboxStore.setState({messages: remainingMessages});
  }
}
