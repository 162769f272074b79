import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, type NativeSyntheticEvent} from 'react-native';
import {
  toLngLat,
  type LngLat,
  type ViewSize,
} from '@/shared/map/cameraGeometry';
import {
  createDottedLineData,
  createDottedLineLayer,
  DOTTED_LINE_SOURCE_ID,
} from '@/shared/map/dottedLine';
import {MAX_ZOOM, MIN_ZOOM} from '@/shared/map/mapConstants';
import {createMapStyle} from '@/shared/map/mapStyle';
import {MeasuredView} from '@/shared/map/MeasuredView';
import {useCameraUpdates} from '@/shared/map/useCameraUpdates';
import {useInterpolatedPosition} from '@/shared/map/useInterpolatedPosition';
import type {MapMarker, MapViewProps} from '@/shared/services/mapView';
import {useColors, useIsDarkTheme} from '@/shared/theme/useColors';

/** `map/generated/map` in the Android assets and in the iOS bundle. */
const ASSETS_URL = 'asset://map';

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

function AnimatedMarker({id, position, element}: MapMarker): ReactElement {
  const lngLat = toLngLat(useInterpolatedPosition(position));
  return (
    <Marker id={id} lngLat={lngLat}>
      {element}
    </Marker>
  );
}

function SizedMap({
  size,
  camera,
  padding,
  labelLanguage,
  markers,
  line,
  onUserPan,
  onCenterChange,
}: MapViewProps & {size: ViewSize}): ReactElement {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const cameraRef = useRef<CameraRef>(null);
  const centerRef = useRef<LngLat>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const mapStyle = useMemo(
    () => createMapStyle({assetsUrl: ASSETS_URL, labelLanguage, isDarkTheme}),
    [labelLanguage, isDarkTheme],
  );
  const initialCamera = useCameraUpdates({
    camera,
    padding,
    size,
    isMapReady,
    onUpdate: update => {
      // Android applies padding only together with a centre.
      const center = update.center ?? centerRef.current;
      if (center) {
        cameraRef.current?.easeTo({...update, center});
      }
    },
  });

  function handleRegionWillChange({nativeEvent}: RegionEvent): void {
    if (nativeEvent.userInteraction) {
      onUserPan?.();
    }
  }

  function handleRegionDidChange({nativeEvent}: RegionEvent): void {
    const [lng, lat] = nativeEvent.center;
    centerRef.current = nativeEvent.center;
    onCenterChange?.({lat, lng});
  }

  return (
    <MapLibreMap
      style={styles.map}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and the opacity of screen transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsMapReady(true)}
      onRegionWillChange={handleRegionWillChange}
      onRegionDidChange={handleRegionDidChange}>
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <GeoJSONSource
        id={DOTTED_LINE_SOURCE_ID}
        data={createDottedLineData(line)}>
        <Layer {...createDottedLineLayer(colors.textPrimary)} />
      </GeoJSONSource>
      {markers.map(marker => (
        <AnimatedMarker key={marker.id} {...marker} />
      ))}
    </MapLibreMap>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  return (
    <MeasuredView>{size => <SizedMap {...props} size={size} />}</MeasuredView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, direction: 'ltr'},
});
