import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEgp} from '@/shared/i18n/format';
import {useColors} from '@/shared/theme/useColors';
import {Amount} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';

export function CashToCollect({amount}: {amount: number}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const label = t('driver.active.cashToCollect');

  if (amount === 0) {
    return <Notice icon={Wallet} text={t('driver.active.noCash')} />;
  }
  return (
    <Inset
      accessible
      aria-label={`${label}: ${formatEgp(amount)}`}
      style={{backgroundColor: colors.positiveTint}}>
      <Row gap="sm">
        <Icon icon={Banknote} color="positiveText" />
        <Column isFlexible>
          <Text weight="medium" color="positiveText">
            {label}
          </Text>
        </Column>
        <Amount amount={amount} color="positiveText" />
      </Row>
    </Inset>
  );
}
