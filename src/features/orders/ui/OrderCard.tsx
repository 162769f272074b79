import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';
import {findRatingErrorCode} from '@domain/rating';
import {getOrderRoute} from '@/entities/order/model/getOrderRoute';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {StopList} from '@/entities/order/ui/StopList';
import {formatFirstName, formatName} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Amount} from '@/shared/ui/Amount';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Divider, Row} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

function PriceRow({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <Column isFlexible>
        <Caption numberOfLines={1}>{formatName(order.driver?.name)}</Caption>
      </Column>
      {order.ratingStars !== null && (
        <Row
          gap="xs"
          accessible
          aria-label={t('common.ratingLabel', {rating: order.ratingStars})}>
          <Icon icon={Star} size={14} color="star" isFilled />
          <Caption weight="bold" color="textPrimary">
            {order.ratingStars}
          </Caption>
        </Row>
      )}
      <Amount amount={order.price} variant="heading" />
    </Row>
  );
}

export function OrderCard({
  order,
  nowMs,
}: {
  order: Order;
  nowMs: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const params = {orderId: order.id};
  const hasPrice = isActiveStatus(order.status) || order.status === 'delivered';

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate(getOrderRoute(order.status), params)
        }>
        <Column gap="md">
          <OrderSummary order={order} />
          <StopList order={order} isCompact />
          {hasPrice && <Divider />}
          {hasPrice && <PriceRow order={order} />}
        </Column>
      </Touchable>
      {findRatingErrorCode(order, nowMs) === null && (
        <Button
          variant="tinted"
          isCompact
          icon={Star}
          label={t('orders.rate', {name: formatFirstName(order.driver?.name)})}
          onPress={() => navigation.navigate('Rate', params)}
        />
      )}
    </Card>
  );
}
