import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDisplayPhone} from '@/shared/i18n/format';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Caption, Heading} from '@/shared/ui/Text';
import {useNewAccount} from '../model/useNewAccount';
import {RoleCards} from './RoleCards';
import {VehicleFields} from './VehicleFields';

export function NewAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, phone, createAccount, signOut, isLoading, error} =
    useNewAccount();
  const {control} = form;
  const {value: role, onChange: changeRole} = useController({
    control,
    name: 'role',
  }).field;

  return (
    <Screen
      title={t('account.title')}
      hasBackButton={false}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('account.create')}
            requiresConnection
            isLoading={isLoading}
            onPress={createAccount}
          />
        </>
      }>
      <ScrollContent>
        <Heading>{t('account.roleTitle')}</Heading>
        <RoleCards value={role} onChange={changeRole} />
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('account.nameLabel')}
            hint={t(`account.nameHint.${role}`)}
            autoComplete="name"
            autoCapitalize="words"
          />
        </Card>
        {role === 'driver' && <VehicleFields control={control} />}
        <Column align="center">
          <Caption isCentered>
            {t('account.signedInAs', {phone: formatDisplayPhone(phone)})}
          </Caption>
          <Button
            variant="text"
            isCompact
            label={t('account.useAnotherNumber')}
            isDisabled={isLoading}
            onPress={signOut}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
