import type {ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column} from '@/shared/ui/Layout';
import {ScreenStatusBar} from '@/shared/ui/ScreenStatusBar';
import {BrandPanel} from './BrandPanel';
import {LanguageButton} from './LanguageButton';
import {PhoneForm} from './PhoneForm';

export function SignInScreen(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, {backgroundColor: colors.card}]}>
      <ScreenStatusBar hasDarkBackground />
      <Column
        isFlexible
        style={{paddingTop: insets.top, backgroundColor: colors.header}}>
        <BrandPanel />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.form, {backgroundColor: colors.card}]}
          contentContainerStyle={[
            styles.formContent,
            {paddingBottom: insets.bottom + SPACING.md},
          ]}>
          <PhoneForm />
          <Column align="center">
            <LanguageButton />
          </Column>
        </ScrollView>
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  form: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet},
  formContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
  },
});
