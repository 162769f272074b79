import {
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type {Message} from '@domain/message';
import {getDocumentRef} from '@/shared/api/collections';

export type NewMessage = Omit<Message, 'sentAt' | 'readAt'>;
export type DeliveryResult = 'sent' | 'failed';

/** Stays unsettled while Firestore is offline, and rejects when the result is unknown. A repeat is safe. */
export async function deliverMessage(
  firestore: Firestore,
  message: NewMessage,
): Promise<DeliveryResult> {
  const reference = getDocumentRef<Message>(firestore, 'messages', message.id);
  try {
    await setDoc(reference, {
      ...message,
      sentAt: serverTimestamp(),
      readAt: null,
    });
    return 'sent';
  } catch (error) {
    if ((error as FirestoreError).code !== 'permission-denied') {
      throw error;
    }
    // The rules deny both a repeated write and a write to an ended order. Only the first has left a document.
    const snapshot = await getDocFromServer(reference);
    return snapshot.exists() ? 'sent' : 'failed';
  }
}
