import type {User} from '@domain/user';
import {getDocumentRef, useFirestore} from '@/shared/api/collections';
import {useLiveDocument, type LiveData} from '@/shared/api/liveData';

/** Another user's account, which only an agent can read. */
export function useUser(userId: string): LiveData<User> {
  return useLiveDocument(getDocumentRef<User>(useFirestore(), 'users', userId));
}
