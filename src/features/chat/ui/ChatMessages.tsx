import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@/entities/message/api/messageQueries';
import {useChatMessages} from '@/entities/message/model/useChatMessages';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {LiveContent} from '@/shared/ui/LiveContent';
import {MessageList} from '@/shared/ui/MessageList';
import {MessageSkeleton} from '@/shared/ui/MessageSkeleton';
import {useReadReceipts} from '../model/useReadReceipts';

interface ChatMessagesProps {
  conversation: Conversation;
  isActive: boolean;
}

export function EmptyChat({isActive}: {isActive: boolean}): ReactElement {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const invitation = t(
    role === 'driver' ? 'chat.emptyDriver' : 'chat.emptyCustomer',
  );
  return (
    <EmptyState
      illustration={<StateIllustration name="conversation" />}
      title={t('chat.emptyTitle')}
      body={isActive ? invitation : t('chat.emptyInactive')}
    />
  );
}

export function ChatMessages({
  conversation,
  isActive,
}: ChatMessagesProps): ReactElement {
  const userId = useCurrentUser().id;
  const source = useChatMessages(conversation, userId);
  useReadReceipts(conversation, userId);

  return (
    <LiveContent source={source} skeleton={<MessageSkeleton />}>
      {messages =>
        messages.length === 0 ? (
          <EmptyChat isActive={isActive} />
        ) : (
          <MessageList messages={messages} onLoadOlder={source.loadMore} />
        )
      }
    </LiveContent>
  );
}
