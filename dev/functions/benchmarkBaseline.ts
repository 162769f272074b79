import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '@domain/callables';

/** The smallest transactional callable: it reads and renames the caller. The benchmark compares the real ones with it. */
export const benchmarkBaseline = onCall<{name: string}>(
  {region: FUNCTIONS_REGION},
  ({auth, data}) =>
    getFirestore().runTransaction(async transaction => {
      const snapshot = await transaction.get(
        getFirestore().doc(`users/${auth?.uid}`),
      );
      transaction.update(snapshot.ref, {name: data.name});
    }),
);
