import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatAmountInput, parseAmount} from '@domain/input/amount';
import {MAX_AMOUNT, MIN_TOP_UP_AMOUNT, PIASTRES_PER_EGP} from '@domain/limits';
import {topUpAmountSchema} from '@domain/schemas/money';
import {calculateDebt} from '@domain/wallet';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp, formatPounds} from '@/shared/i18n/format';
import {AmountSummary} from '@/shared/ui/Amount';
import {Button} from '@/shared/ui/Button';
import {Inset} from '@/shared/ui/Card';
import {FormAmountField} from '@/shared/ui/FormFields';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {SheetHeader} from '@/shared/ui/Sheet';
import type {TopUpState} from '../model/useTopUp';

const PRESET_AMOUNTS = [50, 100, 200, 500].map(
  pounds => pounds * PIASTRES_PER_EGP,
);

export function TopUpForm({topUp}: {topUp: TopUpState}): ReactElement {
  const {t} = useTranslation();
  const wallet = useOwnWallet().data;
  const {control, setValue} = topUp.form;
  const {amount} = parseAmount(useWatch({control, name: 'amount'}));
  const validAmount = topUpAmountSchema.isValidSync(amount) ? amount : 0;
  const debt = wallet ? calculateDebt(wallet) : 0;

  return (
    <>
      <SheetHeader
        icon={Wallet}
        tone="accent"
        title={t('wallet.topUpTitle')}
        subtitle={t('wallet.topUpRange', {
          minAmount: formatPounds(MIN_TOP_UP_AMOUNT),
          maxAmount: formatEgp(MAX_AMOUNT),
        })}
      />
      <SegmentedControl
        label={t('wallet.presets')}
        options={PRESET_AMOUNTS}
        value={amount}
        getOptionLabel={preset => formatPounds(preset)}
        onChange={preset =>
          setValue('amount', formatAmountInput(preset), {shouldValidate: true})
        }
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t('wallet.amount')}
      />
      {debt > 0 && (
        <Notice
          tone="caution"
          text={t('wallet.debtFirst', {amount: formatEgp(debt)})}
        />
      )}
      {wallet && (
        <Inset>
          <AmountSummary
            lines={[
              {label: t('wallet.currentBalance'), amount: wallet.balance},
            ]}
            total={{
              label: t('wallet.balanceAfter'),
              amount: wallet.balance + validAmount,
            }}
          />
        </Inset>
      )}
      <ErrorNotice error={topUp.error} />
      <Button
        label={
          validAmount > 0
            ? t('wallet.topUpAmount', {amount: formatEgp(validAmount)})
            : t('wallet.topUp')
        }
        requiresConnection
        isLoading={topUp.isLoading}
        onPress={topUp.submitTopUp}
      />
    </>
  );
}
