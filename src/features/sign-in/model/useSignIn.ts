import type {DomainError} from '@domain/errors';
import {requestCodeSchema} from '@domain/schemas/accounts';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useCodeRequest} from './useCodeRequest';

const signInSchema = requestCodeSchema.pick(['phone']);

interface SignInState {
  form: SchemaForm<{phone: string}, typeof signInSchema>;
  submitPhone: () => void;
  /** Present while the number is rate limited, because its last code may still be valid. */
  enterExistingCode: (() => void) | null;
  isLoading: boolean;
  error: DomainError | null;
}

export function useSignIn(): SignInState {
  const navigation = useAppNavigation();
  const form = useSchemaForm(signInSchema, {phone: ''});
  const {requestCode, rateLimitedRequest, isLoading, error} = useCodeRequest(
    request => navigation.navigate('Code', request),
  );

  return {
    form,
    submitPhone: form.handleSubmit(({phone}) => requestCode(phone)),
    enterExistingCode:
      rateLimitedRequest &&
      (() => navigation.navigate('Code', rateLimitedRequest)),
    isLoading,
    error,
  };
}
