import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {DomainError} from '@domain/errors';
import {getCollections, type Collections} from './collections';
import {convertMillisToTimestamps} from './converter';

export interface DatabaseContext {
  db: Firestore;
  nowMs: number;
}

export interface TransactionContext extends DatabaseContext, Collections {
  transaction: Transaction;
}

export function runTransaction<Result>(
  {db, nowMs}: DatabaseContext,
  callback: (tx: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(transaction =>
    callback({db, nowMs, transaction, ...getCollections(db)}),
  );
}

/** Reads and locks the documents in one round trip. A missing document is `undefined`. */
export async function readDocuments<Documents extends unknown[]>(
  {transaction}: TransactionContext,
  ...refs: {[Index in keyof Documents]: DocumentReference<Documents[Index]>}
): Promise<Partial<Documents>> {
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  return snapshots.map(snapshot => snapshot.data()) as Partial<Documents>;
}

/** Use this instead of `transaction.update`, which bypasses the reference's converter. */
export function updateDocument<Data extends object>(
  {transaction}: TransactionContext,
  ref: DocumentReference<Data>,
  changes: NoInfer<Partial<Data>>,
): void {
  transaction.update(ref, convertMillisToTimestamps(changes));
}

export function assertFound<Data>(
  data: Data | undefined,
  description: string,
): asserts data is Data {
  if (data === undefined) {
    throw new DomainError('NOT_FOUND', `No document for ${description}`);
  }
}
