import {useTranslation} from 'react-i18next';
import type {Ticket, TicketMessage} from '@domain/ticket';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {createTicketMessagesQuery} from '@/entities/ticket/api/ticketQueries';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery, type PagedData} from '@/shared/api/liveData';
import {formatName} from '@/shared/i18n/format';
import type {DisplayMessage} from '@/shared/ui/MessageBubble';

/** The ticket's thread, oldest first. For an agent, every agent's reply is on the own side. */
export function useTicketMessages(ticket: Ticket): PagedData<DisplayMessage> {
  const {t} = useTranslation();
  const firestore = useFirestore();
  const {role} = useCurrentUser();
  const source = usePagedQuery(createTicketMessagesQuery(firestore, ticket.id));
  const otherPartyName =
    role === 'agent' ? formatName(ticket.userName) : t('support.teamName');

  function convertMessage({
    id,
    text,
    sentAt,
    senderRole,
  }: TicketMessage): DisplayMessage {
    const isOwn = senderRole === role;
    return {
      id,
      text,
      sentAt,
      isOwn,
      senderName: isOwn ? undefined : otherPartyName,
    };
  }

  return {...source, data: source.data?.map(convertMessage).reverse()};
}
