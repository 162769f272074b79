import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type FirestoreDataConverter,
} from 'firebase-admin/firestore';
import {convertTimestampsToMillis} from '@domain/timestamps';

const TIME_FIELD_PATTERN = /At$|^lastSeen$/;

function convertField(key: string, value: unknown): unknown {
  if (typeof value === 'number' && TIME_FIELD_PATTERN.test(key)) {
    return Timestamp.fromMillis(value);
  }
  if (
    typeof value !== 'object' ||
    value === null ||
    value instanceof FieldValue ||
    value instanceof Timestamp
  ) {
    return value;
  }
  return Array.isArray(value)
    ? value.map(element => convertField(key, element))
    : convertMillisToTimestamps(value);
}

/** Replaces the epoch milliseconds of every field named `…At` or `lastSeen` with a Timestamp. */
export function convertMillisToTimestamps(data: object): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, convertField(key, value)]),
  );
}

export function createConverter<
  Data extends object,
>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: convertMillisToTimestamps,
    fromFirestore: snapshot =>
      convertTimestampsToMillis(snapshot.data()) as Data,
  };
}
