import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {Wordmark} from '@/shared/ui/Wordmark';

/** Continues the native splash screen until the session is known. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const error = useSessionStore(state => state.error);

  return (
    <Column
      isFlexible
      style={[styles.screen, {backgroundColor: colors.header}]}>
      <Column isFlexible />
      <Wordmark />
      <Column gap="lg" isFlexible>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onAccent}
        />
        <OfflineBanner isInline />
        <ErrorNotice error={error} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: {padding: SPACING.lg},
});
