import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type LayoutChangeEvent} from 'react-native';
import {SPACING} from '../theme/tokens';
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
  const hasDetails = Boolean(details);
  // The library adds a snap point for the full content height.
  const snapPoints = useMemo(
    () =>
      hasDetails && collapsedHeight !== null ? [collapsedHeight] : undefined,
    [hasDetails, collapsedHeight],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.height > 0) {
      onCollapsedHeightChange(Math.round(layout.height) + SHEET_HANDLE_HEIGHT);
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      snapPoints={snapPoints}
      handleComponent={hasDetails ? ToggleHandle : SheetHandle}>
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
