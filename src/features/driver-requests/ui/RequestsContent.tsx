import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverStatus} from '@/entities/driver/model/driverStatus';
import {
  isPermissionMissing,
  useLocationStatus,
} from '@/entities/position/model/locationStatus';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconTile} from '@/shared/ui/Icon';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {useRequestStore} from '../model/requestStore';
import type {OnlineToggleState} from '../model/useOnlineToggle';
import {RequestList} from './RequestList';

function ApprovalState({
  status,
}: {
  status: 'pending_approval' | 'rejected';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isRejected = status === 'rejected';
  return (
    <EmptyState
      illustration={
        <StateIllustration name={isRejected ? 'error' : 'hourglass'} />
      }
      title={t(`driver.approval.${status}.title`)}
      body={t(`driver.approval.${status}.body`)}
      action={{
        label: t('common.contactSupport'),
        variant: isRejected ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('NewTicket', {topic: 'approval'}),
      }}
    />
  );
}

function NoLocationState({
  cause,
}: {
  cause: 'undetermined' | 'denied' | 'unavailable';
}): ReactElement {
  const {t} = useTranslation();
  const requestPermission = useLocationPermissionRequest('precise');
  const illustration = (
    <IconTile icon={MapPinOff} tone="accent" size={128} isRound />
  );

  return cause === 'unavailable' ? (
    <EmptyState
      illustration={illustration}
      title={t('driver.location.unavailableTitle')}
      body={t('driver.location.unavailableBody')}
    />
  ) : (
    <EmptyState
      illustration={illustration}
      title={t('driver.location.title')}
      body={t('driver.location.body')}
      action={{
        label: t(`driver.location.action.${cause}`),
        onPress: requestPermission,
      }}
    />
  );
}

function OnOrderState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<StateIllustration name="map" />}
      title={t('driver.requests.onOrderTitle')}
      body={t('driver.requests.onOrderBody')}
      action={{
        label: t('driver.requests.openOrder'),
        onPress: () => navigation.navigate('DriverTabs', {screen: 'Active'}),
      }}
    />
  );
}

function OfflineState({toggle}: {toggle: OnlineToggleState}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<StateIllustration name="map" />}
      title={t('driver.requests.offlineTitle')}
      body={t('driver.requests.offlineBody')}
      action={{
        label: t('driver.requests.goOnline'),
        onPress: toggle.toggleOnline,
        isDisabled: toggle.isDisabled,
        isLoading: toggle.isLoading,
      }}
    />
  );
}

interface RequestsContentProps {
  status: DriverStatus;
  toggle: OnlineToggleState;
}

/** The nearby requests, or else the first reason why the driver cannot see them. */
export function RequestsContent({
  status,
  toggle,
}: RequestsContentProps): ReactElement {
  const locationStatus = useLocationStatus();
  const areRequestsLoaded = useRequestStore(({data}) => data !== undefined);

  if (status === 'pending_approval' || status === 'rejected') {
    return <ApprovalState status={status} />;
  }
  if (status === 'on_order') {
    return <OnOrderState />;
  }
  // A lost fix is often transient, so it does not replace a loaded list.
  if (
    isPermissionMissing(locationStatus) ||
    (locationStatus === 'unavailable' && !areRequestsLoaded)
  ) {
    return <NoLocationState cause={locationStatus} />;
  }
  return status === 'offline' ? (
    <OfflineState toggle={toggle} />
  ) : (
    <RequestList />
  );
}
