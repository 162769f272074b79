import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Header} from './Header';
import {Column} from './Layout';
import {OfflineBanner} from './OfflineBanner';
import {useBottomInset, useIsTabScreen} from './useBottomInset';

interface ScreenProps {
  title: string;
  /** Defaults to true, except on a tab screen. */
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** Shown under the title, on the header's colour. */
  headerContent?: ReactNode;
  offlineText?: string;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Usually one `ScrollContent` or `PagedList`. */
  children: ReactNode;
}

export function Screen({
  title,
  hasBackButton,
  headerAction,
  headerContent,
  offlineText,
  footer,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const showsBackButton = hasBackButton ?? !isTabScreen;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <Header
        title={title}
        action={headerAction}
        onBack={showsBackButton ? navigation.goBack : undefined}>
        {headerContent}
      </Header>
      <OfflineBanner text={offlineText} />
      <Column isFlexible style={!footer && {paddingBottom: bottomInset}}>
        {children}
      </Column>
      {footer ? (
        <Column
          gap="sm"
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset + SPACING.md,
              backgroundColor: colors.card,
              borderColor: colors.outline,
            },
          ]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body, with the standard gutter and gap. */
export function ScrollContent({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg},
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
