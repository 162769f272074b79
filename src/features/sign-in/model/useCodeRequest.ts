import {useState} from 'react';
import type {DomainError, ErrorCode} from '@domain/errors';
import {SECOND_MS} from '@domain/limits';
import {useCallable} from '@/shared/api/useCallable';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {getServerNowMs} from '@/shared/lib/serverClock';
import type {SignInRoutes} from '@/shared/navigation/accountRoutes';

type CodeRequest = SignInRoutes['Code'];

/** The resend countdown and the offline banner already report these. */
const SUPPRESSED_ERROR_CODES: ErrorCode[] = [
  'CODE_RESEND_TOO_SOON',
  'NETWORK_UNAVAILABLE',
];

interface CodeRequestState {
  requestCode: (phone: string) => Promise<void>;
  rateLimitedRequest: CodeRequest | null;
  isLoading: boolean;
  error: DomainError | null;
}

function createCodeRequest(phone: string, resendDelaySeconds = 0): CodeRequest {
  return {
    phone,
    resendAllowedAt: getServerNowMs() + resendDelaySeconds * SECOND_MS,
  };
}

/** Calls `onCodeSent` for a new code, and also for one that was sent within the resend interval. */
export function useCodeRequest(
  onCodeSent: (request: CodeRequest) => void,
): CodeRequestState {
  const language = useLanguage();
  const {call, isLoading, error} = useCallable('requestCode');
  const [rateLimitedRequest, setRateLimitedRequest] =
    useState<CodeRequest | null>(null);

  async function requestCode(phone: string): Promise<void> {
    setRateLimitedRequest(null);
    const outcome = await call({phone, language});
    if (outcome.isSuccess) {
      onCodeSent(createCodeRequest(phone, outcome.result.resendAfterSeconds));
      return;
    }
    const request = createCodeRequest(
      phone,
      outcome.error?.values.retryAfterSeconds,
    );
    if (outcome.error?.errorCode === 'CODE_RESEND_TOO_SOON') {
      onCodeSent(request);
    } else if (outcome.error?.errorCode === 'CODE_RATE_LIMITED') {
      setRateLimitedRequest(request);
    }
  }

  return {
    requestCode,
    rateLimitedRequest,
    isLoading,
    error:
      error && SUPPRESSED_ERROR_CODES.includes(error.errorCode) ? null : error,
  };
}
