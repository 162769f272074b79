import {randomInt} from 'node:crypto';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@domain/callables';
import type {VehicleType} from '@domain/driver';
import type {Coordinates} from '@domain/geo';
import type {Language, Role} from '@domain/user';
import {grantAgentRole} from '../../functions/src/accounts/grantAgentRole';
import {invokeHandler} from '../../functions/src/callable/handlers';
import {DEFAULT_POSITION} from '../data/samplePlaces';
import {SAMPLE_TEXT} from '../data/sampleText';
import {auth, collections, db} from '../emulatorAdmin';
import {fakeProviders} from '../functions/fakeProviders';
import {topUpWallet} from './wallets';

interface Identity {
  id: string;
  phone: string;
  name: string;
  language: Language;
}

export interface Account extends Identity {
  /** Runs a callable's handler in this process, as this user, at the server time `nowMs`. */
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    nowMs?: number,
  ): Promise<CallableResult<Name>>;
}

export type AccountOptions = Partial<Identity>;

export interface CustomerOptions extends AccountOptions {
  balance?: number;
}

export interface DriverOptions extends AccountOptions {
  vehicleType?: VehicleType;
  plate?: string;
  approved?: boolean;
  online?: boolean;
  position?: Coordinates;
  ratingAvg?: number;
  ratingCount?: number;
}

/** With a null `role`, this is a verified number that has yet to create its account. */
export async function createAuthUser(
  role: Role | null,
  {
    id,
    phone = `+2010${randomInt(10_000_000, 100_000_000)}`,
    language = 'en',
    name,
  }: AccountOptions = {},
): Promise<Account> {
  const {uid} = await auth.createUser({uid: id, phoneNumber: phone});
  const caller = {uid, role};
  return {
    id: uid,
    phone,
    language,
    name: name ?? SAMPLE_TEXT[language].names[role ?? 'customer'],
    call: (callableName, input, nowMs = Date.now()) =>
      invokeHandler(
        callableName,
        {db, auth, providers: fakeProviders, caller, nowMs},
        input,
      ),
  };
}

export async function createCustomer({
  balance,
  ...options
}: CustomerOptions = {}): Promise<Account> {
  const customer = await createAuthUser('customer', options);
  const {name, language} = customer;
  await customer.call('createAccount', {role: 'customer', name, language});
  if (balance) {
    await topUpWallet(customer, balance);
  }
  return customer;
}

export async function createDriver({
  vehicleType = 'motorbike',
  plate = 'ق ط ر 4821',
  approved = true,
  online = approved,
  position = DEFAULT_POSITION,
  ratingAvg = 0,
  ratingCount = 0,
  ...options
}: DriverOptions = {}): Promise<Account> {
  const driver = await createAuthUser('driver', options);
  const {name, language} = driver;
  await driver.call('createAccount', {
    role: 'driver',
    name,
    language,
    vehicleType,
    plate,
  });
  await collections.driverProfiles.doc(driver.id).update({
    approved,
    ratingAvg,
    ratingCount,
    ratingSum: Math.round(ratingAvg * ratingCount),
  });
  if (online) {
    await driver.call('setDriverOnline', {online, ...position});
  }
  return driver;
}

export async function createAgent(options?: AccountOptions): Promise<Account> {
  const agent = await createAuthUser('agent', options);
  await grantAgentRole({db, auth, nowMs: Date.now()}, agent);
  await collections.users.doc(agent.id).update({language: agent.language});
  return agent;
}
