import Ban from 'lucide-react-native/icons/ban';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import type {ScreenProps} from '@/shared/navigation/routes';
import {AmountSummary} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {ReasonSheet} from '@/shared/ui/ReasonSheet';
import {SheetHeader} from '@/shared/ui/Sheet';

function AgentCancel({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  // The server rejects the call if the order has gone to another driver since the sheet opened.
  const [seenOrder] = useState(order);

  return (
    <ReasonSheet
      callableName="cancelOrder"
      createInput={reason => ({
        orderId: seenOrder.id,
        expectedOfferId: seenOrder.acceptedOfferId,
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
            {label: t('agent.cancel.released'), amount: seenOrder.walletAmount},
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
