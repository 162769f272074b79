import type {TopUpStatus} from '@domain/wallet';

/** firestore.rules denies these paths to every client. Dev code reaches them with the emulator's owner access. */
export const SMS_OUTBOX_COLLECTION = 'devSmsOutbox';
export const PAYMENT_RESULTS_COLLECTION = 'devPaymentResults';
export const SIMULATION_SETTINGS_PATH = 'devSettings/simulation';

/** `devSmsOutbox/{E.164 phone}` */
export interface SmsDocument {
  text: string;
  sentAt: number;
}

/** `devPaymentResults/{userId}` */
export interface PaymentResultDocument {
  result: TopUpStatus;
}

export interface SimulationSettings {
  isEnabled: boolean;
}

export function extractSignInCode(smsText: string): string | undefined {
  return smsText.match(/\d{6}/)?.[0];
}
