import type {
  BottomSheetBackgroundProps,
  BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createShadow, RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';

export const SHEET_HANDLE_HEIGHT = 24;

// The library's own handle and background announce themselves in English, so these replace them.

export function SheetHandle(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, {backgroundColor: colors.outline}]} />
    </View>
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        createShadow(colors),
        {backgroundColor: colors.card},
      ]}
    />
  );
}

/** The appearance and keyboard behaviour that `Sheet` and `MapSheet` share. */
export function useSheetProps(): Partial<BottomSheetProps> {
  const insets = useSafeAreaInsets();
  return {
    accessible: false,
    accessibilityRole: 'none',
    accessibilityLabel: null,
    topInset: insets.top + SPACING.sm,
    keyboardBlurBehavior: 'restore',
    enableBlurKeyboardOnGesture: true,
    handleComponent: SheetHandle,
    backgroundComponent: SheetBackground,
  };
}

const styles = StyleSheet.create({
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {width: 56, height: 5, borderRadius: RADIUS.full},
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
