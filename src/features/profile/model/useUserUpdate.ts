import {useState} from 'react';
import type {DomainError} from '@domain/errors';
import {updateUser, type UserChanges} from '@/entities/session/api/userApi';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useFirestore} from '@/shared/api/collections';

interface UserUpdateState {
  /** Resolves to whether the server accepted the write. */
  saveChanges: (changes: UserChanges) => Promise<boolean>;
  error: DomainError | null;
}

/** The session listener shows a change at once, before the server confirms it. */
export function useUserUpdate(): UserUpdateState {
  const firestore = useFirestore();
  const {id} = useCurrentUser();
  const [error, setError] = useState<DomainError | null>(null);

  async function saveChanges(changes: UserChanges): Promise<boolean> {
    setError(null);
    const writeError = await updateUser(firestore, id, changes);
    setError(writeError);
    return writeError === null;
  }

  return {saveChanges, error};
}
