import type {ReactElement} from 'react';
import type {Coordinates} from '@domain/geo';
import type {Language} from '@domain/user';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  | {kind: 'center'; center: Coordinates; zoom: number}
  | {kind: 'fit'; points: Coordinates[]};

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Centred on `position`. */
  element: ReactElement;
}

/** A map that fills its parent. Screens use it through the components in `shared/map`. */
export interface MapViewProps {
  /** The map moves to each new camera object. Null leaves the camera where it is. */
  camera: MapCamera | null;
  padding: MapPadding;
  labelLanguage: Language;
  markers: MapMarker[];
  /** Points of the dotted line between stops. */
  line: Coordinates[];
  onUserPan?: () => void;
  onCenterChange?: (center: Coordinates) => void;
}
