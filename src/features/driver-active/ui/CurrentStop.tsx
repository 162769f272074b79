import Navigation from 'lucide-react-native/icons/navigation';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order, Stop, StopContact} from '@domain/order';
import {formatStopKind} from '@/entities/order/model/orderText';
import {useDistanceMeters} from '@/entities/position/model/distance';
import {formatDistance, joinDetails} from '@/shared/i18n/format';
import {useServices} from '@/shared/services/ServicesContext';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {Caption, Heading} from '@/shared/ui/Text';
import {CallButton} from './CallButton';

/** A longer address does not fit one line in the title size. */
const MAX_TITLE_LENGTH = 16;

interface StopProps {
  order: Order;
  stop: Stop;
}

function StopProgress({order, stop}: StopProps): ReactElement {
  const {t} = useTranslation();
  const distanceMeters = useDistanceMeters(stop);

  return (
    <Caption weight="bold" color="accentText">
      {joinDetails(
        t('driver.active.stopProgress', {
          seq: stop.seq,
          stopCount: order.stops.length,
        }),
        formatStopKind(stop.kind, order.serviceType),
        distanceMeters !== null && formatDistance(distanceMeters),
      )}
    </Caption>
  );
}

export function CurrentStop({
  order,
  stop,
  contact,
}: StopProps & {contact: StopContact | undefined}): ReactElement {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const [hasNavigationFailed, setHasNavigationFailed] = useState(false);

  function openDirections(): void {
    setHasNavigationFailed(false);
    externalApps
      .openDirections({lat: stop.lat, lng: stop.lng})
      .catch(() => setHasNavigationFailed(true));
  }

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <StopProgress order={order} stop={stop} />
          <Heading
            variant={
              stop.address.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
            }
            numberOfLines={2}
            aria-live="polite">
            {stop.address}
          </Heading>
          {contact && (
            <Caption numberOfLines={2}>
              {joinDetails(
                contact.contactName,
                contact.note && t('driver.active.note', {note: contact.note}),
              )}
            </Caption>
          )}
        </Column>
        <CallButton
          label={t('driver.active.callContact')}
          phone={contact?.contactPhone}
        />
        <IconButton
          variant="info"
          icon={Navigation}
          label={t('driver.active.navigate')}
          onPress={openDirections}
        />
      </Row>
      {hasNavigationFailed && (
        <Notice tone="caution" text={t('driver.active.navigationFailed')} />
      )}
    </>
  );
}
