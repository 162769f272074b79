import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Ticket} from '@domain/ticket';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {getTicketRef} from '@/entities/ticket/api/ticketQueries';
import {useFirestore} from '@/shared/api/collections';
import {useLiveDocument} from '@/shared/api/liveData';
import {formatFirstName, joinDetails} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {HeaderTextButton} from '@/shared/ui/HeaderTextButton';
import {LiveContent} from '@/shared/ui/LiveContent';
import {MessageList} from '@/shared/ui/MessageList';
import {MessageSkeleton} from '@/shared/ui/MessageSkeleton';
import {Screen} from '@/shared/ui/Screen';
import {useTicketMessages} from '../model/useTicketMessages';
import {CloseTicketSheet} from './CloseTicketSheet';
import {TicketFooter} from './TicketFooter';
import {TicketSummary} from './TicketSummary';

function TicketThread({ticket}: {ticket: Ticket}): ReactElement {
  const source = useTicketMessages(ticket);
  return (
    <>
      <TicketSummary ticket={ticket} />
      <LiveContent source={source} skeleton={<MessageSkeleton />}>
        {messages => (
          <MessageList messages={messages} onLoadOlder={source.loadMore} />
        )}
      </LiveContent>
    </>
  );
}

export function TicketScreen({route}: ScreenProps<'Ticket'>): ReactElement {
  const {t} = useTranslation();
  const firestore = useFirestore();
  const {role} = useCurrentUser();
  const source = useLiveDocument(
    getTicketRef(firestore, route.params.ticketId),
  );
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
  const ticket = source.data;
  const canClose = ticket !== undefined && ticket.status !== 'closed';
  const title =
    ticket && role === 'agent'
      ? joinDetails(
          t(`common.role.${ticket.userRole}`),
          formatFirstName(ticket.userName),
        )
      : t('support.ticket');

  function openCloseSheet(): void {
    Keyboard.dismiss();
    setIsCloseSheetOpen(true);
  }

  return (
    <>
      <Screen
        title={title}
        headerAction={
          canClose && (
            <HeaderTextButton
              label={t('support.close.action')}
              onPress={openCloseSheet}
            />
          )
        }
        footer={ticket && <TicketFooter ticket={ticket} />}>
        <LiveContent source={source} skeleton={<MessageSkeleton />}>
          {loadedTicket => <TicketThread ticket={loadedTicket} />}
        </LiveContent>
      </Screen>
      {canClose && isCloseSheetOpen && (
        <CloseTicketSheet
          ticketId={ticket.id}
          onClose={() => setIsCloseSheetOpen(false)}
        />
      )}
    </>
  );
}
