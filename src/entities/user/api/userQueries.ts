import {
  limit,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {User} from '@domain/user';
import {getCollectionRef} from '@/shared/api/collections';

export function createUserByPhoneQuery(
  firestore: Firestore,
  e164Phone: string,
): Query<User> {
  return query(
    getCollectionRef<User>(firestore, 'users'),
    where('phone', '==', e164Phone),
    limit(1),
  );
}
