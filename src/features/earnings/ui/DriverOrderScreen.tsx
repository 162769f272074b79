import Headset from 'lucide-react-native/icons/headset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useOrder} from '@/entities/order/model/orderHooks';
import {DriverAmounts} from '@/entities/order/ui/DriverAmounts';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {ServiceDetails} from '@/entities/order/ui/ServiceDetails';
import {StatusHistory} from '@/entities/order/ui/StatusHistory';
import {StopList} from '@/entities/order/ui/StopList';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Layout';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';

function OrderEarnings({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  if (order.status === 'cancelled') {
    return <Caption>{t('earnings.cancelledOrder')}</Caption>;
  }
  return (
    <>
      <DriverAmounts order={order} />
      {order.walletAmount > 0 && (
        <Caption>{t('earnings.walletPayout')}</Caption>
      )}
    </>
  );
}

export function DriverOrderScreen({
  route,
  navigation,
}: ScreenProps<'DriverOrder'>): ReactElement {
  const {t} = useTranslation();
  const {orderId} = route.params;
  const source = useOrder(orderId);

  return (
    <Screen
      title={t('order.title', {orderCode: source.data?.orderCode ?? ''})}
      footer={
        source.data && (
          <Button
            variant="secondary"
            icon={Headset}
            label={t('driver.getHelp')}
            onPress={() =>
              navigation.navigate('NewTicket', {orderId, topic: 'order_help'})
            }
          />
        )
      }>
      <LiveContent source={source}>
        {order => (
          <ScrollContent>
            <Card>
              <OrderSummary order={order} />
              <Divider />
              <OrderEarnings order={order} />
            </Card>
            <Card title={t('order.stops')}>
              <StopList order={order} />
              <ServiceDetails order={order} />
            </Card>
            <Card title={t('order.history')}>
              <StatusHistory order={order} />
            </Card>
          </ScrollContent>
        )}
      </LiveContent>
    </Screen>
  );
}
