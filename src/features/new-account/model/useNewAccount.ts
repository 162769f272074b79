import {useState} from 'react';
import type {VehicleType} from '@domain/driver';
import type {DomainError} from '@domain/errors';
import {createAccountSchema} from '@domain/schemas/accounts';
import type {SelectableRole} from '@domain/user';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {useCallable} from '@/shared/api/useCallable';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';

interface NewAccountValues {
  role: SelectableRole;
  name: string;
  vehicleType: VehicleType;
  plate: string;
}

/** A customer's hidden vehicle fields are neither validated nor sent. */
const newAccountSchema = createAccountSchema
  .omit(['language'])
  .transform((values: NewAccountValues) =>
    values.role === 'driver' ? values : {role: values.role, name: values.name},
  );

export type NewAccountForm = SchemaForm<
  NewAccountValues,
  typeof newAccountSchema
>;

interface NewAccountState {
  form: NewAccountForm;
  phone: string;
  createAccount: () => void;
  signOut: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

const DEFAULT_VALUES: NewAccountValues = {
  role: 'customer',
  name: '',
  vehicleType: 'motorbike',
  plate: '',
};

export function useNewAccount(): NewAccountState {
  const {auth} = useServices().firebase;
  const language = useLanguage();
  const form = useSchemaForm(newAccountSchema, DEFAULT_VALUES);
  const {call, isLoading, error} = useCallable('createAccount');
  const sessionError = useSessionStore(state => state.error);
  const [isCreated, setIsCreated] = useState(false);

  return {
    form,
    phone: auth.currentUser?.phoneNumber ?? '',
    createAccount: form.handleSubmit(async values => {
      const {isSuccess} = await call({...values, language});
      setIsCreated(isSuccess);
    }),
    signOut: () => auth.signOut(),
    // After the call, the session listener replaces this screen once the ID token carries the role.
    isLoading: isLoading || (isCreated && !sessionError),
    error: error ?? sessionError,
  };
}
