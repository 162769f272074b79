import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {getOrderRoute} from '@/entities/order/model/getOrderRoute';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';

export function OrderActions({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const orderId = order.id;
  const canDisputeFee = order.cancellationFee > order.refundedAmount;

  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        isFlexible
        requiresConnection
        label={t(
          canDisputeFee ? 'orderDetail.disputeFee' : 'orderDetail.getHelp',
        )}
        onPress={() =>
          navigation.navigate('NewTicket', {
            orderId,
            topic: canDisputeFee ? 'fee_dispute' : 'order_help',
          })
        }
      />
      {order.isFinished ? (
        <Button
          isFlexible
          requiresConnection
          label={t('orderDetail.requestAgain')}
          onPress={() =>
            navigation.navigate('NewRequest', {
              serviceType: order.serviceType,
              sourceOrderId: orderId,
            })
          }
        />
      ) : (
        <Button
          isFlexible
          label={t(
            order.status === 'open'
              ? 'orderDetail.seeOffers'
              : 'orderDetail.track',
          )}
          onPress={() =>
            navigation.replace(getOrderRoute(order.status), {orderId})
          }
        />
      )}
    </Row>
  );
}
