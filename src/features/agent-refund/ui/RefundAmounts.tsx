import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import type {RefundTerms} from '@domain/refund';
import {useCustomerWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp} from '@/shared/i18n/format';
import {AmountSummary} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {LiveSection} from '@/shared/ui/LiveContent';

const PRESETS = ['nothing', 'half', 'all'] as const;

interface RefundPresetsProps {
  terms: RefundTerms;
  amount: number | undefined;
  onChange: (amount: number) => void;
}

export function RefundPresets({
  terms,
  amount,
  onChange,
}: RefundPresetsProps): ReactElement {
  const {t} = useTranslation();
  const presetAmounts = {
    nothing: 0,
    half: Math.round(terms.maxAmount / 2),
    all: terms.maxAmount,
  };
  const presets = PRESETS.filter(preset =>
    preset === 'nothing' ? terms.minAmount === 0 : terms.maxAmount > 0,
  );

  return (
    <ChipGroup
      label={t('agent.refund.presets')}
      options={presets}
      value={presets.find(preset => presetAmounts[preset] === amount)}
      getOptionLabel={preset =>
        t(`agent.refund.preset.${preset}`, {amount: formatEgp(terms.maxAmount)})
      }
      onChange={preset => onChange(presetAmounts[preset])}
    />
  );
}

export function RefundPreview({
  order,
  terms,
  amount,
}: {
  order: Order;
  terms: RefundTerms;
  amount: number;
}): ReactElement {
  const {t} = useTranslation();
  const wallet = useCustomerWallet(order.customerId);
  const chargedHold = terms.cancelsOrder ? order.walletAmount : 0;

  return (
    <Inset>
      <LiveSection source={wallet}>
        {({balance}) => (
          <AmountSummary
            lines={[
              {
                label: t('agent.refund.customerPays'),
                amount: terms.maxAmount - amount,
              },
              {
                label: t('agent.wallet.balanceAfter'),
                amount: balance - chargedHold + amount,
              },
            ]}
          />
        )}
      </LiveSection>
    </Inset>
  );
}
