import {GrpcStatus} from 'firebase-admin/firestore';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {DomainError, type ErrorCode, type ErrorDetails} from '@domain/errors';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  INVALID_ARGUMENT: 'invalid-argument',
  UNAUTHENTICATED: 'unauthenticated',
  PERMISSION_DENIED: 'permission-denied',
  NOT_FOUND: 'not-found',
  TRANSACTION_ABORTED: 'aborted',
  INTERNAL: 'internal',
  CODE_RESEND_TOO_SOON: 'resource-exhausted',
  CODE_RATE_LIMITED: 'resource-exhausted',
};

export function convertToDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if ((error as {code?: unknown} | null)?.code === GrpcStatus.ABORTED) {
    return new DomainError(
      'TRANSACTION_ABORTED',
      'The transaction was aborted by contention and can be retried',
    );
  }
  logger.error('Unhandled error in a callable', error);
  return new DomainError('INTERNAL', 'Internal error');
}

/** Every failure gets `details.errorCode`: the app reads an error without it as an unreachable server. */
export function convertToHttpsError(error: unknown): HttpsError {
  const {errorCode, message, values} = convertToDomainError(error);
  const details: ErrorDetails = {errorCode, ...values};
  return new HttpsError(
    STATUS_BY_ERROR_CODE[errorCode] ?? 'failed-precondition',
    message,
    details,
  );
}
