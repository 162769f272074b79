import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useDirection} from '../i18n/useLanguage';
import {RADIUS, SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Column, Row} from './Layout';
import {Caption, Text} from './Text';
import {TextInput, type TextInputProps} from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the screen already names the field. */
  isLabelHidden?: boolean;
  /** Lays the field out left to right in both languages, as a phone number needs. */
  isLeftToRight?: boolean;
  errorText?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FieldError({
  text,
}: {
  text: string | undefined;
}): ReactElement | null {
  return text === undefined ? null : (
    <Caption role="alert" color="accentText">
      {text}
    </Caption>
  );
}

export function TextField({
  label,
  isLabelHidden,
  isLeftToRight,
  errorText,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const isReversed = useDirection() === 'rtl' && isLeftToRight;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textPrimary : colors.outline;
  const borderColor =
    errorText === undefined ? validBorderColor : colors.accentText;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" weight="medium">
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          isReversed && styles.reversed,
          {backgroundColor: colors.card, borderColor},
          isFocused && {boxShadow: `inset 0 0 0 1px ${borderColor}`},
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isLeftToRight && styles.leftToRight,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError text={errorText} />
      {errorText === undefined && hint !== undefined && (
        <Caption>{hint}</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {paddingHorizontal: 14, borderWidth: 1, borderRadius: RADIUS.control},
  reversed: {flexDirection: 'row-reverse'},
  input: {flex: 1, minHeight: SIZE.button - 2},
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  leftToRight: {textAlign: 'left', writingDirection: 'ltr'},
});
