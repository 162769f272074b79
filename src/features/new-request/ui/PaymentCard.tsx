import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PAYMENT_MODES} from '@domain/order';
import {useAvailableAmount} from '@/entities/wallet/model/useAvailableAmount';
import {formatEgp} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormAmountField} from '@/shared/ui/FormFields';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Caption} from '@/shared/ui/Text';
import {useRequestForm} from '../model/useRequestForm';

export function PaymentCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const availableAmount = useAvailableAmount();
  const {control} = useRequestForm();
  const {field: mode} = useController({control, name: 'paymentMode'});

  return (
    <Card
      title={t('newRequest.payment.title')}
      caption={t('newRequest.payment.available', {
        amount: formatEgp(availableAmount),
      })}>
      <SegmentedControl
        label={t('newRequest.payment.title')}
        options={PAYMENT_MODES}
        value={mode.value}
        getOptionLabel={option => t(`order.paymentMode.${option}`)}
        onChange={mode.onChange}
      />
      {mode.value === 'wallet_partial' && (
        <FormAmountField
          control={control}
          name="requestedWalletAmount"
          icon={Wallet}
          label={t('newRequest.payment.walletAmount')}
        />
      )}
      <Caption>{t(`newRequest.payment.hint.${mode.value}`)}</Caption>
      {mode.value !== 'cash' && availableAmount === 0 && (
        <Button
          variant="tinted"
          isCompact
          icon={Plus}
          label={t('newRequest.payment.topUp')}
          onPress={() => navigation.navigate('TopUp')}
        />
      )}
    </Card>
  );
}
