import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverStatus} from '@/entities/driver/model/driverStatus';
import {useOwnRejectedOffer} from '@/entities/offer/model/driverOfferStore';
import {useLocationStatus} from '@/entities/position/model/locationStatus';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Screen} from '@/shared/ui/Screen';
import {describeRejectedOffer} from '../model/rejectedOffer';
import {useRequestStore} from '../model/requestStore';

/** Why no request at all can load for this driver, or undefined when requests can load. */
function useBlockingReason(): string | undefined {
  const {t} = useTranslation();
  const status = useDriverStatus();
  const locationStatus = useLocationStatus();

  switch (status) {
    case 'pending_approval':
    case 'rejected':
      return t('errors.DRIVER_NOT_APPROVED');
    case 'offline':
      return t('errors.DRIVER_OFFLINE');
    case 'on_order':
      return t('errors.DRIVER_HAS_ACTIVE_ORDER');
    default:
      return locationStatus === 'unavailable'
        ? t('driver.location.unavailableBody')
        : undefined;
  }
}

/** The Quote route for an order that is not, or not yet, among the nearby requests. */
export function UnavailableRequest({orderId}: {orderId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requests = useRequestStore();
  const rejectedOffer = useOwnRejectedOffer(orderId);
  const blockingReason = useBlockingReason();
  const text = rejectedOffer
    ? describeRejectedOffer(rejectedOffer)
    : {
        title: t('driver.quote.unavailableTitle'),
        body: blockingReason ?? t('driver.quote.unavailableBody'),
      };
  const explanation = (
    <EmptyState
      {...text}
      illustration={<StateIllustration name="search" />}
      action={{
        label: t('driver.showRequests'),
        onPress: () => navigation.popTo('DriverTabs', {screen: 'Requests'}),
      }}
    />
  );

  return (
    <Screen title={t('driver.quote.title')}>
      {blockingReason ? (
        explanation
      ) : (
        <LiveContent source={requests}>{() => explanation}</LiveContent>
      )}
    </Screen>
  );
}
