import {DomainError} from '@domain/errors';
import type {PaymentResult} from '@domain/wallet';

export interface SmsSender {
  /** `phone` is in E.164 form. Rejects when the provider did not accept the message. */
  sendSms(phone: string, text: string): Promise<void>;
}

export interface PaymentRequest {
  userId: string;
  amount: number;
  idempotencyKey: string;
}

export interface PaymentResponse {
  result: PaymentResult;
  providerRef: string | null;
}

export interface PaymentGateway {
  /** Must charge at most once for a `userId` and `idempotencyKey`. Rejects when the outcome is unknown. */
  start(request: PaymentRequest): Promise<PaymentResponse>;
}

export interface Providers {
  smsSender?: SmsSender;
  paymentGateway?: PaymentGateway;
}

export function requireProvider<Name extends keyof Providers>(
  providers: Providers,
  name: Name,
): NonNullable<Providers[Name]> {
  const provider = providers[name];
  if (!provider) {
    throw new DomainError(
      'PROVIDER_NOT_CONFIGURED',
      `createFunctions received no ${name}`,
    );
  }
  return provider;
}
