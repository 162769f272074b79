import Banknote from 'lucide-react-native/icons/banknote';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getNextDriverAction} from '@domain/orderStatus';
import {formatEgp} from '@/shared/i18n/format';
import {Amount} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {SheetHeader} from '@/shared/ui/Sheet';
import {Caption} from '@/shared/ui/Text';
import {useSheetOrder} from '../model/useSheetOrder';
import {ConfirmStepSheet} from './ConfirmStepSheet';

export function CollectCashSheet(): ReactElement | null {
  const {t} = useTranslation();
  const order = useSheetOrder(
    activeOrder => getNextDriverAction(activeOrder) === 'delivered',
  );

  if (!order) {
    return null;
  }
  return (
    <ConfirmStepSheet
      order={order}
      confirmLabel={t('driver.cash.confirm', {
        amount: formatEgp(order.cashAmount),
      })}>
      <SheetHeader
        icon={Banknote}
        tone="positive"
        title={t('driver.cash.title')}
        subtitle={t('driver.cash.subtitle')}
      />
      <Inset align="center">
        <Amount
          variant="display"
          color="positiveText"
          amount={order.cashAmount}
        />
        {order.walletAmount > 0 && (
          <Caption isCentered>
            {t('driver.cash.walletPart', {
              amount: formatEgp(order.walletAmount),
            })}
          </Caption>
        )}
      </Inset>
    </ConfirmStepSheet>
  );
}
