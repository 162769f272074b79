import type {Message} from '@domain/message';
import {createUserStore} from '@/shared/lib/userStore';

export interface OutboxMessage extends Omit<Message, 'sentAt' | 'readAt'> {
  queuedAt: number;
  status: 'pending' | 'failed';
}

/** Unsent chat messages, oldest first. */
export const useOutboxStore = createUserStore<{messages: OutboxMessage[]}>(
  'outbox',
  {messages: []},
);
