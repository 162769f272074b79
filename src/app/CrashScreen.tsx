import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<StateIllustration name="error" />}
      title={t('common.crashTitle')}
      body={t('common.crashBody')}
      action={{label: t('common.crashAction'), onPress: resetErrorBoundary}}
    />
  );
}
