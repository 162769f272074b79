import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useOwnPendingOffer} from '@/entities/offer/model/driverOfferStore';
import {ServiceDetails} from '@/entities/order/ui/ServiceDetails';
import {ServiceDetailsLink} from '@/entities/order/ui/ServiceDetailsLink';
import {StopList} from '@/entities/order/ui/StopList';
import {OwnTripMap} from '@/entities/position/ui/OwnTripMap';
import {joinDetails} from '@/shared/i18n/format';
import {MapScreen} from '@/shared/map/MapScreen';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Badge} from '@/shared/ui/Badge';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Heading} from '@/shared/ui/Text';
import {useRequestStore} from '../model/requestStore';
import {PendingOfferRow} from './PendingOfferRow';
import {QuoteForm} from './QuoteForm';
import {RequestSummary} from './RequestSummary';
import {UnavailableRequest} from './UnavailableRequest';

export function QuoteScreen({
  route,
  navigation,
}: ScreenProps<'Quote'>): ReactElement {
  const {t} = useTranslation();
  const {orderId} = route.params;
  // A listener on the order itself would be denied as soon as another driver is accepted.
  const order = useRequestStore(({data}) =>
    data?.find(request => request.id === orderId),
  );
  const offer = useOwnPendingOffer(orderId);
  const vehicleType = useDriverProfileStore(({data}) => data?.vehicleType);

  if (!order || !vehicleType) {
    return <UnavailableRequest orderId={orderId} />;
  }
  return (
    <MapScreen
      key={orderId}
      renderMap={sheetHeight => (
        <OwnTripMap
          stops={order.stops}
          vehicleType={vehicleType}
          sheetHeight={sheetHeight}
        />
      )}
      topBar={
        <IconButton
          variant="floating"
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
      details={
        <>
          <Heading>{t('order.details')}</Heading>
          <ServiceDetails order={order} />
          <StopList order={order} />
        </>
      }>
      <RequestSummary
        order={order}
        title={joinDetails(
          t(`order.service.${order.serviceType}`),
          t('order.stopCount', {count: order.stops.length}),
        )}
        trailing={<Badge label={t(`order.paymentMode.${order.paymentMode}`)} />}
      />
      <ServiceDetailsLink order={order} />
      {offer ? (
        <>
          <Notice
            icon={Hourglass}
            tone="neutral"
            text={t('driver.offer.waiting')}
          />
          <PendingOfferRow offer={offer} />
        </>
      ) : (
        <QuoteForm order={order} />
      )}
    </MapScreen>
  );
}
