import Scale from 'lucide-react-native/icons/scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateAvailableAmount} from '@domain/wallet';
import {useCustomerWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {AmountSummary} from '@/shared/ui/Amount';
import {Button} from '@/shared/ui/Button';
import {Inset} from '@/shared/ui/Card';
import {FormAmountField, FormTextField} from '@/shared/ui/FormFields';
import {LiveSection} from '@/shared/ui/LiveContent';
import {ErrorNotice} from '@/shared/ui/Notice';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {ADJUSTMENT_DIRECTIONS, useAdjustWallet} from '../model/useAdjustWallet';

export function AdjustWalletSheet({
  route: {params},
  navigation,
}: ScreenProps<'AdjustWallet'>): ReactElement {
  const {t} = useTranslation();
  const wallet = useCustomerWallet(params.customerId);
  const {
    form,
    direction,
    setDirection,
    signedAmount,
    submitAdjustment,
    isLoading,
    error,
  } = useAdjustWallet(params.customerId);
  const limitHint =
    direction === 'deduct' && wallet.data
      ? t('errors.ADJUSTMENT_LIMIT_EXCEEDED', {
          amount: formatEgp(calculateAvailableAmount(wallet.data)),
        })
      : undefined;

  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      <SheetHeader
        icon={Scale}
        tone="info"
        title={t('agent.wallet.adjust')}
        subtitle={t('agent.wallet.adjustSubtitle')}
      />
      <SegmentedControl
        label={t('agent.wallet.adjust')}
        options={ADJUSTMENT_DIRECTIONS}
        value={direction}
        getOptionLabel={option => t(`agent.wallet.direction.${option}`)}
        onChange={setDirection}
      />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('agent.wallet.amount')}
        hint={limitHint}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('agent.reasonForCustomer')}
      />
      <Inset>
        <LiveSection source={wallet}>
          {({balance}) => (
            <AmountSummary
              lines={[
                {label: t('agent.wallet.balanceNow'), amount: balance},
                {
                  label: t('agent.wallet.balanceAfter'),
                  amount: balance + signedAmount,
                },
              ]}
            />
          )}
        </LiveSection>
      </Inset>
      <ErrorNotice error={error} />
      <Button
        label={`${t(`agent.wallet.direction.${direction}`)} ${formatEgp(Math.abs(signedAmount))}`}
        requiresConnection
        isLoading={isLoading}
        onPress={submitAdjustment}
      />
    </Sheet>
  );
}
