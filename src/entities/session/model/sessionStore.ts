import type {DomainError} from '@domain/errors';
import type {User} from '@domain/user';
import {createUserStore} from '@/shared/lib/userStore';

interface SessionState {
  /** Undefined while loading, and null for a signed-in number that has no account yet. */
  user: User | null | undefined;
  error: DomainError | null;
}

export const useSessionStore = createUserStore<SessionState>(
  'session',
  {user: undefined, error: null},
  ({user}) => ({user}),
);

/** The signed-in user. Only components under a role's navigator may call it. */
export function useCurrentUser(): User {
  const user = useSessionStore(state => state.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user with an account');
  }
  return user;
}
