import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveData} from '../api/liveData';
import {translateError} from '../i18n/errorText';
import {useIsOffline} from '../lib/connection';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {StateIllustration} from './illustrations/StateIllustration';
import {ErrorNotice} from './Notice';
import {SkeletonCards, SkeletonRow} from './Skeleton';
import {Caption} from './Text';

interface LiveContentProps<Data> {
  source: LiveData<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a screen's data, or else its error, offline or loading state. */
export function LiveContent<Data>({
  source: {data, error, retry},
  skeleton = <SkeletonCards />,
  children,
}: LiveContentProps<Data>): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (data !== undefined) {
    return children(data);
  }
  if (isOffline) {
    return (
      <EmptyState
        illustration={<StateIllustration name="offline" />}
        title={t('common.offlineTitle')}
        body={t('common.offlineBody')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        illustration={<StateIllustration name="error" />}
        title={t('common.errorTitle')}
        body={translateError(error)}
        action={retry && {label: t('common.retry'), onPress: retry}}
      />
    );
  }
  return skeleton;
}

/** The same states at the size of a card's content. */
export function LiveSection<Data>({
  source,
  skeleton = <SkeletonRow />,
  children,
}: LiveContentProps<Data>): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (source.data !== undefined) {
    return children(source.data);
  }
  if (source.error) {
    return (
      <>
        <ErrorNotice error={source.error} />
        {source.retry && (
          <Button
            variant="secondary"
            isCompact
            label={t('common.retry')}
            onPress={source.retry}
          />
        )}
      </>
    );
  }
  return isOffline ? <Caption>{t('common.offlineBody')}</Caption> : skeleton;
}
