import {createHash} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import type {CallableName} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {getCollections} from '../database/collections';
import type {IdempotencyRecord} from '../database/serverDocuments';
import type {TransactionContext} from '../database/transaction';
import {requireCaller} from './authorization';
import type {CallContext} from './context';

export const REQUEST_ID_LENGTH = 24;

export interface IdempotentRequest {
  /** The same for every repeat. The ids of the documents that the call creates derive from it. */
  id: string;
  inputHash: string;
  recordRef: DocumentReference<IdempotencyRecord>;
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;
}

function hashJson(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value, sortObjectKeys))
    .digest('hex');
}

/** Scopes the key to its caller and callable, so that nobody can collide with another user's key. */
export function createIdempotentRequest(
  context: CallContext,
  name: CallableName,
  input: {idempotencyKey: string},
): IdempotentRequest {
  const {uid} = requireCaller(context);
  const id = hashJson([name, uid, input.idempotencyKey]).slice(
    0,
    REQUEST_ID_LENGTH,
  );
  return {
    id,
    inputHash: hashJson(input),
    recordRef: getCollections(context.db).idempotencyRecords.doc(id),
  };
}

/** Writes the record of a first call. `record` is the transaction's read of `request.recordRef`. */
export function registerRequest(
  {transaction, nowMs}: TransactionContext,
  {id, inputHash, recordRef}: IdempotentRequest,
  record: IdempotencyRecord | undefined,
): {isRepeat: boolean} {
  if (!record) {
    transaction.create(recordRef, {inputHash, createdAt: nowMs});
    return {isRepeat: false};
  }
  if (record.inputHash !== inputHash) {
    throw new DomainError(
      'IDEMPOTENCY_KEY_CONFLICT',
      `The idempotencyKey of requestId=${id} was first used with different input`,
    );
  }
  return {isRepeat: true};
}
