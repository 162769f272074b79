import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEgp} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {LiveSection} from '@/shared/ui/LiveContent';
import {useCustomerWallet} from '../model/walletHooks';

/** A customer's balance for an agent, leading to its history and to an adjustment. */
export function CustomerWalletRow({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <LiveSection source={useCustomerWallet(customerId)}>
      {({balance, held}) => (
        <>
          <ListRow
            leading={<IconTile icon={Wallet} size={48} isRound />}
            title={t('agent.wallet.balance', {amount: formatEgp(balance)})}
            subtitle={t('agent.wallet.held', {amount: formatEgp(held)})}
            onPress={() => navigation.navigate('CustomerWallet', {customerId})}
          />
          <Button
            variant="secondary"
            isCompact
            requiresConnection
            label={t('agent.wallet.adjust')}
            onPress={() => navigation.navigate('AdjustWallet', {customerId})}
          />
        </>
      )}
    </LiveSection>
  );
}
