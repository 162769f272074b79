import {useState} from 'react';
import type {DomainError, ErrorCode} from '@domain/errors';
import {SIGN_IN_CODE_LENGTH} from '@domain/limits';
import type {SignInRoutes} from '@/shared/navigation/accountRoutes';
import {parseCodeInput} from './parseCodeInput';
import {useCodeRequest} from './useCodeRequest';
import {useCodeVerification} from './useCodeVerification';

const REJECTION_ERROR_CODES: ErrorCode[] = [
  'CODE_INCORRECT',
  'CODE_EXPIRED',
  'CODE_LOCKED',
];

interface CodeEntryState {
  code: string;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  isVerifying: boolean;
  /** Submitting the same code again cannot succeed. */
  isCodeRejected: boolean;
  resendCode: () => void;
  resendAllowedAt: number;
  isResending: boolean;
  error: DomainError | null;
  resendError: DomainError | null;
}

export function useCodeEntry(request: SignInRoutes['Code']): CodeEntryState {
  const [code, setCode] = useState('');
  const [latestRequest, setLatestRequest] = useState(request);
  const verification = useCodeVerification(request.phone);
  const resend = useCodeRequest(newRequest => {
    setLatestRequest(newRequest);
    setCode('');
    verification.clearError();
  });

  function changeCode(text: string): void {
    const newCode = parseCodeInput(text, code);
    if (verification.isLoading || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.verifyCode(newCode);
    }
  }

  return {
    code,
    changeCode,
    submitCode: () => verification.verifyCode(code),
    isVerifying: verification.isLoading,
    isCodeRejected:
      verification.error !== null &&
      REJECTION_ERROR_CODES.includes(verification.error.errorCode),
    resendCode: () => resend.requestCode(request.phone),
    resendAllowedAt: (resend.rateLimitedRequest ?? latestRequest)
      .resendAllowedAt,
    isResending: resend.isLoading,
    error: verification.error,
    resendError: resend.error,
  };
}
