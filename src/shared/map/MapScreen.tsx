import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme/tokens';
import {useColors, useIsDarkTheme} from '../theme/useColors';
import {Column, Row} from '../ui/Layout';
import {OfflineBanner} from '../ui/OfflineBanner';
import {ScreenStatusBar} from '../ui/ScreenStatusBar';
import {MapSheet} from './MapSheet';

interface MapScreenProps {
  renderMap: (sheetHeight: number) => ReactNode;
  /** Controls that float over the top of the map, spread from start to end. */
  topBar?: ReactNode;
  /** Shown when the sheet is pulled up. */
  details?: ReactNode;
  /** The part of the sheet that is always visible. */
  children: ReactNode;
}

/** A full-screen map under a sheet. */
export function MapScreen({
  renderMap,
  topBar,
  details,
  children,
}: MapScreenProps): ReactElement {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);

  return (
    <Column isFlexible style={{backgroundColor: colors.background}}>
      <ScreenStatusBar hasDarkBackground={isDarkTheme} />
      {sheetHeight !== null && renderMap(sheetHeight)}
      <Column
        gap="sm"
        style={[styles.overlay, {paddingTop: insets.top + SPACING.sm}]}>
        {topBar ? (
          <Row gap="sm" justify="space-between" style={styles.topBar}>
            {topBar}
          </Row>
        ) : null}
        <OfflineBanner isInline />
      </Column>
      <MapSheet
        collapsedHeight={sheetHeight}
        onCollapsedHeightChange={setSheetHeight}
        details={details}>
        {children}
      </MapSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {paddingHorizontal: SPACING.lg, pointerEvents: 'box-none'},
  topBar: {pointerEvents: 'box-none'},
});
