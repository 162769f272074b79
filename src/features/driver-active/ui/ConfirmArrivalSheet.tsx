import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '@domain/geo';
import {CANCELLATION_FEE} from '@domain/limits';
import {getNextDriverAction} from '@domain/orderStatus';
import {useDistanceMeters} from '@/entities/position/model/distance';
import {formatDistance, formatEgp} from '@/shared/i18n/format';
import {SheetHeader} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useSheetOrder} from '../model/useSheetOrder';
import {ConfirmStepSheet} from './ConfirmStepSheet';

function ArrivalHeader({pickup}: {pickup: Coordinates}): ReactElement {
  const {t} = useTranslation();
  const distanceMeters = useDistanceMeters(pickup);

  return (
    <SheetHeader
      icon={MapPin}
      tone="caution"
      title={t('driver.arrival.title')}
      subtitle={
        distanceMeters === null
          ? t('driver.location.unavailableTitle')
          : t('driver.arrival.distance', {
              distance: formatDistance(distanceMeters),
            })
      }
    />
  );
}

export function ConfirmArrivalSheet(): ReactElement | null {
  const {t} = useTranslation();
  const order = useSheetOrder(
    activeOrder => getNextDriverAction(activeOrder) === 'arrived',
  );

  if (!order) {
    return null;
  }
  return (
    <ConfirmStepSheet order={order} confirmLabel={t('driver.arrival.confirm')}>
      <ArrivalHeader pickup={order.pickup} />
      <Text color="textSecondary">
        {t('driver.arrival.body', {fee: formatEgp(CANCELLATION_FEE)})}
      </Text>
    </ConfirmStepSheet>
  );
}
