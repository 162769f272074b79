import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOutsideArrivalRadius, type Cancellation} from '@domain/cancellation';
import {
  formatDistance,
  formatEgp,
  formatReason,
  joinDetails,
} from '@/shared/i18n/format';
import {Badge} from '@/shared/ui/Badge';
import {Column, Row} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';

function ArrivalDistance({
  distanceMeters,
}: {
  distanceMeters: number;
}): ReactElement {
  const {t} = useTranslation();
  const isFlagged = isOutsideArrivalRadius(distanceMeters);
  return (
    <Notice
      tone={isFlagged ? 'caution' : 'neutral'}
      icon={isFlagged ? TriangleAlert : MapPin}
      text={t('agent.review.arrivalDistance', {
        distance: formatDistance(distanceMeters),
      })}
    />
  );
}

/** What an agent needs to judge whether a cancellation and its fee were fair. */
export function CancellationFacts({
  cancellation,
}: {
  cancellation: Cancellation;
}): ReactElement {
  const {t} = useTranslation();
  const {
    cancelledBy,
    reason,
    fee,
    refundedAmount,
    minutesSinceAcceptance,
    etaMinutes,
    arrivalDistanceMeters,
  } = cancellation;

  return (
    <Column gap="sm">
      <Text weight="medium">
        {joinDetails(
          t(`agent.review.cancelledBy.${cancelledBy}`),
          reason && formatReason(reason),
        )}
      </Text>
      <Row gap="sm" isWrapping>
        <Badge
          tone={fee > 0 ? 'accent' : 'neutral'}
          label={
            fee > 0
              ? t('agent.review.fee', {amount: formatEgp(fee)})
              : t('agent.review.noFee')
          }
        />
        {refundedAmount > 0 && (
          <Badge
            tone="positive"
            label={t('agent.review.refunded', {
              amount: formatEgp(refundedAmount),
            })}
          />
        )}
        <Badge
          icon={Clock}
          tone={minutesSinceAcceptance > etaMinutes ? 'caution' : 'neutral'}
          label={t('agent.review.timing', {
            elapsed: Math.round(minutesSinceAcceptance),
            eta: etaMinutes,
          })}
        />
      </Row>
      {arrivalDistanceMeters !== null && (
        <ArrivalDistance distanceMeters={arrivalDistanceMeters} />
      )}
    </Column>
  );
}
