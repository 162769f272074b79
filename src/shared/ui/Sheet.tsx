import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import {useCallback, useEffect, type ReactElement, type ReactNode} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Tone} from '../theme/colors';
import {SIZE, SPACING} from '../theme/tokens';
import {IconTile} from './Icon';
import {Column, Row} from './Layout';
import {OfflineBanner} from './OfflineBanner';
import {SheetBackdrop} from './SheetBackdrop';
import {Caption, Heading} from './Text';
import {IsInSheetContext} from './TextInput';
import {useSheetProps} from './useSheetProps';

interface SheetProps {
  onClose: () => void;
  /** Keeps the sheet open while its request is in flight. */
  isLocked?: boolean;
  children: ReactNode;
}

/**
 * A modal sheet that is open while it is mounted, and covers its parent. Render it
 * beside a stack screen's `Screen`, or as a route so that it also covers the tab bar.
 */
export function Sheet({
  onClose,
  isLocked = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetProps = useSheetProps();

  // The sheet rises only for the keyboard of its own fields, so another field's would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          if (!isLocked) {
            onClose();
          }
          return true;
        },
      );
      return () => subscription.remove();
    }, [isLocked, onClose]),
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} isLocked={isLocked} />
    ),
    [isLocked],
  );

  return (
    <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
      <BottomSheet
        {...sheetProps}
        enablePanDownToClose={!isLocked}
        backdropComponent={renderBackdrop}
        onClose={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            gap="md"
            style={[
              styles.content,
              {paddingBottom: insets.bottom + SPACING.md},
            ]}>
            <OfflineBanner isInline />
            <IsInSheetContext value>{children}</IsInSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function SheetHeader({
  title,
  subtitle,
  icon,
  tone,
}: SheetHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size={SIZE.touchTarget} />
      <Column isFlexible>
        <Heading aria-live="polite">{title}</Heading>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs},
});
