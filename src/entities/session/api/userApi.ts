import {
  onSnapshot,
  updateDoc,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type {DomainError} from '@domain/errors';
import type {User} from '@domain/user';
import {getDocumentRef} from '@/shared/api/collections';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {convertFirestoreError, type Observer} from '@/shared/api/subscriptions';
import {reportFirestoreReachability} from '@/shared/lib/connection';
import type {Unsubscribe} from '@/shared/services/deviceServices';

export type UserChanges = Partial<Pick<User, 'name' | 'photoUrl' | 'language'>>;

export function getUserRef(
  firestore: Firestore,
  userId: string,
): DocumentReference<User> {
  return getDocumentRef(firestore, 'users', userId);
}

/** Reports null until the account exists. This listener lasts the whole session, so it also reports Firestore's reachability. */
export function subscribeToOwnUser(
  reference: DocumentReference<User>,
  {onData, onError}: Observer<User | null>,
): Unsubscribe {
  const unsubscribe = onSnapshot(
    reference,
    {includeMetadataChanges: true},
    snapshot => {
      reportFirestoreReachability(!snapshot.metadata.fromCache);
      if (!snapshot.metadata.fromCache) {
        onData(snapshot.data() ?? null);
      }
    },
    error => onError(convertFirestoreError(error)),
  );
  return () => {
    unsubscribe();
    reportFirestoreReachability(true);
  };
}

/** Resolves to the error of a rejected write, or null. */
export function updateUser(
  firestore: Firestore,
  userId: string,
  changes: UserChanges,
): Promise<DomainError | null> {
  return updateDoc(getUserRef(firestore, userId), changes).then(
    () => null,
    (error: FirestoreError) => convertFirestoreError(error),
  );
}

/** Makes the ID token carry the user's role. A listener that starts without it is denied. */
export async function refreshRoleClaim(
  {auth, callFunction}: FirebaseClient,
  {role, name, language}: User,
): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  if (token?.claims.role === role) {
    return;
  }
  // For an existing account, createAccount ignores its input and sets the claim to the stored role.
  await callFunction('createAccount', {role: 'customer', name, language});
  await auth.currentUser?.getIdToken(true);
}
