import Ban from 'lucide-react-native/icons/ban';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';
import {AmountSummary} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {ReasonSheet} from '@/shared/ui/ReasonSheet';
import {SheetHeader} from '@/shared/ui/Sheet';

function AgentCancel({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const [expectedOrder] = useState(order);
  useCloseWhen(
    order.isFinished || order.acceptedOfferId !== expectedOrder.acceptedOfferId,
  );

  return (
    <ReasonSheet
      callableName="cancelOrder"
      createInput={reason => ({
        orderId: expectedOrder.id,
        expectedOfferId: expectedOrder.acceptedOfferId,
        reason,
      })}
      reasonLabel={t('agent.reasonForCustomer')}
      confirmLabel={t('cancellation.cancelOrder')}>
      <SheetHeader
        icon={Ban}
        tone="accent"
        title={t('agent.cancel.title')}
        subtitle={t('agent.cancel.subtitle')}
      />
      <Inset>
        <AmountSummary
          lines={[
            {
              label: t('agent.cancel.released'),
              amount: expectedOrder.walletAmount,
            },
          ]}
        />
      </Inset>
    </ReasonSheet>
  );
}

export function AgentCancelSheet({
  route,
}: ScreenProps<'AgentCancel'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId} isSheet>
      {order => <AgentCancel order={order} />}
    </OrderLoader>
  );
}
