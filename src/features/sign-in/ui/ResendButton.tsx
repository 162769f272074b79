import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatCountdown} from '@/shared/i18n/format';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {SIZE} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

interface ResendButtonProps {
  resendAllowedAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down to `resendAllowedAt`, and then offers a new code. */
export function ResendButton({
  resendAllowedAt,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const {t} = useTranslation();
  const remainingMs = resendAllowedAt - useServerNowMs();

  if (remainingMs > 0) {
    return (
      <Column justify="center" style={styles.countdown}>
        <Text color="textSecondary" isCentered>
          {t('signIn.resendCountdown', {time: formatCountdown(remainingMs)})}
        </Text>
      </Column>
    );
  }
  return (
    <Button
      variant="tinted"
      isCompact
      label={t('signIn.resend')}
      requiresConnection
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {minHeight: SIZE.touchTarget},
});
