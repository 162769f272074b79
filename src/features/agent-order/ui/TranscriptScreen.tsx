import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '@domain/message';
import {createTranscriptQuery} from '@/entities/message/api/messageQueries';
import {useUser} from '@/entities/user/model/useUser';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery} from '@/shared/api/liveData';
import {formatDay, formatTime, joinDetails} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {Column} from '@/shared/ui/Layout';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';
import {UserText} from '@/shared/ui/UserText';

function TranscriptRow({message}: {message: Message}): ReactElement {
  const {t} = useTranslation();
  const senderName = useUser(message.senderId).data?.name;
  const role = message.senderId === message.customerId ? 'customer' : 'driver';

  return (
    <Column>
      <Caption
        weight="medium"
        color={role === 'customer' ? 'accentText' : 'infoText'}>
        {joinDetails(
          t(`common.role.${role}`),
          senderName,
          formatTime(message.sentAt),
        )}
      </Caption>
      <UserText selectable text={message.text} />
    </Column>
  );
}

export function TranscriptScreen({
  route,
}: ScreenProps<'Transcript'>): ReactElement {
  const {t} = useTranslation();
  const messages = usePagedQuery(
    createTranscriptQuery(useFirestore(), route.params.orderId),
  );

  return (
    <Screen title={t('agent.transcript.title')}>
      <PagedList
        source={messages}
        layout="rows"
        getSectionTitle={message =>
          joinDetails(
            formatDay(message.sentAt),
            t('agent.transcript.newestFirst'),
          )
        }
        renderItem={message => <TranscriptRow message={message} />}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="conversation" />}
            title={t('agent.transcript.emptyTitle')}
            body={t('agent.transcript.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
