import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TicketStatus} from '@domain/ticket';
import {createTicketQueueQuery} from '@/entities/ticket/api/ticketQueries';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery} from '@/shared/api/liveData';
import {SPACING} from '@/shared/theme/tokens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {TicketCard} from './TicketCard';
import {TicketOwnerRow} from './TicketOwnerRow';

const STATUS_FILTERS: TicketStatus[] = ['open', 'answered', 'closed'];

export function TicketQueueScreen(): ReactElement {
  const {t} = useTranslation();
  const firestore = useFirestore();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = usePagedQuery(createTicketQueueQuery(firestore, status));

  return (
    <Screen title={t('common.tabs.tickets')}>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('support.queue.filter')}
          options={STATUS_FILTERS}
          value={status}
          getOptionLabel={option => t(`support.status.${option}`)}
          onChange={setStatus}
        />
      </View>
      <PagedList
        source={tickets}
        renderItem={ticket => (
          <TicketCard
            ticket={ticket}
            header={<TicketOwnerRow ticket={ticket} />}
          />
        )}
        emptyState={
          <EmptyState
            illustration={
              <StateIllustration
                name={status === 'open' ? 'success' : 'conversation'}
              />
            }
            title={t(`support.queue.emptyTitle.${status}`)}
            body={t(`support.queue.emptyBody.${status}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
