import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

const OPEN_SNAP_INDEX = 0;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

/** A press closes the sheet. While the keyboard is open it closes only the keyboard, so that typed text stays. */
export function SheetBackdrop({
  isLocked,
  ...props
}: BottomSheetBackdropProps & {isLocked: boolean}): ReactElement {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={OPEN_SNAP_INDEX}
      disappearsOnIndex={-1}
      pressBehavior={isLocked || isKeyboardVisible ? OPEN_SNAP_INDEX : 'close'}
      onPress={() => Keyboard.dismiss()}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}
