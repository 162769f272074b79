import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {PhotoButtons} from '@/shared/ui/PhotoButtons';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';
import {useEditProfile} from '../model/useEditProfile';

export function EditProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {name, role} = useCurrentUser();
  const {form, saveProfile, hasUnsavedChanges, isSaving, error} =
    useEditProfile();
  const {value: photoUrl, onChange: changePhoto} = useController({
    control: form.control,
    name: 'photoUrl',
  }).field;

  return (
    <>
      <Screen
        title={t('profile.edit')}
        footer={
          <>
            <ErrorNotice error={error} />
            <Button
              label={t('common.save')}
              requiresConnection
              isDisabled={!hasUnsavedChanges}
              isLoading={isSaving}
              onPress={saveProfile}
            />
          </>
        }>
        <ScrollContent>
          <Card>
            <Column gap="sm" align="center">
              <Avatar name={name} photoUrl={photoUrl} size={104} />
              {role === 'driver' && (
                <Caption isCentered>{t('profile.driverPhotoHint')}</Caption>
              )}
            </Column>
            <PhotoButtons
              kind="profile"
              hasPhoto={photoUrl !== null}
              onChange={changePhoto}
            />
          </Card>
          <Card>
            <FormTextField
              control={form.control}
              name="name"
              label={t('account.nameLabel')}
              hint={
                role === 'agent' ? undefined : t(`account.nameHint.${role}`)
              }
              autoComplete="name"
              autoCapitalize="words"
            />
          </Card>
        </ScrollContent>
      </Screen>
      <DiscardGuard hasDraft={hasUnsavedChanges} />
    </>
  );
}
