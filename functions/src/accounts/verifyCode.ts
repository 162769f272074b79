import type {CallableInput, CallableResult} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {MAX_SIGN_IN_CODE_ATTEMPT_COUNT} from '@domain/limits';
import type {CallContext} from '../callable/context';
import {getCollections} from '../database/collections';
import {
  readDocuments,
  runTransaction,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {getAuthCodeRef, hashCode} from './authCode';
import {findOrCreateAuthUser} from './authUsers';
import {completeDeletion} from './completeDeletion';

function createAttemptError(failedAttemptCount: number): DomainError {
  const remainingAttemptCount =
    MAX_SIGN_IN_CODE_ATTEMPT_COUNT - failedAttemptCount;
  const message = `The code has failedAttemptCount=${failedAttemptCount}`;
  return remainingAttemptCount > 0
    ? new DomainError('CODE_INCORRECT', message, {remainingAttemptCount})
    : new DomainError('CODE_LOCKED', message);
}

/** Returns the error instead of throwing it, so that the transaction commits a failed attempt. */
async function consumeCode(
  tx: TransactionContext,
  {phone, code}: CallableInput<'verifyCode'>,
): Promise<DomainError | null> {
  const authCodeRef = getAuthCodeRef(tx.db, phone);
  const [authCode] = await readDocuments(tx, authCodeRef);
  if (!authCode?.codeHash || tx.nowMs >= authCode.codeExpiresAt) {
    return new DomainError(
      'CODE_EXPIRED',
      'The phone has no unused, unexpired code',
    );
  }
  if (authCode.failedAttemptCount >= MAX_SIGN_IN_CODE_ATTEMPT_COUNT) {
    return createAttemptError(authCode.failedAttemptCount);
  }
  if (hashCode(code, authCode.salt) !== authCode.codeHash) {
    const failedAttemptCount = authCode.failedAttemptCount + 1;
    updateDocument(tx, authCodeRef, {failedAttemptCount});
    return createAttemptError(failedAttemptCount);
  }
  updateDocument(tx, authCodeRef, {codeHash: null, resendAllowedAt: tx.nowMs});
  return null;
}

async function resolveUserId(
  context: CallContext,
  phone: string,
): Promise<string> {
  const uid = await findOrCreateAuthUser(context.auth, phone);
  const user = (await getCollections(context.db).users.doc(uid).get()).data();
  if (!user || user.deletedAt === null) {
    return uid;
  }
  // An interrupted deleteAccount call left the number attached to the deleted account.
  await completeDeletion(context, uid);
  return findOrCreateAuthUser(context.auth, phone);
}

export async function verifyCode(
  context: CallContext,
  input: CallableInput<'verifyCode'>,
): Promise<CallableResult<'verifyCode'>> {
  const error = await runTransaction(context, tx => consumeCode(tx, input));
  if (error) {
    throw error;
  }
  const uid = await resolveUserId(context, input.phone);
  return {token: await context.auth.createCustomToken(uid)};
}
