import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {DriverAmounts} from '@/entities/order/ui/DriverAmounts';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {TripCards} from '@/entities/order/ui/TripCards';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider, Row} from '@/shared/ui/Layout';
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

  return (
    <OrderLoader orderId={orderId}>
      {order => (
        <Screen
          title={t('order.title', {orderCode: order.orderCode})}
          footer={
            <Row gap="sm">
              <Button
                isFlexible
                variant="secondary"
                icon={MessageCircle}
                label={t('common.chat')}
                onPress={() => navigation.navigate('Chat', {orderId})}
              />
              <Button
                isFlexible
                variant="secondary"
                icon={Headset}
                label={t('driver.getHelp')}
                onPress={() =>
                  navigation.navigate('NewTicket', {
                    orderId,
                    topic: 'order_help',
                  })
                }
              />
            </Row>
          }>
          <ScrollContent>
            <Card>
              <OrderSummary order={order} />
              <Divider />
              <OrderEarnings order={order} />
            </Card>
            <TripCards order={order} />
          </ScrollContent>
        </Screen>
      )}
    </OrderLoader>
  );
}
