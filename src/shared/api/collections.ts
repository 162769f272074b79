import {
  collection,
  doc,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase/firestore';
import {convertTimestampsToMillis} from '@domain/timestamps';
import {useServices} from '../services/ServicesContext';

/** One shared instance, because `queryEqual` and `refEqual` compare converters by identity. */
const MILLISECONDS_CONVERTER: FirestoreDataConverter<unknown> = {
  toFirestore: (model: unknown) => model as DocumentData,
  fromFirestore: snapshot =>
    convertTimestampsToMillis(snapshot.data({serverTimestamps: 'estimate'})),
};

export function useFirestore(): Firestore {
  return useServices().firebase.firestore;
}

export function getCollectionRef<Model>(
  firestore: Firestore,
  path: string,
): CollectionReference<Model> {
  return collection(firestore, path).withConverter(
    MILLISECONDS_CONVERTER as FirestoreDataConverter<Model>,
  );
}

export function getDocumentRef<Model>(
  firestore: Firestore,
  collectionPath: string,
  id: string,
): DocumentReference<Model> {
  return doc(getCollectionRef<Model>(firestore, collectionPath), id);
}

/** A random Firestore id, for idempotency keys and message ids. It makes no request. */
export function generateId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}
