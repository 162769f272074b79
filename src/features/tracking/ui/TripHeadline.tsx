import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateDistanceMeters} from '@domain/geo';
import {MINUTE_MS} from '@domain/limits';
import type {ActiveStatus, Order, Stop} from '@domain/order';
import {findCurrentStop} from '@domain/orderStatus';
import {useDriverLocation} from '@/entities/order/model/orderHooks';
import {getServiceContext} from '@/entities/order/model/orderText';
import {
  formatDistance,
  formatFirstName,
  joinDetails,
} from '@/shared/i18n/format';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {Badge} from '@/shared/ui/Badge';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption, Heading, Text} from '@/shared/ui/Text';

/** Counts down the ETA that the driver promised in the offer. */
function EtaCountdown({
  acceptedAt,
  etaMinutes,
}: {
  acceptedAt: number;
  etaMinutes: number;
}): ReactElement {
  const {t} = useTranslation();
  const elapsedMinutes = Math.max(
    0,
    Math.floor((useServerNowMs() - acceptedAt) / MINUTE_MS),
  );
  const remainingMinutes = etaMinutes - elapsedMinutes;

  if (remainingMinutes < 0) {
    return (
      <Badge
        tone="caution"
        label={t('tracking.late', {
          duration: t('common.minutes', {count: -remainingMinutes}),
        })}
      />
    );
  }
  if (remainingMinutes === 0) {
    return <Badge tone="info" label={t('tracking.dueNow')} />;
  }
  return (
    <Row
      gap="xs"
      align="baseline"
      accessible
      aria-label={t('common.minutes', {count: remainingMinutes})}>
      <Text variant="title">{remainingMinutes}</Text>
      <Caption weight="medium">{t('tracking.minuteUnit')}</Caption>
    </Row>
  );
}

function RemainingDistance({
  orderId,
  stop,
}: {
  orderId: string;
  stop: Stop;
}): ReactElement | null {
  const driverLocation = useDriverLocation(orderId);
  return (
    driverLocation && (
      <Badge
        label={formatDistance(calculateDistanceMeters(driverLocation, stop))}
      />
    )
  );
}

export function TripHeadline({
  order,
  status,
}: {
  order: Order;
  status: ActiveStatus;
}): ReactElement {
  const {t} = useTranslation();
  const {acceptedAt, etaMinutes} = order;
  const stop = findCurrentStop(order);
  const headline = t(`tracking.headline.${status}`, {
    name: formatFirstName(order.driver?.name),
    context: getServiceContext(order.serviceType),
  });
  useAnnouncement(headline);

  return (
    <Row gap="md">
      <Column isFlexible>
        <Heading>{headline}</Heading>
        {stop && (
          <Caption numberOfLines={1}>
            {joinDetails(
              t('tracking.stopProgress', {
                seq: stop.seq,
                stopCount: order.stops.length,
              }),
              stop.address,
            )}
          </Caption>
        )}
      </Column>
      {status === 'assigned' && acceptedAt !== null && etaMinutes !== null && (
        <EtaCountdown acceptedAt={acceptedAt} etaMinutes={etaMinutes} />
      )}
      {status === 'in_progress' && stop && (
        <RemainingDistance orderId={order.id} stop={stop} />
      )}
    </Row>
  );
}
