import type {CallableName} from '@domain/callables';
import type {Role} from '@domain/user';
import {expectRejection, setUpBackend} from '../support/assertions';
import {
  bindCaller,
  createAgent,
  createCustomer,
  createDriver,
  getOutcome,
} from '../support/clients';
import {createAcceptedOrder} from '../support/orders';
import {VALID_INPUTS} from './validInputs';

const backend = setUpBackend();
const CLIENT_FACTORIES = {
  customer: createCustomer,
  driver: createDriver,
  agent: createAgent,
};

const ALLOWED_ROLES: [CallableName, Role[]][] = [
  ['deleteAccount', ['customer', 'driver', 'agent']],
  ['setDriverOnline', ['driver']],
  ['updateDriverLocation', ['driver']],
  ['createOrder', ['customer']],
  ['topUp', ['customer']],
];

const ALLOWED_ROLES_WITH_TARGET: [CallableName, Role[]][] = [
  ['setDriverApproval', ['agent']],
  ['createOffer', ['driver']],
  ['withdrawOffer', ['driver']],
  ['acceptOffer', ['customer']],
  ['advanceStatus', ['driver']],
  ['submitRating', ['customer']],
  ['cancelOrder', ['customer', 'driver', 'agent']],
  ['agentRefund', ['agent']],
  ['adjustWallet', ['agent']],
  ['markCancellationReviewed', ['agent']],
  ['markMessagesRead', ['customer', 'driver']],
  ['createTicket', ['customer', 'driver']],
  ['replyToTicket', ['customer', 'driver', 'agent']],
  ['closeTicket', ['customer', 'driver', 'agent']],
];

describe.each([...ALLOWED_ROLES, ...ALLOWED_ROLES_WITH_TARGET])(
  '%s',
  (name, allowedRoles) => {
    const deniedRoles = (['customer', 'driver', 'agent', null] as const).filter(
      role => role === null || !allowedRoles.includes(role),
    );

    it('refuses a caller who is not signed in', async () => {
      const call = bindCaller(backend, null);

      expect(await getOutcome(call(name, VALID_INPUTS[name]))).toBe(
        'UNAUTHENTICATED',
      );
    });

    it.each(deniedRoles)('refuses role=%s', async role => {
      const call = bindCaller(backend, {uid: 'user-1', role});

      expect(await getOutcome(call(name, VALID_INPUTS[name]))).toBe(
        'PERMISSION_DENIED',
      );
    });
  },
);

it.each(ALLOWED_ROLES_WITH_TARGET)(
  '%s answers NOT_FOUND for an unknown id',
  async (name, [role]) => {
    const caller = await CLIENT_FACTORIES[role](backend);

    await expectRejection(backend, 'NOT_FOUND', () =>
      caller.call(name, VALID_INPUTS[name]),
    );
  },
);

it.each([
  ['acceptOffer', 'customer'],
  ['cancelOrder', 'customer'],
  ['submitRating', 'customer'],
  ['createTicket', 'customer'],
  ['markMessagesRead', 'customer'],
  ['withdrawOffer', 'driver'],
  ['advanceStatus', 'driver'],
  ['cancelOrder', 'driver'],
  ['createTicket', 'driver'],
  ['markMessagesRead', 'driver'],
] as const)(
  '%s refuses a %s who has no part in the order',
  async (name, role) => {
    const {orderId, offerId} = await createAcceptedOrder(backend);
    const caller = await CLIENT_FACTORIES[role](backend);
    const input = {
      ...VALID_INPUTS[name],
      orderId,
      offerId,
      expectedOfferId: offerId,
    };

    await expectRejection(backend, 'PERMISSION_DENIED', () =>
      caller.call(name, input),
    );
  },
);
