import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '@domain/callables';

/** The benchmark's baseline: a transaction that reads and writes one document, which its caller can listen to. */
export const benchmarkBaseline = onCall<{orderId: string}>(
  {region: FUNCTIONS_REGION},
  ({auth, data}) =>
    getFirestore().runTransaction(async transaction => {
      const {ref} = await transaction.get(
        getFirestore().doc(`users/${auth?.uid}/notifications/benchmark`),
      );
      transaction.set(ref, {type: 'benchmark', orderId: data.orderId});
    }),
);
