import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '@domain/ticket';
import {
  getDraft,
  setDraft,
  useDraft,
} from '@/entities/message/model/conversationStore';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useIdempotentCallable} from '@/shared/api/useIdempotentCallable';
import {useIsOffline} from '@/shared/lib/connection';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Inset} from '@/shared/ui/Card';
import {MessageComposer} from '@/shared/ui/MessageComposer';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Caption} from '@/shared/ui/Text';
import {UserText} from '@/shared/ui/UserText';

function ReplyComposer({ticketId}: {ticketId: string}): ReactElement {
  const draft = useDraft(ticketId);
  const isOffline = useIsOffline();
  const {call, isLoading, error} = useIdempotentCallable('replyToTicket');

  async function sendReply(text: string): Promise<void> {
    const outcome = await call({ticketId, text});
    if (outcome.isSuccess) {
      // Text typed during the request stays in the draft.
      setDraft(ticketId, getDraft(ticketId).replace(text, '').trimStart());
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <MessageComposer
        value={draft}
        onChangeText={text => setDraft(ticketId, text)}
        onSend={sendReply}
        isSending={isLoading}
        isSendDisabled={isOffline}
      />
    </>
  );
}

function ClosedTicketFooter({
  ticket,
  isOwner,
}: {
  ticket: Ticket;
  isOwner: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const draft = useDraft(ticket.id);

  return (
    <>
      {draft !== '' && (
        <Inset>
          <Caption color="accentText">{t('chat.status.failed')}</Caption>
          <UserText selectable numberOfLines={3} text={draft} />
        </Inset>
      )}
      <Notice tone="neutral" icon={Lock} text={t('support.closed')} />
      {isOwner && (
        <Button
          variant="tinted"
          requiresConnection
          label={t('support.followUp')}
          onPress={() =>
            navigation.replace('NewTicket', {
              orderId: ticket.orderId ?? undefined,
              text: draft,
            })
          }
        />
      )}
    </>
  );
}

export function TicketFooter({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const isOwner = useCurrentUser().id === ticket.userId;

  if (ticket.status === 'closed') {
    return <ClosedTicketFooter ticket={ticket} isOwner={isOwner} />;
  }
  return (
    <>
      {isOwner && ticket.status === 'open' && (
        <Caption isCentered>{t('support.awaitingReply')}</Caption>
      )}
      <ReplyComposer ticketId={ticket.id} />
    </>
  );
}
