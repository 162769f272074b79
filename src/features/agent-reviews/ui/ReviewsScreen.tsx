import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createReviewQueueQuery} from '@/entities/cancellation/api/cancellationQueries';
import {createApprovalQueueQuery} from '@/entities/driver/api/approvalQueries';
import {DriverApproval} from '@/entities/driver/ui/DriverApproval';
import {UserRow} from '@/entities/user/ui/UserRow';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery} from '@/shared/api/liveData';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {CancellationCard} from './CancellationCard';

const QUEUES = ['cancellations', 'drivers'] as const;

type Queue = (typeof QUEUES)[number];

function EmptyQueue({queue}: {queue: Queue}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<StateIllustration name="success" />}
      title={t('agent.review.emptyTitle')}
      body={t(`agent.review.empty.${queue}`)}
    />
  );
}

// The list recycles its cells. Each card has a key, so that it never inherits another's idempotency key or error.

function CancellationQueue(): ReactElement {
  const cancellations = usePagedQuery(createReviewQueueQuery(useFirestore()));
  return (
    <PagedList
      source={cancellations}
      renderItem={cancellation => (
        <CancellationCard key={cancellation.id} cancellation={cancellation} />
      )}
      emptyState={<EmptyQueue queue="cancellations" />}
    />
  );
}

function ApprovalQueue(): ReactElement {
  const profiles = usePagedQuery(createApprovalQueueQuery(useFirestore()));
  return (
    <PagedList
      source={{
        ...profiles,
        data: profiles.data?.map(profile => ({...profile, id: profile.userId})),
      }}
      renderItem={profile => (
        <Card key={profile.id}>
          <UserRow userId={profile.userId} />
          <DriverApproval profile={profile} />
        </Card>
      )}
      emptyState={<EmptyQueue queue="drivers" />}
    />
  );
}

export function ReviewsScreen(): ReactElement {
  const {t} = useTranslation();
  const [queue, setQueue] = useState<Queue>('cancellations');

  return (
    <Screen
      title={t('common.tabs.reviews')}
      headerContent={
        <SegmentedControl
          label={t('common.tabs.reviews')}
          options={QUEUES}
          value={queue}
          getOptionLabel={option => t(`agent.review.queue.${option}`)}
          onChange={setQueue}
        />
      }>
      {queue === 'cancellations' ? <CancellationQueue /> : <ApprovalQueue />}
    </Screen>
  );
}
