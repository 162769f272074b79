import {getFirestore} from 'firebase-admin/firestore';
import type {TopUpStatus} from '@domain/wallet';
import type {
  PaymentGateway,
  PaymentRequest,
  PaymentResponse,
} from '../../functions/src/providers';
import {PAYMENT_RESULTS_COLLECTION} from '../devDocuments';

export class FakePaymentGateway implements PaymentGateway {
  async start({
    userId,
    idempotencyKey,
  }: PaymentRequest): Promise<PaymentResponse> {
    const snapshot = await getFirestore()
      .collection(PAYMENT_RESULTS_COLLECTION)
      .doc(userId)
      .get();
    const result: TopUpStatus = snapshot.get('result') ?? 'succeeded';
    if (result === 'pending') {
      throw new Error(`Simulated gateway timeout for userId=${userId}`);
    }
    return {result, providerRef: `fake-${idempotencyKey}`};
  }
}
