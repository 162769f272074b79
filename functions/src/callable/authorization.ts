import {DomainError} from '@domain/errors';
import type {Role, User} from '@domain/user';
import {getCollections} from '../database/collections';
import type {CallContext, Caller} from './context';

export interface CallerWithRole<CallerRole extends Role = Role> extends Caller {
  role: CallerRole;
}

export function requireCaller({caller}: CallContext): Caller {
  if (!caller) {
    throw new DomainError('UNAUTHENTICATED', 'The request has no ID token');
  }
  return caller;
}

export function requireRole<AllowedRole extends Role>(
  context: CallContext,
  ...allowedRoles: AllowedRole[]
): CallerWithRole<AllowedRole> {
  const caller = requireCaller(context);
  const role = allowedRoles.find(allowedRole => allowedRole === caller.role);
  if (!role) {
    throw new DomainError(
      'PERMISSION_DENIED',
      `role=${caller.role} is not in allowedRoles=${allowedRoles.join()}`,
    );
  }
  return {uid: caller.uid, role};
}

/** Checks the caller's user document, because an ID token outlives the deletion of its account. */
export function requireActiveUser(user: User | undefined): User {
  if (!user || user.deletedAt !== null) {
    throw new DomainError(
      'ACCOUNT_DELETED',
      "The caller's user document is missing or has deletedAt set",
    );
  }
  return user;
}

/** Returns the id of the calling agent. */
export async function requireAgentId(context: CallContext): Promise<string> {
  const {uid} = requireRole(context, 'agent');
  const snapshot = await getCollections(context.db).users.doc(uid).get();
  return requireActiveUser(snapshot.data()).id;
}

export function assertOwner(callerId: string, ownerId: string | null): void {
  if (callerId !== ownerId) {
    throw new DomainError(
      'PERMISSION_DENIED',
      `callerId=${callerId} has no access to the requested document`,
    );
  }
}

/** Checks the target of an agent's action. ACCOUNT_DELETED is reserved for the caller's own account. */
export function assertAccountExists(
  user: User | undefined,
  userId: string,
): void {
  if (!user || user.deletedAt !== null) {
    throw new DomainError(
      'NOT_FOUND',
      `userId=${userId} is unknown or deleted`,
    );
  }
}
