import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {createShadow, RADIUS, SIZE} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Row} from '../ui/Layout';

/** A rounded label that floats over the map. */
export function MapPill({children}: {children: ReactNode}): ReactElement {
  const colors = useColors();
  return (
    <Row
      gap="sm"
      style={[
        styles.pill,
        createShadow(colors),
        {backgroundColor: colors.card},
      ]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
  },
});
