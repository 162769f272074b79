/// <reference types="vite/client" />
import {
  Map as MapLibreMap,
  Marker,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {createPortal} from 'react-dom';
import type {Coordinates} from '@domain/geo';
import type {Language} from '@domain/user';
import type {ViewSize} from '@/shared/map/cameraGeometry';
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

const ASSETS_URL = `${window.location.origin}/map`;
const CONTAINER_STYLE: CSSProperties = {position: 'absolute', inset: 0};

setWorkerUrl(workerUrl);

function usePreviewStyle(
  labelLanguage: Language,
  line: Coordinates[],
): StyleSpecification {
  const isDarkTheme = useIsDarkTheme();
  const lineColor = useColors().textPrimary;
  return useMemo(() => {
    const style = createMapStyle({
      assetsUrl: ASSETS_URL,
      labelLanguage,
      isDarkTheme,
    });
    // The two renderers depend on different versions of the style specification's types.
    return {
      ...style,
      transition: {duration: 0},
      sources: {
        ...style.sources,
        [DOTTED_LINE_SOURCE_ID]: {
          type: 'geojson',
          data: createDottedLineData(line),
        },
      },
      layers: [...style.layers, createDottedLineLayer(lineColor)],
    } as StyleSpecification;
  }, [labelLanguage, isDarkTheme, line, lineColor]);
}

function AnimatedMarker({
  map,
  position,
  element,
}: MapMarker & {map: MapLibreMap}): ReactElement {
  const {lat, lng} = useInterpolatedPosition(position);
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      subpixelPositioning: true,
    }).setLngLat([lng, lat]),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);
  useEffect(() => {
    marker.setLngLat([lng, lat]);
  }, [marker, lat, lng]);

  return createPortal(element, marker.getElement());
}

/** Keeps `data-map-idle` on the map's container current, for screenshots to wait on. */
function trackIdleState(map: MapLibreMap): void {
  for (const eventType of [
    'dataloading',
    'movestart',
    'render',
    'idle',
  ] as const) {
    map.on(eventType, () => {
      map.getContainer().dataset.mapIdle = String(eventType === 'idle');
    });
  }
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
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const style = usePreviewStyle(labelLanguage, line);
  const initialCamera = useCameraUpdates({
    camera,
    padding,
    size,
    isMapReady: map !== null,
    onUpdate: update => map?.easeTo(update),
  });

  const notifyUserPan = useEffectEvent(() => onUserPan?.());
  const notifyCenterChange = useEffectEvent(({lat, lng}: Coordinates) =>
    onCenterChange?.({lat, lng}),
  );
  const getStyle = useEffectEvent(() => style);

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const newMap = new MapLibreMap({
      container: containerRef.current,
      style: getStyle(),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.jumpTo(initialCamera);
    newMap.on('movestart', event => {
      if (event.originalEvent) {
        notifyUserPan();
      }
    });
    newMap.on('wheel', () => notifyUserPan());
    newMap.on('moveend', () => notifyCenterChange(newMap.getCenter()));
    newMap.once('style.load', () => setMap(newMap));
    trackIdleState(newMap);
    return () => newMap.remove();
  }, [initialCamera]);

  // `setStyle` applies only the differences, so an equal style causes no repaint.
  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  return (
    <div
      ref={containerRef}
      dir="ltr"
      data-map-idle="false"
      style={CONTAINER_STYLE}>
      {map &&
        markers.map(marker => (
          <AnimatedMarker key={marker.id} map={map} {...marker} />
        ))}
    </div>
  );
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  return (
    <MeasuredView>{size => <SizedMap {...props} size={size} />}</MeasuredView>
  );
}
