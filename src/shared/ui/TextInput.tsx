import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import {useDirection} from '../i18n/useLanguage';
import {FONT_FAMILY, MAX_FONT_SCALE} from '../theme/tokens';
import {useColors} from '../theme/useColors';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** True inside a bottom sheet, which follows the keyboard only for its own input component. */
export const IsInSheetContext = createContext(false);

/** A text input with the app's font and no frame. Forms use `TextField`. */
export function TextInput({style, ...props}: TextInputProps): ReactElement {
  const colors = useColors();
  // Unlike Text, a text input takes `left` and `right` literally.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      style={[styles.input, {color: colors.textPrimary, textAlign}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
