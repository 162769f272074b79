import {randomInt, randomUUID} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type {CallableInput, CallableResult} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {
  HOUR_MS,
  MAX_SIGN_IN_CODES_PER_HOUR,
  SECOND_MS,
  SIGN_IN_CODE_EXPIRY_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
} from '@domain/limits';
import type {Language} from '@domain/user';
import type {CallContext} from '../callable/context';
import type {AuthCode} from '../database/serverDocuments';
import {readDocuments, runTransaction} from '../database/transaction';
import {requireProvider} from '../providers';
import {getAuthCodeRef, hashCode} from './authCode';

const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  ar: code => `رمز الدخول إلى بكام: ${code}. لا تشاركه مع أحد.`,
  en: code => `Your Bikam code is ${code}. Do not share it with anyone.`,
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function assertSendAllowed(
  sends: AuthCode['sends'],
  resendAllowedAt: number,
  nowMs: number,
): void {
  const limitingSend = sends.at(-MAX_SIGN_IN_CODES_PER_HOUR);
  const allowedAt = Math.max(
    resendAllowedAt,
    limitingSend ? limitingSend.sentAt + HOUR_MS : 0,
  );
  if (nowMs < allowedAt) {
    const retryAfterSeconds = Math.ceil((allowedAt - nowMs) / SECOND_MS);
    throw new DomainError(
      limitingSend ? 'CODE_RATE_LIMITED' : 'CODE_RESEND_TOO_SOON',
      `The next code can be sent in retryAfterSeconds=${retryAfterSeconds}`,
      {retryAfterSeconds},
    );
  }
}

export async function requestCode(
  context: CallContext,
  {phone, language = 'ar'}: CallableInput<'requestCode'>,
): Promise<CallableResult<'requestCode'>> {
  const {db, nowMs, providers} = context;
  const smsSender = requireProvider(providers, 'smsSender');
  const authCodeRef = getAuthCodeRef(db, phone);
  const code = generateCode();
  const salt = randomUUID();

  await runTransaction(context, async tx => {
    const [previous] = await readDocuments(tx, authCodeRef);
    const sends = (previous?.sends ?? []).filter(
      ({sentAt}) => nowMs - sentAt < HOUR_MS,
    );
    assertSendAllowed(sends, previous?.resendAllowedAt ?? 0, nowMs);
    tx.transaction.set(authCodeRef, {
      codeHash: hashCode(code, salt),
      salt,
      codeExpiresAt: nowMs + SIGN_IN_CODE_EXPIRY_MS,
      failedAttemptCount: 0,
      resendAllowedAt: nowMs + SIGN_IN_CODE_RESEND_INTERVAL_MS,
      sends: [...sends, {sentAt: nowMs}],
      expiresAt: nowMs + HOUR_MS,
    });
  });

  try {
    await smsSender.sendSms(phone, SMS_TEMPLATES[language](code));
  } catch (error) {
    logger.error('smsSender.sendSms failed', error);
    // The user can retry at once. The attempt still counts towards the hourly limit.
    await authCodeRef.set({resendAllowedAt: nowMs}, {merge: true});
    throw new DomainError('SMS_DELIVERY_FAILED', 'smsSender.sendSms failed');
  }
  return {resendAfterSeconds: SIGN_IN_CODE_RESEND_INTERVAL_MS / SECOND_MS};
}
