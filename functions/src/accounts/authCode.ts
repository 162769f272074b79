import {createHash, createHmac} from 'node:crypto';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {getCollections} from '../database/collections';
import type {AuthCode} from '../database/serverDocuments';

export function getAuthCodeRef(
  db: Firestore,
  phone: string,
): DocumentReference<AuthCode> {
  return getCollections(db).authCodes.doc(
    createHash('sha256').update(phone).digest('hex'),
  );
}

export function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}
