import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {isInsideBoundingBox, type Coordinates} from '@domain/geo';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {MAP_METADATA} from '@/shared/map/mapMetadata';
import type {MapCamera} from '@/shared/services/mapView';
import {formatNearAddress, isCustomAddress} from './addressText';
import type {StopForm} from './stopValues';

const PIN_ZOOM = 14.5;

/** Without `address`, the stop keeps a custom address and otherwise gets "Near …". */
export type SelectPosition = (position: Coordinates, address?: string) => void;

export interface PinPicker {
  /** Null from the user's pan until the next `selectPosition`. */
  camera: MapCamera | null;
  position: Coordinates;
  isOutsideMap: boolean;
  /** While true, `position` is the one from before the pan. */
  isPanning: boolean;
  selectPosition: SelectPosition;
  handleUserPan: () => void;
  handleCenterChange: (center: Coordinates) => void;
}

function createCamera({lat, lng}: Coordinates): MapCamera {
  return {kind: 'center', center: {lat, lng}, zoom: PIN_ZOOM};
}

/** Synchronizes the map's centre with the `lat`, `lng` and `address` of `form`. */
export function usePinPicker(form: StopForm): PinPicker {
  const language = useLanguage();
  const [lat, lng] = useWatch({control: form.control, name: ['lat', 'lng']});
  const [camera, setCamera] = useState<MapCamera | null>(
    createCamera({lat, lng}),
  );
  const [isPanning, setIsPanning] = useState(false);

  function resolveAddress(position: Coordinates): string {
    const values = form.getValues();
    return isCustomAddress(values.address, values, language)
      ? values.address
      : formatNearAddress(position, language);
  }

  function movePin(
    position: Coordinates,
    address = resolveAddress(position),
  ): void {
    form.setValue('lat', position.lat);
    form.setValue('lng', position.lng);
    form.setValue('address', address, {shouldValidate: true});
  }

  return {
    camera,
    position: {lat, lng},
    isOutsideMap: !isInsideBoundingBox({lat, lng}, MAP_METADATA.bounds),
    isPanning,
    selectPosition(position, address) {
      setIsPanning(false);
      movePin(position, address);
      setCamera(createCamera(position));
    },
    handleUserPan() {
      setIsPanning(true);
      setCamera(null);
    },
    handleCenterChange(center) {
      setIsPanning(false);
      // The map also reports the moves that `camera` caused.
      if (camera === null) {
        movePin(center);
      }
    },
  };
}
