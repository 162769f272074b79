import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {createUserTicketsQuery} from '@/entities/ticket/api/ticketQueries';
import {TicketStatusBadge} from '@/entities/ticket/ui/TicketStatusBadge';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery} from '@/shared/api/liveData';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {TicketCard} from './TicketCard';

export function TicketListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  const tickets = usePagedQuery(createUserTicketsQuery(firestore, userId));

  return (
    <Screen
      title={t('common.tabs.support')}
      footer={
        <Button
          requiresConnection
          icon={Plus}
          label={t('support.newTicket')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }>
      <PagedList
        source={tickets}
        renderItem={ticket => (
          <TicketCard
            ticket={ticket}
            badge={<TicketStatusBadge status={ticket.status} />}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="conversation" />}
            title={t('support.emptyTitle')}
            body={t('support.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
