import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useOrderContacts} from '@/entities/order/model/orderHooks';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {TripCards} from '@/entities/order/ui/TripCards';
import {ReceiptCard} from '@/entities/wallet/ui/ReceiptCard';
import {formatReason, joinDetails} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';
import {formatOutcome} from '../model/formatOutcome';
import {DriverCard} from './DriverCard';
import {OrderActions} from './OrderActions';

function OrderDetail({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const contacts = useOrderContacts(order.id);
  const outcomeText = formatOutcome(order);
  const wasEverAccepted =
    order.acceptedOfferId !== null || order.cancelledDriverIds.length > 0;

  return (
    <Screen
      title={t('order.title', {orderCode: order.orderCode})}
      headerAction={
        order.driverId !== null && (
          <IconButton
            variant="onHeader"
            icon={MessageCircle}
            label={t('common.chat')}
            onPress={() => navigation.navigate('Chat', {orderId: order.id})}
          />
        )
      }
      footer={<OrderActions order={order} />}>
      <ScrollContent>
        <Card>
          <OrderSummary order={order} />
          {outcomeText !== null && (
            <Notice tone="positive" icon={CircleCheck} text={outcomeText} />
          )}
          {order.cancelledBy !== null && (
            <Caption>
              {joinDetails(
                t(
                  order.cancelledBy === 'customer'
                    ? 'orderDetail.cancelledByYou'
                    : 'orderDetail.cancelledBySupport',
                ),
                order.cancelReason && formatReason(order.cancelReason),
              )}
            </Caption>
          )}
        </Card>
        {order.driver && order.status !== 'cancelled' && (
          <DriverCard order={order} driver={order.driver} />
        )}
        {wasEverAccepted && (
          <ReceiptCard
            order={order}
            totalLabel={t(
              order.isFinished
                ? 'orderDetail.youPaid'
                : 'orderDetail.paidSoFar',
            )}
          />
        )}
        <TripCards order={order} contacts={contacts.data} />
      </ScrollContent>
    </Screen>
  );
}

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <OrderDetail order={order} />}
    </OrderLoader>
  );
}
