import type {Auth} from 'firebase-admin/auth';
import type {Role} from '@domain/user';
import type {DatabaseContext} from '../database/transaction';
import type {Providers} from '../providers';

export interface Caller {
  uid: string;
  /** The `role` custom claim. Null until `createAccount` has set it. */
  role: Role | null;
}

/** Everything that a handler takes from its environment. */
export interface CallContext extends DatabaseContext {
  auth: Auth;
  providers: Providers;
  /** Null when the request has no ID token. */
  caller: Caller | null;
}
