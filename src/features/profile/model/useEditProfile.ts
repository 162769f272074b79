import {useState} from 'react';
import {object, string} from 'yup';
import type {DomainError} from '@domain/errors';
import {nameSchema} from '@domain/schemas/accounts';
import type {User} from '@domain/user';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';
import {useUserUpdate} from './useUserUpdate';

/** `PhotoButtons` validates a photo when it is picked. */
const profileSchema = object({
  name: nameSchema,
  photoUrl: string().nullable().defined(),
});

interface EditProfileState {
  form: SchemaForm<Pick<User, 'name' | 'photoUrl'>, typeof profileSchema>;
  saveProfile: () => void;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  error: DomainError | null;
}

export function useEditProfile(): EditProfileState {
  const {name, photoUrl} = useCurrentUser();
  const form = useSchemaForm(profileSchema, {name, photoUrl});
  const {saveChanges, error} = useUserUpdate();
  const [isSaved, setIsSaved] = useState(false);

  useCloseWhen(isSaved);

  return {
    form,
    saveProfile: form.handleSubmit(async values =>
      setIsSaved(await saveChanges(values)),
    ),
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
    isSaving: form.formState.isSubmitting,
    error,
  };
}
