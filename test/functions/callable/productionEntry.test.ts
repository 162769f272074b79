import {CALLABLE_SCHEMAS} from '@domain/callables';
import {convertToHttpsError} from '../../../functions/src/callable/httpsError';
import {expectNoWrites, setUpBackend} from '../support/assertions';
import {createCustomer} from '../support/clients';
import {createOpenOrder, readOrder} from '../support/orders';
import {VALID_INPUTS} from './validInputs';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
process.env.FIREBASE_CONFIG = JSON.stringify({projectId: backend.projectId});
const productionEntry = jest.requireActual('../../../functions/src');

describe('the production entry', () => {
  it('exports every callable, the schedule and the message trigger, and nothing else', () => {
    expect(Object.keys(productionEntry).sort()).toEqual(
      [
        ...Object.keys(CALLABLE_SCHEMAS),
        'expireOrders',
        'notifyMessageRecipient',
      ].sort(),
    );
  });

  it.each(['requestCode', 'topUp'])(
    'answers %s with PROVIDER_NOT_CONFIGURED and writes nothing',
    async name => {
      const {uid, role} = await createCustomer(backend);
      const request = {data: VALID_INPUTS[name], auth: {uid, token: {role}}};

      await expectNoWrites(backend, () =>
        expect(productionEntry[name].run(request)).rejects.toMatchObject({
          details: {errorCode: 'PROVIDER_NOT_CONFIGURED'},
        }),
      );
    },
  );

  it('expires overdue orders when its schedule fires', async () => {
    const order = await createOpenOrder({
      ...backend,
      nowMs: Date.now() - 600_000,
    });

    await productionEntry.expireOrders.run();

    expect((await readOrder(order)).status).toBe('expired');
  });
});

describe('convertToHttpsError', () => {
  it('hides the message of a crash', () => {
    expect(
      convertToHttpsError(new TypeError('wallet is undefined')),
    ).toMatchObject({
      code: 'internal',
      message: 'Internal error',
      details: {errorCode: 'INTERNAL'},
    });
  });

  it('reports contention as a retryable error', () => {
    const error = Object.assign(new Error('Transaction lock timeout'), {
      code: 10,
    });

    expect(convertToHttpsError(error)).toMatchObject({
      code: 'aborted',
      details: {errorCode: 'TRANSACTION_ABORTED'},
    });
  });
});
