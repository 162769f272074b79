import {useState} from 'react';
import type {DomainError} from '@domain/errors';
import {signInWithToken} from '@/entities/session/api/authApi';
import {useCallable} from '@/shared/api/useCallable';
import {useServices} from '@/shared/services/ServicesContext';

interface CodeVerificationState {
  verifyCode: (code: string) => Promise<void>;
  isLoading: boolean;
  error: DomainError | null;
  clearError: () => void;
}

/** Exchanges a code for a custom token, and signs in with it. */
export function useCodeVerification(phone: string): CodeVerificationState {
  const {auth} = useServices().firebase;
  const verification = useCallable('verifyCode');
  // A code works once, so the retry of a failed sign-in reuses its token.
  const [issuedToken, setIssuedToken] = useState<{
    code: string;
    token: string;
  }>();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [signInError, setSignInError] = useState<DomainError | null>(null);

  async function signIn(token: string): Promise<void> {
    setIsSigningIn(true);
    setSignInError(await signInWithToken(auth, token));
    setIsSigningIn(false);
  }

  async function verifyCode(code: string): Promise<void> {
    setSignInError(null);
    if (issuedToken?.code === code) {
      await signIn(issuedToken.token);
      return;
    }
    const outcome = await verification.call({phone, code});
    if (outcome.isSuccess) {
      setIssuedToken({code, token: outcome.result.token});
      await signIn(outcome.result.token);
    }
  }

  function clearError(): void {
    verification.clearError();
    setSignInError(null);
  }

  return {
    verifyCode,
    isLoading: verification.isLoading || isSigningIn,
    error: verification.error ?? signInError,
    clearError,
  };
}
