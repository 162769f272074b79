import {createCustomer} from '../support/clients';
import {runCollidingCalls} from '../support/collision';
import {buildOrderInput} from '../support/orders';
import {readLedger} from '../support/queries';
import {startSignIn} from '../support/signIn';
import {createRaceTest} from './raceTest';

it.concurrent(
  'credits a top-up once when it is sent twice at once',
  createRaceTest(async backend => {
    const customer = await createCustomer(backend);
    const input = {idempotencyKey: 'top-up-1', amount: 200_00};

    const outcomes = await runCollidingCalls(
      backend,
      Array(2).fill(context => customer.call('topUp', input, context)),
    );

    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await readLedger(customer)).toBe('no rows = 200, held 0');
  }),
);

it.concurrent(
  'counts every wrong guess when guesses arrive at once',
  createRaceTest(async backend => {
    const {verifyCode, code, wrongCode} = await startSignIn(backend);

    const outcomes = await runCollidingCalls(
      backend,
      Array(5).fill(context => verifyCode(wrongCode, context)),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(4).fill('CODE_INCORRECT'),
      'CODE_LOCKED',
    ]);
    await expect(verifyCode(code)).rejects.toMatchObject({
      errorCode: 'CODE_LOCKED',
    });
  }),
);

it.concurrent(
  'accepts a code once when it is sent twice at once',
  createRaceTest(async backend => {
    const {verifyCode, code} = await startSignIn(backend);

    const outcomes = await runCollidingCalls(
      backend,
      Array(2).fill(context => verifyCode(code, context)),
    );

    expect(outcomes.sort()).toEqual(['CODE_EXPIRED', 'ok']);
  }),
);

it.concurrent(
  'never leaves a deleted account with an open order',
  createRaceTest(async backend => {
    const customer = await createCustomer(backend);

    const outcomes = await runCollidingCalls(backend, [
      context => customer.call('deleteAccount', {}, context),
      context => customer.call('createOrder', buildOrderInput(), context),
    ]);

    expect([
      ['ok', 'ACCOUNT_DELETED'],
      ['ACCOUNT_HAS_UNFINISHED_ORDER', 'ok'],
    ]).toContainEqual(outcomes);
  }),
);
