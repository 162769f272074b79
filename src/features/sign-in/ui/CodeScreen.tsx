import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SIGN_IN_CODE_LENGTH} from '@domain/limits';
import {formatDisplayPhone} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useCodeEntry} from '../model/useCodeEntry';
import {CodeField} from './CodeField';
import {ResendButton} from './ResendButton';

export function CodeScreen({
  route,
  navigation,
}: ScreenProps<'Code'>): ReactElement {
  const {t} = useTranslation();
  const entry = useCodeEntry(route.params);

  return (
    <Screen
      title={t('signIn.codeTitle')}
      offlineText={t('signIn.offline')}
      footer={
        <Button
          label={t('signIn.verify')}
          requiresConnection
          isLoading={entry.isVerifying}
          isDisabled={
            entry.code.length < SIGN_IN_CODE_LENGTH || entry.isCodeRejected
          }
          onPress={entry.submitCode}
        />
      }>
      <ScrollContent>
        <Row gap="sm" justify="space-between" isWrapping>
          <Column>
            <Text color="textSecondary">{t('signIn.codeSentTo')}</Text>
            <Text variant="heading">
              {formatDisplayPhone(route.params.phone)}
            </Text>
          </Column>
          <Button
            variant="text"
            isCompact
            label={t('signIn.changeNumber')}
            onPress={navigation.goBack}
          />
        </Row>
        <CodeField
          code={entry.code}
          hasError={entry.isCodeRejected}
          onChangeText={entry.changeCode}
        />
        <ErrorNotice error={entry.error} />
        <ResendButton
          resendAllowedAt={entry.resendAllowedAt}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
        <ErrorNotice error={entry.resendError} />
      </ScrollContent>
    </Screen>
  );
}
