import {act} from '@testing-library/react-native';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useDriverOfferStore} from '@/entities/offer/model/driverOfferStore';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {useRequestStore} from '@/features/driver-requests/model/requestStore';
import type {
  PermissionStatus,
  Position,
} from '@/shared/services/deviceServices';
import {
  buildOwnDriverProfile,
  PICKUP_POSITION,
} from '../factories/driverModels';
import {buildUser} from '../factories/models';
import {renderScreen} from './renderScreen';

type DriverScreenOptions = Parameters<typeof renderScreen>[1] & {
  profile?: object;
  permission?: PermissionStatus;
  position?: Position | null;
  requests?: Order[];
  pendingOffers?: Offer[];
  rejectedOffers?: Offer[];
};

/** `renderScreen` for an online driver who is parked at the pickup. */
export function renderDriverScreen(
  Component,
  {
    profile = {},
    permission = 'granted',
    position = permission === 'granted' ? PICKUP_POSITION : null,
    requests,
    pendingOffers = [],
    rejectedOffers = [],
    ...options
  }: DriverScreenOptions = {},
) {
  useDriverProfileStore.setState({data: buildOwnDriverProfile(profile)});
  usePositionStore.setState({permission, position, isUnavailable: false});
  useRequestStore.setState({data: requests, error: null});
  useDriverOfferStore.setState({pendingOffers, rejectedOffers});
  return renderScreen(Component, {
    user: buildUser({id: 'driver-1', role: 'driver'}),
    ...options,
  });
}

export function emitPosition(position) {
  return act(async () =>
    usePositionStore.setState({position, isUnavailable: position === null}),
  );
}

export function emitProfile(profile) {
  return act(async () =>
    useDriverProfileStore.setState({data: buildOwnDriverProfile(profile)}),
  );
}
