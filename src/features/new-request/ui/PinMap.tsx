import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Coordinates} from '@domain/geo';
import type {StopKind} from '@domain/order';
import {useMappedPosition} from '@/entities/position/model/mappedPosition';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {MapAttribution} from '@/shared/map/MapAttribution';
import {UserMarker} from '@/shared/map/markers';
import {useServices} from '@/shared/services/ServicesContext';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Badge} from '@/shared/ui/Badge';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {StopNumber} from '@/shared/ui/StopNumber';
import type {PinPicker} from '../model/usePinPicker';

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
const NO_LINE: Coordinates[] = [];

interface PinMapProps {
  picker: PinPicker;
  kind: StopKind;
  seq: number;
}

/** A draggable map under a fixed pin, whose tip is at the map's centre. */
export function PinMap({picker, kind, seq}: PinMapProps): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const colors = useColors();
  const language = useLanguage();
  const userPosition = useMappedPosition();

  return (
    <>
      <MapView
        camera={picker.camera}
        padding={NO_PADDING}
        labelLanguage={language}
        markers={
          userPosition
            ? [{id: 'user', position: userPosition, element: <UserMarker />}]
            : []
        }
        line={NO_LINE}
        onUserPan={picker.handleUserPan}
        onCenterChange={picker.handleCenterChange}
      />
      <Column aria-hidden align="center" style={styles.pin}>
        <StopNumber seq={seq} kind={kind} isOnMap />
        <View style={[styles.pinStem, {backgroundColor: colors.textPrimary}]} />
      </Column>
      <Column
        justify="space-between"
        style={[StyleSheet.absoluteFill, styles.labels]}>
        {picker.isOutsideMap ? (
          <Notice
            tone="caution"
            icon={MapPinOff}
            text={t('stopEditor.pinOutside')}
          />
        ) : (
          <Column align="center">
            <Badge tone="info" label={t('stopEditor.pinHint')} />
          </Column>
        )}
        <MapAttribution />
      </Column>
      {userPosition && (
        <View style={styles.locateButton}>
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('stopEditor.myLocation')}
            onPress={() => picker.selectPosition(userPosition)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: '50%',
    pointerEvents: 'none',
  },
  pinStem: {width: 3, height: 16, marginTop: -2, borderRadius: RADIUS.full},
  labels: {padding: SPACING.sm, pointerEvents: 'none'},
  locateButton: {position: 'absolute', end: SPACING.lg, bottom: SPACING.md},
});
