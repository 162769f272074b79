import {
  AuthErrorCodes,
  signInWithCustomToken,
  type Auth,
  type AuthError,
} from 'firebase/auth';
import {DomainError} from '@domain/errors';

/** Resolves to the error of a failed sign-in, or null. */
export function signInWithToken(
  auth: Auth,
  customToken: string,
): Promise<DomainError | null> {
  return signInWithCustomToken(auth, customToken).then(
    () => null,
    ({code, message}: AuthError) =>
      new DomainError(
        code === AuthErrorCodes.NETWORK_REQUEST_FAILED
          ? 'NETWORK_UNAVAILABLE'
          : 'INTERNAL',
        message,
      ),
  );
}
