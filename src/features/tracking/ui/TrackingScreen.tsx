import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VehicleType} from '@domain/driver';
import type {Order} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';
import {
  useDriverLocation,
  useOrderContacts,
} from '@/entities/order/model/orderHooks';
import {useOrderRedirect} from '@/entities/order/model/useOrderRedirect';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {ServiceDetails} from '@/entities/order/ui/ServiceDetails';
import {StatusHistory} from '@/entities/order/ui/StatusHistory';
import {StopList} from '@/entities/order/ui/StopList';
import {MapScreen} from '@/shared/map/MapScreen';
import {TripMap} from '@/shared/map/TripMap';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {IconButton} from '@/shared/ui/IconButton';
import {Divider} from '@/shared/ui/Layout';
import {Caption, Heading} from '@/shared/ui/Text';
import {useIsShortScreen} from '@/shared/ui/useIsShortScreen';
import {DriverContact} from './DriverContact';
import {LocationStatus} from './LocationStatus';
import {CancelButton, PaymentReminder} from './PaymentActions';
import {ProgressSteps} from './ProgressSteps';
import {TripHeadline} from './TripHeadline';

interface TrackingMapProps {
  order: Order;
  vehicleType: VehicleType;
  sheetHeight: number;
}

function TrackingMap({order, ...mapProps}: TrackingMapProps): ReactElement {
  return (
    <TripMap
      stops={order.stops}
      driverPosition={useDriverLocation(order.id)}
      {...mapProps}
    />
  );
}

function TripDetails({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const contacts = useOrderContacts(order.id);

  return (
    <>
      <Heading>{t('order.stops')}</Heading>
      <StopList order={order} contacts={contacts.data} />
      <ServiceDetails order={order} />
      <Divider />
      <Heading>{t('order.history')}</Heading>
      <StatusHistory order={order} />
      <Caption isCentered>
        {t('order.title', {orderCode: order.orderCode})}
      </Caption>
    </>
  );
}

function Tracking({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const {driver, status} = order;
  useOrderRedirect(order);

  if (!driver || !isActiveStatus(status)) {
    return null;
  }
  return (
    <MapScreen
      renderMap={sheetHeight => (
        <TrackingMap
          order={order}
          vehicleType={driver.vehicleType}
          sheetHeight={sheetHeight}
        />
      )}
      topBar={
        <>
          <IconButton
            variant="floating"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <LocationStatus orderId={order.id} />
        </>
      }
      details={
        <>
          {isShortScreen && <PaymentReminder order={order} />}
          <TripDetails order={order} />
        </>
      }>
      <TripHeadline order={order} status={status} />
      <ProgressSteps order={order} />
      <Divider />
      <DriverContact order={order} driver={driver} />
      {!isShortScreen && <PaymentReminder order={order} />}
      <CancelButton order={order} />
    </MapScreen>
  );
}

export function TrackingScreen({route}: ScreenProps<'Tracking'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <Tracking order={order} />}
    </OrderLoader>
  );
}
