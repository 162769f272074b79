import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIGN_IN_CODE_LENGTH} from '@domain/limits';
import {useDirection} from '@/shared/i18n/useLanguage';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {TextInput} from '@/shared/ui/TextInput';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the boxes, so that SMS autofill, paste and screen readers see a single field. */
export function CodeField({
  code,
  hasError,
  onChangeText,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isReversed = useDirection() === 'rtl';
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row
        aria-hidden
        gap="sm"
        align="stretch"
        style={isReversed && styles.reversed}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <Column
            key={index}
            isFlexible
            align="center"
            justify="center"
            style={[
              styles.box,
              {
                backgroundColor: colors.card,
                borderColor: hasError ? colors.accentText : colors.outline,
              },
              isFocused &&
                index === code.length && {borderColor: colors.textPrimary},
            ]}>
            <Text variant="title">{code[index]}</Text>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reversed: {flexDirection: 'row-reverse'},
  box: {minHeight: 60, borderWidth: 2, borderRadius: RADIUS.control},
  // iOS ignores touches below an opacity of 0.01. The tiny font puts the caret last wherever the tap lands.
  input: {opacity: 0.02, fontSize: 1, textAlign: 'left'},
});
