import type {ComponentProps, ReactElement} from 'react';
import {TripMap} from '@/shared/map/TripMap';
import {usePositionStore} from '../model/positionStore';

/** A trip map whose driver marker is this device. */
export function OwnTripMap(
  props: Omit<ComponentProps<typeof TripMap>, 'driverPosition'>,
): ReactElement {
  const position = usePositionStore(state => state.position);
  return <TripMap {...props} driverPosition={position} />;
}
