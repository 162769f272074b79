import isEqual from 'fast-deep-equal';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isInsideBoundingBox, type Coordinates} from '@domain/geo';
import {useLanguage} from '../i18n/useLanguage';
import {useIsOffline} from '../lib/connection';
import type {MapCamera, MapMarker} from '../services/mapView';
import {useServices} from '../services/ServicesContext';
import {SIZE, SPACING} from '../theme/tokens';
import {Badge} from '../ui/Badge';
import {IconButton} from '../ui/IconButton';
import {Column, Row} from '../ui/Layout';
import {MapAttribution} from './MapAttribution';
import {MAP_METADATA} from './mapMetadata';

const SINGLE_POINT_ZOOM = 13.5;
const MARKER_MARGIN = 40;
const NO_LINE: Coordinates[] = [];

interface FollowingMapProps {
  markers: MapMarker[];
  line?: Coordinates[];
  /** The height of the sheet that covers the bottom of the map. */
  sheetHeight: number;
}

function createCamera(points: Coordinates[]): MapCamera {
  return points.length > 1
    ? {kind: 'fit', points}
    : {
        kind: 'center',
        center: points[0] ?? MAP_METADATA.center,
        zoom: SINGLE_POINT_ZOOM,
      };
}

interface MapControlsProps {
  sheetHeight: number;
  hasUnmappedMarker: boolean;
  onFollowingChange: (isFollowing: boolean) => void;
}

/** Memoized, because the map renders on every location update. */
const MapControls = memo(function MapControls({
  sheetHeight,
  hasUnmappedMarker,
  onFollowingChange,
}: MapControlsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      gap="sm"
      align="flex-end"
      style={[styles.controls, {bottom: sheetHeight + SPACING.md}]}>
      <Column gap="xs" align="flex-start" isFlexible style={styles.labels}>
        {hasUnmappedMarker && (
          <Badge tone="caution" label={t('common.map.outside')} />
        )}
        <MapAttribution />
      </Column>
      <IconButton
        variant="floating"
        icon={LocateFixed}
        label={t('common.map.recenter')}
        onPress={() => onFollowingChange(true)}
      />
    </Row>
  );
});

/** Keeps every marker in view above the sheet until the user pans, and again after "recentre". */
export function FollowingMap({
  markers,
  line = NO_LINE,
  sheetHeight,
}: FollowingMapProps): ReactElement {
  const {MapView} = useServices();
  const language = useLanguage();
  // The top bar covers the map, and so does the offline banner under it.
  const topInset =
    useSafeAreaInsets().top +
    SIZE.touchTarget +
    (useIsOffline() ? SIZE.button : 0);
  const [isFollowing, setIsFollowing] = useState(true);

  const mappedPoints = markers
    .map(marker => marker.position)
    .filter(point => isInsideBoundingBox(point, MAP_METADATA.bounds));
  const nextCamera = createCamera(mappedPoints);
  const [camera, setCamera] = useState(nextCamera);
  if (!isEqual(camera, nextCamera)) {
    setCamera(nextCamera);
  }

  const padding = useMemo(
    () => ({
      top: topInset + MARKER_MARGIN,
      bottom: sheetHeight + MARKER_MARGIN,
      left: 2 * MARKER_MARGIN,
      right: 2 * MARKER_MARGIN,
    }),
    [topInset, sheetHeight],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={isFollowing ? camera : null}
        padding={padding}
        labelLanguage={language}
        markers={markers}
        line={line}
        onUserPan={() => setIsFollowing(false)}
      />
      <MapControls
        sheetHeight={sheetHeight}
        hasUnmappedMarker={mappedPoints.length < markers.length}
        onFollowingChange={setIsFollowing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  labels: {pointerEvents: 'none'},
});
