import type {DomainError} from '@domain/errors';
import {MAX_UNFINISHED_ORDER_COUNT, SECOND_MS} from '@domain/limits';
import {decodeFieldError} from '@domain/schemas/fieldErrors';
import {formatCountdown, formatEgp} from './format';
import {i18n} from './i18n';

export function translateError({errorCode, values}: DomainError): string {
  return i18n.t(`errors.${errorCode}`, {
    amount: formatEgp(values.maxAmount ?? values.fee ?? values.cashAmount ?? 0),
    time: formatCountdown((values.retryAfterSeconds ?? 0) * SECOND_MS),
    attemptCount: values.remainingAttemptCount,
    orderLimit: MAX_UNFINISHED_ORDER_COUNT,
  });
}

/** Translates the message of a failed domain schema. */
export function translateFieldError(
  message: string | undefined,
): string | undefined {
  if (message === undefined) {
    return undefined;
  }
  const {code, limit} = decodeFieldError(message);
  return i18n.t(`fieldErrors.${code}`, {limit, amount: formatEgp(limit)});
}
