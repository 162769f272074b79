import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculatePathMeters} from '@domain/geo';
import type {Order} from '@domain/order';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {useDistanceMeters} from '@/entities/position/model/distance';
import {formatDistance, joinDetails} from '@/shared/i18n/format';

interface RequestSummaryProps {
  order: Order;
  title?: string;
  trailing: ReactNode;
}

/** The service, the live distance to the pickup and the length of the trip. */
export function RequestSummary(props: RequestSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {pickup, stops} = props.order;
  const distanceMeters = useDistanceMeters(pickup);

  return (
    <OrderSummary
      {...props}
      subtitle={joinDetails(
        distanceMeters !== null &&
          t('driver.requests.pickupDistance', {
            distance: formatDistance(distanceMeters),
          }),
        t('driver.requests.tripDistance', {
          distance: formatDistance(calculatePathMeters(stops)),
        }),
      )}
    />
  );
}
