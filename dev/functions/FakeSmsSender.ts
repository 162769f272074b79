import {getFirestore} from 'firebase-admin/firestore';
import type {SmsSender} from '../../functions/src/providers';
import {SMS_OUTBOX_COLLECTION, type SmsDocument} from '../devDocuments';

export class FakeSmsSender implements SmsSender {
  async sendSms(phone: string, text: string): Promise<void> {
    console.log(`SMS to ${phone}: ${text}`);
    const sms: SmsDocument = {text, sentAt: Date.now()};
    await getFirestore().collection(SMS_OUTBOX_COLLECTION).doc(phone).set(sms);
  }
}
