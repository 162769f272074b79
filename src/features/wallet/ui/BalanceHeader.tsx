import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateAvailableAmount, calculateDebt} from '@domain/wallet';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp, formatPounds, joinDetails} from '@/shared/i18n/format';
import {Amount} from '@/shared/ui/Amount';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/Layout';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Caption, Text} from '@/shared/ui/Text';

export function BalanceHeader({onTopUp}: {onTopUp: () => void}): ReactElement {
  const {t} = useTranslation();
  const {data: wallet, error} = useOwnWallet();
  const debt = wallet ? calculateDebt(wallet) : 0;

  return (
    <Column gap="md">
      <Column>
        <Caption color="onAccent">{t('wallet.balance')}</Caption>
        <Row gap="sm" justify="space-between" isWrapping>
          {wallet ? (
            <Amount
              amount={wallet.balance}
              variant="display"
              color="onAccent"
            />
          ) : (
            <Text
              variant="display"
              color="onAccent"
              aria-label={t('common.loading')}>
              —
            </Text>
          )}
          <Button
            variant="onHeader"
            isCompact
            icon={Plus}
            label={t('wallet.topUp')}
            requiresConnection
            onPress={onTopUp}
          />
        </Row>
        {wallet && wallet.held > 0 && (
          <Caption color="onAccent">
            {joinDetails(
              t('wallet.available', {
                amount: formatPounds(calculateAvailableAmount(wallet)),
              }),
              t('wallet.held', {amount: formatPounds(wallet.held)}),
            )}
          </Caption>
        )}
      </Column>
      {debt > 0 && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          text={t('wallet.debt', {amount: formatEgp(debt)})}
        />
      )}
      <ErrorNotice error={error} />
    </Column>
  );
}
