import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIGN_IN_CODE_LENGTH} from '@domain/limits';
import {isolateLeftToRight} from '@/shared/i18n/format';
import {FONT_FAMILY} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {Heading, Text} from '@/shared/ui/Text';
import {useSignIn} from '../model/useSignIn';

export function PhoneForm(): ReactElement {
  const {t} = useTranslation();
  const {form, submitPhone, enterExistingCode, isLoading, error} = useSignIn();

  return (
    <Column gap="md">
      <Column>
        <Heading variant="title">{t('signIn.phoneTitle')}</Heading>
        <Text color="textSecondary">
          {t('signIn.phoneBody', {digitCount: SIGN_IN_CODE_LENGTH})}
        </Text>
      </Column>
      <OfflineBanner isInline text={t('signIn.offline')} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('signIn.phoneLabel')}
        isLabelHidden
        isLeftToRight
        inputMode="tel"
        autoComplete="tel"
        placeholder="01X XXXX XXXX"
        onSubmitEditing={submitPhone}
        leading={
          <Text variant="heading" weight="medium" color="textSecondary">
            {isolateLeftToRight('+20')}
          </Text>
        }
        style={styles.input}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('signIn.sendCode')}
        requiresConnection
        isLoading={isLoading}
        onPress={submitPhone}
      />
      {enterExistingCode && (
        <Button
          variant="text"
          isCompact
          label={t('signIn.enterExistingCode')}
          onPress={enterExistingCode}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {fontFamily: FONT_FAMILY.medium, fontSize: 18},
});
