import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {grantAgentRole} from '../../../functions/src/accounts/grantAgentRole';
import {expectNoWrites, setUpBackend} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {bindCaller, generatePhone} from '../support/clients';
import {readAll} from '../support/queries';

const backend = setUpBackend();
const CUSTOMER_INPUT = {
  role: 'customer',
  name: ' منى عادل ',
  language: 'ar',
} as const;
const DRIVER_INPUT = {
  role: 'driver',
  name: 'Karim',
  language: 'en',
  vehicleType: 'van',
  plate: 'ABC 123',
} as const;

async function createAuthUser() {
  const phone = generatePhone();
  const {uid} = await backend.auth.createUser({phoneNumber: phone});
  return {uid, phone, call: bindCaller(backend, {uid, role: null})};
}

async function readClaims(phone: string) {
  return (await backend.auth.getUserByPhoneNumber(phone)).customClaims;
}

describe('createAccount', () => {
  it('gives a customer a user document, an empty wallet and the role claim', async () => {
    const {uid, phone, call} = await createAuthUser();

    await call('createAccount', CUSTOMER_INPUT);

    expect(await readAll(backend.users)).toEqual([
      {
        id: uid,
        role: 'customer',
        phone,
        name: 'منى عادل',
        photoUrl: null,
        language: 'ar',
        createdAt: NOW_MS,
        deletedAt: null,
      },
    ]);
    expect(await readAll(backend.wallets)).toEqual([
      {userId: uid, balance: 0, held: 0, lastTxnSeq: 0},
    ]);
    expect(await readClaims(phone)).toEqual({role: 'customer'});
  });

  it('leaves a driver unapproved, whatever the input claims', async () => {
    const {call} = await createAuthUser();
    const input = {...DRIVER_INPUT, approved: true};

    await call('createAccount', input);

    expect(await readAll(backend.driverProfiles)).toMatchObject([
      {vehicleType: 'van', plate: 'ABC 123', approved: false, online: false},
    ]);
  });

  it('reapplies the stored role on a repeat and resets nothing', async () => {
    const {uid, phone, call} = await createAuthUser();
    await call('createAccount', CUSTOMER_INPUT);
    await backend.auth.setCustomUserClaims(uid, null);

    await expectNoWrites(backend, () => call('createAccount', DRIVER_INPUT));

    expect(await readClaims(phone)).toEqual({role: 'customer'});
  });
});

describe('agent:grant', () => {
  function runScript(...scriptArguments: string[]) {
    return promisify(execFile)(
      'npm',
      ['run', 'agent:grant', '--', ...scriptArguments],
      {env: {...process.env, GOOGLE_CLOUD_PROJECT: backend.projectId}},
    );
  }

  it('creates an agent from a typed number and name', async () => {
    await runScript('010 5555 0001', 'Salma', 'Nabil');

    expect(await readAll(backend.users)).toMatchObject([
      {role: 'agent', name: 'Salma Nabil'},
    ]);
    expect(await readClaims('+201055550001')).toEqual({role: 'agent'});
  });

  it('names an invalid number and exits with status 1', async () => {
    await expect(runScript('12345', 'Salma')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('phone="12345" is not an Egyptian'),
    });
  });

  it("refuses a customer's number", async () => {
    const {phone, call} = await createAuthUser();
    await call('createAccount', CUSTOMER_INPUT);

    await expect(
      grantAgentRole(backend, {phone, name: 'Mona'}),
    ).rejects.toThrow('role=customer');

    expect(await readClaims(phone)).toEqual({role: 'customer'});
  });
});
