import {useMemo, type ReactElement} from 'react';
import type {VehicleType} from '@domain/driver';
import type {Coordinates} from '@domain/geo';
import type {Stop} from '@domain/order';
import type {MapMarker} from '../services/mapView';
import {FollowingMap} from './FollowingMap';
import {DriverMarker, StopMarker} from './markers';
import {createStopLine} from './stopLine';

interface TripMapProps {
  stops: Stop[];
  driverPosition: Coordinates | null | undefined;
  vehicleType: VehicleType;
  sheetHeight: number;
}

export function TripMap({
  stops,
  driverPosition,
  vehicleType,
  sheetHeight,
}: TripMapProps): ReactElement {
  const line = useMemo(() => createStopLine(stops), [stops]);
  const stopMarkers = useMemo(
    () =>
      stops.map((stop): MapMarker => ({
        id: `stop-${stop.seq}`,
        position: {lat: stop.lat, lng: stop.lng},
        element: <StopMarker stop={stop} />,
      })),
    [stops],
  );
  const driverMarkers: MapMarker[] = driverPosition
    ? [
        {
          id: 'driver',
          position: {lat: driverPosition.lat, lng: driverPosition.lng},
          element: <DriverMarker vehicleType={vehicleType} />,
        },
      ]
    : [];

  return (
    <FollowingMap
      markers={[...stopMarkers, ...driverMarkers]}
      line={line}
      sheetHeight={sheetHeight}
    />
  );
}
