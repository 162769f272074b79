import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/limits';
import type {AssignedDriver, Order} from '@domain/order';
import {findRatingErrorCode} from '@domain/rating';
import {DriverRow} from '@/entities/driver/ui/DriverRow';
import {useDriverPhotoUrl} from '@/entities/offer/model/offerHooks';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';

function RatingAction({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canRate =
    findRatingErrorCode(order, useServerNowMs(MINUTE_MS)) === null;

  if (order.ratingStars !== null) {
    return (
      <Badge
        tone="caution"
        icon={Star}
        label={t('orderDetail.rated', {stars: order.ratingStars})}
      />
    );
  }
  return canRate ? (
    <Button
      variant="tinted"
      isCompact
      requiresConnection
      label={t('orderDetail.rate')}
      onPress={() => navigation.navigate('Rate', {orderId: order.id})}
    />
  ) : null;
}

export function DriverCard({
  order,
  driver,
}: {
  order: Order;
  driver: AssignedDriver;
}): ReactElement {
  const photoUrl = useDriverPhotoUrl(order);
  return (
    <Card>
      <DriverRow
        driver={driver}
        photoUrl={photoUrl}
        trailing={<RatingAction order={order} />}
      />
    </Card>
  );
}
