import type {ReactElement} from 'react';
import {useMappedPosition} from '@/entities/position/model/mappedPosition';
import {FollowingMap} from '@/shared/map/FollowingMap';
import {UserMarker} from '@/shared/map/markers';

export function HomeMap({sheetHeight}: {sheetHeight: number}): ReactElement {
  const position = useMappedPosition();
  return (
    <FollowingMap
      markers={
        position ? [{id: 'user', position, element: <UserMarker />}] : []
      }
      sheetHeight={sheetHeight}
    />
  );
}
