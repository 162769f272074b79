import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createWalletHistoryQuery} from '@/entities/wallet/api/walletQueries';
import {LedgerRow} from '@/entities/wallet/ui/LedgerRow';
import {useFirestore} from '@/shared/api/collections';
import {usePagedQuery} from '@/shared/api/liveData';
import {formatDay} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';

export function CustomerWalletScreen({
  route: {params},
  navigation,
}: ScreenProps<'CustomerWallet'>): ReactElement {
  const {t} = useTranslation();
  const history = usePagedQuery(
    createWalletHistoryQuery(useFirestore(), params.customerId),
  );

  return (
    <Screen
      title={t('agent.wallet.title')}
      footer={
        <Button
          requiresConnection
          label={t('agent.wallet.adjust')}
          onPress={() => navigation.navigate('AdjustWallet', params)}
        />
      }>
      <PagedList
        source={history}
        layout="rows"
        getSectionTitle={txn => formatDay(txn.createdAt)}
        renderItem={txn => {
          const {orderId} = txn;
          return (
            <LedgerRow
              txn={txn}
              onPress={
                orderId === null
                  ? undefined
                  : () => navigation.navigate('AgentOrder', {orderId})
              }
            />
          );
        }}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="wallet" />}
            title={t('agent.wallet.emptyTitle')}
            body={t('agent.wallet.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
