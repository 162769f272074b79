import type {User} from '@domain/user';
import type {CallContext} from '../callable/context';
import {readDocuments, runTransaction} from '../database/transaction';
import {findOrCreateAuthUser} from './authUsers';
import {writeNewUser} from './createAccount';

/**
 * Creates an agent's account and returns its uid. No callable exposes it. The number of a customer
 * or a driver is refused, because a role change would orphan their wallet and orders.
 */
export async function grantAgentRole(
  context: Pick<CallContext, 'db' | 'auth' | 'nowMs'>,
  {phone, name}: Pick<User, 'phone' | 'name'>,
): Promise<string> {
  const uid = await findOrCreateAuthUser(context.auth, phone);
  await runTransaction(context, async tx => {
    const [user] = await readDocuments(tx, tx.users.doc(uid));
    if (!user) {
      writeNewUser(tx, {id: uid, role: 'agent', phone, name, language: 'ar'});
    } else if (user.role !== 'agent') {
      throw new Error(
        `phone=${phone} belongs to an account with role=${user.role}; use another number or delete that account`,
      );
    }
  });
  await context.auth.setCustomUserClaims(uid, {role: 'agent'});
  return uid;
}
