import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWalletHistory} from '@/entities/wallet/model/walletHooks';
import {formatDay} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {BalanceHeader} from './BalanceHeader';
import {HistoryRow} from './HistoryRow';

export function WalletScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const history = useWalletHistory();

  function openTopUp(): void {
    navigation.navigate('TopUp');
  }

  return (
    <Screen
      title={t('common.tabs.wallet')}
      headerContent={<BalanceHeader onTopUp={openTopUp} />}>
      <PagedList
        source={history}
        layout="rows"
        getSectionTitle={txn => formatDay(txn.createdAt)}
        renderItem={txn => <HistoryRow txn={txn} />}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="wallet" />}
            title={t('wallet.emptyTitle')}
            body={t('wallet.emptyBody')}
            action={{
              label: t('wallet.emptyAction'),
              requiresConnection: true,
              onPress: openTopUp,
            }}
          />
        }
      />
    </Screen>
  );
}
