import type {Message} from '@domain/message';
import {createUserStore} from '@/shared/lib/userStore';

interface ConversationState {
  /** The newest page of the last opened chat, newest first, so that it stays readable offline. */
  recentMessages: Message[];
  /** Typed text by order id or ticket id, so that leaving a thread loses nothing. */
  draftsByThreadId: Record<string, string | undefined>;
}

export const useConversationStore = createUserStore<ConversationState>(
  'conversations',
  {
    recentMessages: [],
    draftsByThreadId: {},
  },
);

export function useDraft(threadId: string): string {
  return useConversationStore(state => state.draftsByThreadId[threadId] ?? '');
}

export function getDraft(threadId: string): string {
  return useConversationStore.getState().draftsByThreadId[threadId] ?? '';
}

export function setDraft(threadId: string, text: string): void {
  useConversationStore.setState(({draftsByThreadId}) => ({
    draftsByThreadId: {...draftsByThreadId, [threadId]: text || undefined},
  }));
}
