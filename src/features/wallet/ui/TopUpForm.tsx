import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatAmountInput, parseAmount} from '@domain/input/amount';
import {MAX_AMOUNT, MIN_TOP_UP_AMOUNT, PIASTRES_PER_EGP} from '@domain/limits';
import {topUpAmountSchema} from '@domain/schemas/money';
import {calculateDebt, type WalletBalance} from '@domain/wallet';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp, formatPounds} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';
import {Button} from '@/shared/ui/Button';
import {FormAmountField} from '@/shared/ui/FormFields';
import {ErrorNotice} from '@/shared/ui/Notice';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {SheetHeader} from '@/shared/ui/Sheet';
import type {TopUpState} from '../model/useTopUp';

const PRESET_AMOUNTS = [50, 100, 200, 500].map(
  pounds => pounds * PIASTRES_PER_EGP,
);

function formatWalletSummary(wallet: WalletBalance): string {
  const debt = calculateDebt(wallet);
  return debt > 0
    ? i18n.t('wallet.debtFirst', {amount: formatEgp(debt)})
    : i18n.t('wallet.currentBalance', {amount: formatEgp(wallet.balance)});
}

export function TopUpForm({topUp}: {topUp: TopUpState}): ReactElement {
  const {t} = useTranslation();
  const wallet = useOwnWallet().data;
  const {control, setValue} = topUp.form;
  const {amount} = parseAmount(useWatch({control, name: 'amount'}));
  const validAmount = topUpAmountSchema.isValidSync(amount) ? amount : 0;
  const amountHint =
    wallet && validAmount > 0
      ? t('wallet.balanceAfter', {
          amount: formatEgp(wallet.balance + validAmount),
        })
      : t('wallet.topUpRange', {
          minAmount: formatPounds(MIN_TOP_UP_AMOUNT),
          maxAmount: formatEgp(MAX_AMOUNT),
        });

  return (
    <>
      <SheetHeader
        icon={Wallet}
        tone="accent"
        title={t('wallet.topUpTitle')}
        subtitle={wallet && formatWalletSummary(wallet)}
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
        hint={amountHint}
      />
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
