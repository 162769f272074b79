import type {Providers} from '../../functions/src/providers';
import {FakePaymentGateway} from './FakePaymentGateway';
import {FakeSmsSender} from './FakeSmsSender';

export const fakeProviders: Providers = {
  smsSender: new FakeSmsSender(),
  paymentGateway: new FakePaymentGateway(),
};
