import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatEgp} from '@/shared/i18n/format';
import {SPACING} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Heading, Text} from '@/shared/ui/Text';
import type {TopUpOutcome, TopUpState} from '../model/useTopUp';

const ILLUSTRATIONS = {
  succeeded: 'success',
  failed: 'error',
  cancelled: 'wallet',
  pending: 'hourglass',
} as const;

interface TopUpResultProps {
  topUp: TopUpState;
  outcome: TopUpOutcome;
  onClose: () => void;
}

export function TopUpResult({
  topUp,
  outcome: {status, amount},
  onClose,
}: TopUpResultProps): ReactElement {
  const {t} = useTranslation();

  return (
    <>
      <Column gap="sm" align="center" aria-live="polite" style={styles.summary}>
        <StateIllustration name={ILLUSTRATIONS[status]} />
        <Heading variant="title" isCentered>
          {t(`wallet.result.${status}.title`, {amount: formatEgp(amount)})}
        </Heading>
        <Text color="textSecondary" isCentered>
          {t(`wallet.result.${status}.body`, {amount: formatEgp(amount)})}
        </Text>
      </Column>
      {status === 'pending' && (
        <>
          <ErrorNotice error={topUp.error} />
          <Button
            label={t('wallet.checkAgain')}
            requiresConnection
            isLoading={topUp.isLoading}
            onPress={() => topUp.sendTopUp(amount)}
          />
        </>
      )}
      {(status === 'failed' || status === 'cancelled') && (
        <Button label={t('common.retry')} onPress={topUp.startNewAttempt} />
      )}
      {status === 'succeeded' ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingVertical: SPACING.sm},
});
