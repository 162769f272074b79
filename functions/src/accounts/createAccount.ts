import type {CallableInput} from '@domain/callables';
import type {DriverProfile} from '@domain/driver';
import {DomainError} from '@domain/errors';
import type {User} from '@domain/user';
import {requireActiveUser, requireCaller} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  readDocuments,
  runTransaction,
  type TransactionContext,
} from '../database/transaction';

export function writeNewUser(
  tx: TransactionContext,
  user: Pick<User, 'id' | 'role' | 'phone' | 'name' | 'language'>,
): void {
  tx.transaction.create(tx.users.doc(user.id), {
    ...user,
    photoUrl: null,
    createdAt: tx.nowMs,
    deletedAt: null,
  });
}

function writeNewDriverProfile(
  tx: TransactionContext,
  profile: Pick<DriverProfile, 'userId' | 'vehicleType' | 'plate'>,
): void {
  tx.transaction.create(tx.driverProfiles.doc(profile.userId), {
    ...profile,
    approved: false,
    rejectedAt: null,
    reviewedBy: null,
    reviewReason: null,
    online: false,
    lat: null,
    lng: null,
    lastSeen: null,
    activeOrderId: null,
    ratingSum: 0,
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: tx.nowMs,
  });
}

export async function createAccount(
  context: CallContext,
  {role, name, language, vehicleType, plate}: CallableInput<'createAccount'>,
): Promise<void> {
  const {uid} = requireCaller(context);

  const storedRole = await runTransaction(context, async tx => {
    const [existingUser] = await readDocuments(tx, tx.users.doc(uid));
    if (existingUser) {
      return requireActiveUser(existingUser).role;
    }
    const {phoneNumber: phone} = await context.auth.getUser(uid);
    if (!phone) {
      throw new DomainError(
        'PERMISSION_DENIED',
        `uid=${uid} has no verified phone number`,
      );
    }
    writeNewUser(tx, {id: uid, role, phone, name, language});
    if (role === 'driver' && vehicleType && plate) {
      writeNewDriverProfile(tx, {userId: uid, vehicleType, plate});
    } else {
      tx.transaction.create(tx.wallets.doc(uid), {
        userId: uid,
        balance: 0,
        held: 0,
        lastTxnSeq: 0,
      });
    }
    return role;
  });

  await context.auth.setCustomUserClaims(uid, {role: storedRole});
}
