import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACING} from '../theme/tokens';
import {Column} from '../ui/Layout';
import {IsInSheetContext} from '../ui/TextInput';
import {Touchable} from '../ui/Touchable';
import {useBottomInset} from '../ui/useBottomInset';
import {
  SHEET_HANDLE_HEIGHT,
  SheetHandle,
  useSheetProps,
} from '../ui/useSheetProps';

interface MapSheetProps {
  collapsedHeight: number | null;
  onCollapsedHeightChange: (height: number) => void;
  details?: ReactNode;
  children: ReactNode;
}

/** Expands and collapses the sheet with a press, for users who cannot drag it. */
function ToggleHandle(): ReactElement {
  const {t} = useTranslation();
  const {animatedIndex, expand, collapse} = useBottomSheet();
  return (
    <Touchable
      aria-label={t('common.map.toggleDetails')}
      hitSlop={10}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}>
      <SheetHandle />
    </Touchable>
  );
}

/** The collapsed sheet stays below the map's top bar, which holds Back and Cancel. */
function useMaxCollapsedHeight(): number {
  const topBarHeight =
    useSafeAreaInsets().top + SIZE.touchTarget + 2 * SPACING.sm;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return useWindowDimensions().height - topBarHeight - tabBarHeight;
}

export function MapSheet({
  collapsedHeight,
  onCollapsedHeightChange,
  details,
  children,
}: MapSheetProps): ReactElement {
  const sheetProps = useSheetProps();
  const sectionStyle = [
    styles.section,
    {paddingBottom: useBottomInset() + SPACING.lg},
  ];
  const maxCollapsedHeight = useMaxCollapsedHeight();
  const hasDetails = Boolean(details);
  const isExpandable = hasDetails || collapsedHeight === maxCollapsedHeight;
  // The library adds a snap point for the full content height.
  const snapPoints = useMemo(
    () =>
      isExpandable && collapsedHeight !== null ? [collapsedHeight] : undefined,
    [isExpandable, collapsedHeight],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.height > 0) {
      const height = Math.round(layout.height) + SHEET_HANDLE_HEIGHT;
      onCollapsedHeightChange(Math.min(height, maxCollapsedHeight));
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      snapPoints={snapPoints}
      handleComponent={isExpandable ? ToggleHandle : SheetHandle}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <IsInSheetContext value>
          <Column gap="md" onLayout={handleLayout} style={sectionStyle}>
            {children}
          </Column>
          {hasDetails && (
            <Column gap="md" style={sectionStyle}>
              {details}
            </Column>
          )}
        </IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: SPACING.xl},
});
